import { clsx } from 'clsx';
import { Image } from 'expo-image';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { ROOM_COVER_IMAGES } from '@/constants/roomCovers';
import type { PartyRoomCover } from '@/services/generated/schema';

type Props = Pick<ViewProps, 'className' | 'children'> & { cover: PartyRoomCover };

/** `className` sets the size. `children` are drawn on top of the image. */
export function RoomCover({ cover, className, children }: Props) {
  return (
    <View className={clsx('overflow-hidden bg-control-background', className)}>
      <Image
        source={ROOM_COVER_IMAGES[cover]}
        recyclingKey={cover}
        style={StyleSheet.absoluteFill}
        accessibilityLabel=""
      />
      {children}
    </View>
  );
}
