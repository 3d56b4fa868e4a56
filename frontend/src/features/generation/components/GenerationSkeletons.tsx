import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';

const TILE_INDEXES = [0, 1, 2, 3];

function TextLineBlocks() {
  return (
    <View className="grow gap-2">
      <SkeletonBlock className="h-4 w-3/4 rounded-full" />
      <SkeletonBlock className="h-3 w-1/2 rounded-full" />
    </View>
  );
}

export function ResultsSkeleton() {
  return (
    <Skeleton className="gap-1.5 pt-1">
      <View className="flex-row items-center gap-3 px-4">
        <SkeletonBlock className="h-10 w-10 rounded-full" />
        <TextLineBlocks />
      </View>
      <View className="flex-row flex-wrap px-2.5">
        {TILE_INDEXES.map((index) => (
          <View key={index} className="w-1/2 p-1.5">
            <SkeletonBlock className="aspect-[4/5] rounded-tile" />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}

export function HistorySkeleton() {
  return (
    <Skeleton className="flex-row flex-wrap">
      {TILE_INDEXES.map((index) => (
        <View key={index} className="w-1/2 gap-2.5 px-1.5 pb-4">
          <SkeletonBlock className="aspect-[4/5] rounded-tile" />
          <TextLineBlocks />
        </View>
      ))}
    </Skeleton>
  );
}
