import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { Panel } from '@/components/Panel';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { breakReminderDismissed, selectIsBreakReminderDue } from '@/store/oc-chat/breakReminder';

const CLOCK_INTERVAL_MS = 60_000;

export function BreakReminder() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentTimeMs = useCurrentTime(CLOCK_INTERVAL_MS);
  const isDue = useAppSelector((state) => selectIsBreakReminderDue(state, currentTimeMs));
  if (!isDue) return null;

  return (
    <Panel role="alert" className="mx-4 mb-2 flex-row items-center py-3 pl-3">
      <IconTile icon="leaf" color="success" />
      <View className="flex-1 pl-3">
        <AppText variant="label">{t('chat.breakReminder.title')}</AppText>
        <AppText variant="caption" color="muted">
          {t('chat.breakReminder.message')}
        </AppText>
      </View>
      <IconButton
        icon="close"
        color="muted"
        accessibilityLabel={t('common.dismiss')}
        onPress={() => dispatch(breakReminderDismissed())}
      />
    </Panel>
  );
}
