import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { MediaThumbnail } from '@/components/media/MediaThumbnail';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import type { MediaResponse } from '@/services/generated/schema';
import { isVideoMime } from '@/utils/mediaTypes';

export const GALLERY_COLUMN_COUNT = 3;
const TILE_STYLE = { aspectRatio: 4 / 5 };

type Props = { media: MediaResponse; index: number; onPress: (index: number) => void };

export const GalleryTile = memo(function GalleryTile({ media, index, onPress }: Props) {
  const { t } = useTranslation();

  return (
    <Pressable
      role="button"
      aria-label={t(isVideoMime(media.mime) ? 'media.video' : 'media.picture', { number: index + 1 })}
      onPress={() => onPress(index)}
      className="p-1 active:opacity-70"
    >
      <MediaThumbnail media={media} className="rounded-thumbnail" style={TILE_STYLE} />
    </Pressable>
  );
});

export function GallerySkeleton({ rowCount }: { rowCount: number }) {
  return (
    <Skeleton className="flex-row flex-wrap">
      {Array.from({ length: rowCount * GALLERY_COLUMN_COUNT }, (_, index) => (
        <View key={index} className="w-[33.3%] p-1">
          <SkeletonBlock className="rounded-thumbnail" style={TILE_STYLE} />
        </View>
      ))}
    </Skeleton>
  );
}
