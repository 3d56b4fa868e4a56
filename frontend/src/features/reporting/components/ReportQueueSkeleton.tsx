import { View } from 'react-native';

import { Panel } from '@/components/Panel';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';

const CARD_COUNT = 3;

export function ReportQueueSkeleton() {
  return (
    <Skeleton className="px-4">
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Panel key={index} className="mt-3 gap-3 p-3.5">
          <View className="flex-row items-center gap-3">
            <SkeletonBlock className="h-10 w-10 rounded-xl" />
            <SkeletonBlock className="h-4 w-1/2 rounded-full" />
          </View>
          <SkeletonBlock className="h-24 rounded-thumbnail" />
          <View className="flex-row gap-2.5">
            <SkeletonBlock className="h-11 flex-1 rounded-full" />
            <SkeletonBlock className="h-11 flex-1 rounded-full" />
          </View>
        </Panel>
      ))}
    </Skeleton>
  );
}
