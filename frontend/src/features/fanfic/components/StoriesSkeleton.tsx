import { View } from 'react-native';

import { Panel } from '@/components/Panel';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';

const ROW_COUNT = 4;

export function StoriesSkeleton() {
  return (
    <Skeleton className="gap-3 px-4">
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Panel key={index} className="flex-row gap-3.5 p-3">
          <SkeletonBlock className="h-28 w-20 rounded-thumbnail" />
          <View className="flex-1 gap-3 py-1">
            <SkeletonBlock className="h-3 w-1/4 rounded-full" />
            <SkeletonBlock className="h-4 w-3/4 rounded-full" />
            <SkeletonBlock className="h-3 rounded-full" />
            <SkeletonBlock className="mt-auto h-3 w-1/2 rounded-full" />
          </View>
        </Panel>
      ))}
    </Skeleton>
  );
}
