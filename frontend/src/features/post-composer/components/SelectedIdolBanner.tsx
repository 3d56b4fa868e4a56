import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GradientFill } from '@/components/GradientFill';
import { MediaImage } from '@/components/MediaImage';
import { useTheme } from '@/hooks/useTheme';
import type { IdolResponse } from '@/services/generated/schema';

/** Confirms the author of the post, and its audience. */
export function SelectedIdolBanner({ idol }: { idol: IdolResponse }) {
  const { t } = useTranslation();
  const { scrim } = useTheme().colors;

  return (
    <View
      accessible
      className="min-h-28 justify-center overflow-hidden rounded-card p-4"
      style={{ backgroundColor: idol.signatureColor }}
    >
      {idol.banner && <MediaImage media={idol.banner} className="absolute inset-y-0 left-1/4 right-0" />}
      <GradientFill colors={[scrim, `${scrim}B8`, `${scrim}00`]} locations={[0.25, 0.5, 0.72]} direction="horizontal" />
      <View className="w-1/2">
        <AppText variant="heading" color="white" numberOfLines={2}>
          {idol.name}
        </AppText>
        <AppText variant="caption" color="white">
          {t('composers.idolPost.audience', { count: idol.followerCount })}
        </AppText>
      </View>
    </View>
  );
}
