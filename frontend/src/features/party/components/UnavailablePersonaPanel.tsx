import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Panel } from '@/components/Panel';

import type { PersonaUnavailableReason } from '../hooks/usePersona';

type Props = {
  name: string;
  reason: PersonaUnavailableReason;
  onSelectSelf: () => void;
  onOpenSheet: () => void;
};

export function UnavailablePersonaPanel({ name, reason, onSelectSelf, onOpenSheet }: Props) {
  const { t } = useTranslation();

  return (
    <Panel className="mx-4 mt-2 gap-3 p-4">
      <View role="alert" className="flex-row items-center gap-3">
        <IconTile icon="mic-off" color="warning" />
        <View className="flex-1">
          <AppText font="semibold">{t('party.persona.unavailable', { name })}</AppText>
          <AppText variant="caption" color="muted">
            {t(`party.persona.unavailableReasons.${reason}`)}
          </AppText>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button label={t('party.persona.selectSelf')} size="small" className="grow" onPress={onSelectSelf} />
        {reason !== 'notAllowed' && (
          <Button
            label={t('party.persona.selectOther')}
            variant="secondary"
            size="small"
            className="grow"
            onPress={onOpenSheet}
          />
        )}
      </View>
    </Panel>
  );
}
