import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Linking, View } from 'react-native';

import { listHelplines, type Helpline } from '@/utils/helplines';

import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { Sheet } from './overlays/Sheet';
import { useToast } from './overlays/useToast';
import { Panel } from './Panel';

function HelplineButton({ label, icon, url }: { label: string; icon: IconName; url: string }) {
  const { showErrorToast } = useToast();

  return (
    <Button
      label={label}
      icon={icon}
      variant="secondary"
      size="small"
      className="grow"
      onPress={() => Linking.openURL(url).catch(showErrorToast)}
    />
  );
}

function HelplineSection({ helpline: { region, phoneNumber, acceptsSms } }: { helpline: Helpline }) {
  const { t } = useTranslation();

  return (
    <View className="gap-1.5">
      <AppText variant="caption" color="muted">
        {t(`chat.support.helplines.${region}`)}
      </AppText>
      <View className="flex-row flex-wrap gap-2">
        <HelplineButton
          label={t('chat.support.call', { phoneNumber })}
          icon="call-outline"
          url={`tel:${phoneNumber}`}
        />
        {acceptsSms && (
          <HelplineButton
            label={t('chat.support.text', { phoneNumber })}
            icon="chatbubble-outline"
            url={`sms:${phoneNumber}`}
          />
        )}
      </View>
    </View>
  );
}

type Props = { onDismiss?: () => void };

/** The response to self_harm_support. It speaks as Penlight, never as a character. */
function SupportMessage({ onDismiss }: Props) {
  const { t } = useTranslation();

  // The card does not fit above the keyboard.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <View role="alert" className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon="heart" color="info" />
        <View className="flex-1">
          <AppText variant="badge" color="info">
            {t('chat.support.source')}
          </AppText>
          <AppText role="heading" font="semibold">
            {t('chat.support.title')}
          </AppText>
        </View>
        {onDismiss && (
          <IconButton icon="close" color="muted" accessibilityLabel={t('common.dismiss')} onPress={onDismiss} />
        )}
      </View>
      <AppText color="muted">{t('chat.support.message')}</AppText>
      {listHelplines().map((helpline) => (
        <HelplineSection key={helpline.region} helpline={helpline} />
      ))}
      <View className="gap-1.5">
        <AppText variant="caption" color="muted">
          {t('chat.support.elsewhere')}
        </AppText>
        <HelplineButton label="findahelpline.com" icon="globe-outline" url="https://findahelpline.com" />
      </View>
    </View>
  );
}

export function SupportCard({ onDismiss }: Props) {
  return (
    <Panel className="p-4">
      <SupportMessage onDismiss={onDismiss} />
    </Panel>
  );
}

/** The content of SupportCard, for a screen that has no conversation to show it in. */
export function SupportSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SupportMessage onDismiss={onClose} />
    </Sheet>
  );
}
