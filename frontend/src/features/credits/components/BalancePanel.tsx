import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GradientFill } from '@/components/GradientFill';
import { Icon } from '@/components/Icon';
import { BRAND_GRADIENT } from '@/constants/theme';
import { formatNumber } from '@/utils/formatNumbers';

export function BalancePanel({ balance }: { balance: number }) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="summary"
      aria-label={t('credits.balanceLabel', { count: balance })}
      className="flex-row items-center gap-4 overflow-hidden rounded-card px-5 py-4"
    >
      <GradientFill colors={BRAND_GRADIENT} direction="diagonal" />
      <View className="flex-1">
        <AppText variant="label" color="white">
          {t('credits.balance')}
        </AppText>
        <AppText variant="display" color="white">
          {formatNumber(balance)}
        </AppText>
        <AppText variant="caption" color="white">
          {t('credits.balanceHint')}
        </AppText>
      </View>
      <View className="h-20 w-20 items-center justify-center rounded-full bg-white/20">
        <View className="absolute h-28 w-28 rounded-full bg-white/10" />
        <Icon name="flash" size={40} color="white" />
        <View className="absolute -right-1 -top-1">
          <Icon name="sparkles" size={22} color="white" />
        </View>
      </View>
    </View>
  );
}
