import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import type { CreditEntryResponse } from '@/services/generated/schema';
import { formatDay, formatTimeOfDay } from '@/utils/formatDates';
import { formatNumber } from '@/utils/formatNumbers';

const KIND_ICONS = {
  purchase: { icon: 'flash', color: 'warning' },
  charge: { icon: 'sparkles', color: 'ai-accent' },
  refund: { icon: 'arrow-undo', color: 'success' },
} as const;

export const CreditEntryRow = memo(function CreditEntryRow({ entry }: { entry: CreditEntryResponse }) {
  const { t } = useTranslation();
  const { kind, amount, createdAt } = entry;

  return (
    <View accessible className="flex-row items-center gap-3 px-4 py-2">
      <IconTile {...KIND_ICONS[kind]} />
      <View className="flex-1">
        <AppText font="semibold">{t(`credits.entryKinds.${kind}`)}</AppText>
        <AppText variant="caption" color="muted">{`${formatDay(createdAt)} · ${formatTimeOfDay(createdAt)}`}</AppText>
      </View>
      <AppText variant="subheading" color={amount > 0 ? 'success' : 'foreground'}>
        {`${amount > 0 ? '+' : '−'}${formatNumber(Math.abs(amount))}`}
      </AppText>
    </View>
  );
});
