import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { MediaResponse, PostOcSummary } from '@/services/generated/schema';

import { AppText } from '../../AppText';
import { GradientFill } from '../../GradientFill';
import { InitialFill } from '../../InitialFill';
import { MediaImage } from '../../MediaImage';
import { OverlayBadge } from '../OverlayBadge';

type Props = { oc: PostOcSummary; image: MediaResponse | undefined };

export function OcCover({ oc, image }: Props) {
  const { t } = useTranslation();
  const { scrim } = useTheme().colors;

  return (
    <View className="aspect-square justify-end">
      {image ? (
        <MediaImage media={image} contentPosition="top" className="absolute inset-0" />
      ) : (
        <InitialFill name={oc.name} fontSize={120} />
      )}
      <OverlayBadge corner="left" label={t('posts.kinds.oc_share')} />
      <View className="px-4 pb-4 pt-16">
        <GradientFill colors={[`${scrim}00`, `${scrim}B3`, `${scrim}E6`]} />
        <AppText variant="title" color="white" numberOfLines={2}>
          {oc.name}
        </AppText>
        {oc.traits.length > 0 && (
          <AppText variant="label" color="white" numberOfLines={1}>
            {oc.traits.join(' · ')}
          </AppText>
        )}
      </View>
    </View>
  );
}
