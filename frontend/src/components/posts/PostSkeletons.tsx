import { View } from 'react-native';

import { Panel } from '../Panel';
import { Skeleton, SkeletonBlock } from '../states/Skeleton';

const TILE_HEIGHTS_BY_COLUMN = [
  [290, 190, 240],
  [230, 280, 210],
];

/** The byline, the cover and the caption of one post. */
export function PostSkeletonBlocks() {
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <SkeletonBlock className="h-10 w-10 rounded-full" />
        <View className="flex-1 gap-2">
          <SkeletonBlock className="h-3.5 w-1/3 rounded-full" />
          <SkeletonBlock className="h-3 w-1/5 rounded-full" />
        </View>
      </View>
      <SkeletonBlock className="aspect-square rounded-thumbnail" />
      <SkeletonBlock className="h-3.5 w-4/5 rounded-full" />
      <SkeletonBlock className="h-3.5 w-2/5 rounded-full" />
    </View>
  );
}

export function PostCardsSkeleton() {
  return (
    <Skeleton className="gap-3 px-4 pt-3">
      {[0, 1].map((index) => (
        <Panel key={index} className="p-3">
          <PostSkeletonBlocks />
        </Panel>
      ))}
    </Skeleton>
  );
}

export function PostGridSkeleton() {
  return (
    <Skeleton className="flex-row gap-2.5 px-[5px]">
      {TILE_HEIGHTS_BY_COLUMN.map((heights, columnIndex) => (
        <View key={columnIndex} className="flex-1 gap-2.5">
          {heights.map((height) => (
            <SkeletonBlock key={height} className="rounded-tile" style={{ height }} />
          ))}
        </View>
      ))}
    </Skeleton>
  );
}
