import { View } from 'react-native';

import type { MediaResponse } from '@/services/generated/schema';

import { InitialFill } from './InitialFill';
import { MediaImage } from './MediaImage';

type Props = {
  name: string;
  media: MediaResponse | null | undefined;
  /** The outer diameter, including the ring. */
  size?: number;
  ringColor?: string;
};

export function Avatar({ name, media, size = 44, ringColor }: Props) {
  return (
    <View
      aria-hidden
      className="rounded-full"
      style={[{ width: size, height: size }, ringColor ? { borderColor: ringColor, borderWidth: 2, padding: 2 } : null]}
    >
      <View className="flex-1 overflow-hidden rounded-full">
        {media ? (
          <MediaImage media={media} contentPosition="top" className="flex-1" />
        ) : (
          <InitialFill name={name} fontSize={size * 0.4} />
        )}
      </View>
    </View>
  );
}
