import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { useToast } from '@/components/overlays/useToast';
import { useAppDispatch } from '@/hooks/useAppStore';
import type { OcMessageResponse } from '@/services/generated/schema';
import { switchOcReplyVersion } from '@/store/oc-chat/ocChatRequests';

export function VersionSwitcher({ message }: { message: OcMessageResponse }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showErrorToast } = useToast();
  const [isSwitching, setIsSwitching] = useState(false);
  const index = message.selectedVersionIndex;
  const versionCount = message.versions.length;

  async function switchVersion(nextIndex: number): Promise<void> {
    setIsSwitching(true);
    await dispatch(switchOcReplyVersion(message, nextIndex)).catch(showErrorToast);
    setIsSwitching(false);
  }

  return (
    <View className="flex-row items-center">
      <View className="absolute inset-x-0 inset-y-1.5 rounded-full border border-border bg-background/90" />
      <IconButton
        icon="chevron-back"
        color="muted"
        accessibilityLabel={t('chat.reply.previousVersion')}
        isDisabled={isSwitching || index === 0}
        onPress={() => switchVersion(index - 1)}
      />
      <AppText
        aria-label={t('chat.reply.version', { number: index + 1, total: versionCount })}
        variant="caption"
        font="semibold"
        className="-mx-1.5"
      >
        {`${index + 1}/${versionCount}`}
      </AppText>
      <IconButton
        icon="chevron-forward"
        color="muted"
        accessibilityLabel={t('chat.reply.nextVersion')}
        isDisabled={isSwitching || index === versionCount - 1}
        onPress={() => switchVersion(index + 1)}
      />
    </View>
  );
}
