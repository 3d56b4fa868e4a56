import { Image, type ImageProps } from 'expo-image';
import { View } from 'react-native';

import { FLOATING_SHADOW } from '@/constants/theme';

// In stacking order.
const LAYERS = [
  { position: 'left', x: -80, y: 12, rotate: '-12deg' },
  { position: 'right', x: 80, y: 12, rotate: '12deg' },
  { position: 'center', x: 0, y: 0, rotate: '0deg' },
] as const;

type Props = { sources: Record<'left' | 'center' | 'right', ImageProps['source']> };

/** Three overlapping photos, as the illustration of an EmptyState. */
export function PhotoFan({ sources }: Props) {
  return (
    <View aria-hidden className="h-44 w-28">
      {LAYERS.map(({ position, x, y, rotate }) => (
        <View
          key={position}
          className="absolute h-[150px] w-28 rounded-thumbnail bg-white p-1"
          style={{ boxShadow: FLOATING_SHADOW, transform: [{ translateX: x }, { translateY: y }, { rotate }] }}
        >
          <Image source={sources[position]} style={{ flex: 1, borderRadius: 12 }} />
        </View>
      ))}
    </View>
  );
}
