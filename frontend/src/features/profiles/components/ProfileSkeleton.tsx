import { View } from 'react-native';

import { POST_GRID_LAYOUT } from '@/components/posts/postListLayouts';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';

export function ProfileSkeleton() {
  return (
    <View className="flex-1 gap-8 overflow-hidden">
      <Skeleton className="items-center gap-4">
        <SkeletonBlock className="h-24 w-24 rounded-full" />
        <SkeletonBlock className="h-6 w-28 rounded-full" />
        <SkeletonBlock className="h-4 w-64 rounded-full" />
        <SkeletonBlock className="h-10 w-60 rounded-full" />
        <SkeletonBlock className="h-12 w-[200px] rounded-full" />
      </Skeleton>
      <View style={POST_GRID_LAYOUT.contentContainerStyle}>{POST_GRID_LAYOUT.skeleton}</View>
    </View>
  );
}
