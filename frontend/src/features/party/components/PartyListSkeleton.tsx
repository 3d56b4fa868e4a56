import { View } from 'react-native';

import { RowListSkeleton, Skeleton, SkeletonBlock } from '@/components/states/Skeleton';

export function RoomCardsSkeleton() {
  return (
    <Skeleton className="gap-3 px-4">
      <SkeletonBlock className="h-40 rounded-card" />
      <SkeletonBlock className="h-40 rounded-card" />
    </Skeleton>
  );
}

export function PartyListSkeleton() {
  return (
    <View className="gap-6 pt-8">
      <RowListSkeleton rowCount={2} />
      <RoomCardsSkeleton />
    </View>
  );
}
