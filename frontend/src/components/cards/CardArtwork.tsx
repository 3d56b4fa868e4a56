import { View } from 'react-native';

import { BRAND_GRADIENT } from '@/constants/theme';
import type { MediaResponse } from '@/services/generated/schema';

import { GradientFill } from '../GradientFill';
import { Icon } from '../Icon';
import { MediaImage, type MediaVariant } from '../MediaImage';

// Faces are usually above the center of a portrait.
const CONTENT_POSITION = { top: '35%', left: '50%' } as const;

type Props = { image: MediaResponse | null | undefined; variant?: MediaVariant; onLoad?: () => void };

/** Fills its parent view. */
export function CardArtwork({ image, variant, onLoad }: Props) {
  if (!image) {
    return (
      <View className="absolute inset-0 items-center justify-center">
        <GradientFill colors={BRAND_GRADIENT} direction="diagonal" />
        <View className="absolute h-52 w-52 rounded-full bg-white/10" />
        <View className="absolute h-36 w-36 rounded-full bg-white/15" />
        <Icon name="person" size={72} color="white" />
      </View>
    );
  }
  return (
    <MediaImage
      media={image}
      variant={variant}
      contentPosition={CONTENT_POSITION}
      className="absolute inset-0"
      onLoad={onLoad}
    />
  );
}
