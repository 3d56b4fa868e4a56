import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GradientFill } from '@/components/GradientFill';
import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import type { GradientColors } from '@/constants/theme';
import { formatNumber } from '@/utils/formatNumbers';

const COIN_GRADIENT: GradientColors = ['#FFD35C', '#F57C1F'];

type Props = {
  creditCount: number;
  displayPrice: string;
  iconCount: number;
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

export function CreditProductTile({ creditCount, displayPrice, iconCount, isBusy, isDisabled, onPress }: Props) {
  const { t } = useTranslation();

  return (
    <Pressable
      role="button"
      aria-label={t('credits.buyLabel', { creditCount, displayPrice })}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'flex-1 items-center rounded-card border border-border bg-card-background p-2.5 pt-3.5 active:opacity-70',
        isDisabled && !isBusy && 'opacity-50',
      )}
    >
      <View className="mb-1 flex-row">
        {Array.from({ length: iconCount }, (_, index) => (
          <View key={index} className="-mx-2 rounded-full bg-card-background p-0.5">
            <View className="h-8 w-8 items-center justify-center overflow-hidden rounded-full">
              <GradientFill colors={COIN_GRADIENT} direction="diagonal" />
              <Icon name="flash" size={17} color="white" />
            </View>
          </View>
        ))}
      </View>
      <AppText variant="heading">{formatNumber(creditCount)}</AppText>
      <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.1}>
        {t('credits.unit')}
      </AppText>
      <View className="mt-2.5 min-h-9 items-center justify-center self-stretch rounded-full bg-brand-fill px-1">
        {isBusy ? (
          <Spinner color="white" />
        ) : (
          <AppText variant="label" color="white" numberOfLines={1} adjustsFontSizeToFit>
            {displayPrice}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}
