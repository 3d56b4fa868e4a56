import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../states/Skeleton';

export function MessageListSkeleton() {
  return (
    <View className="flex-1 justify-end">
      <Skeleton className="gap-2 px-4 pb-1">
        <SkeletonBlock className="h-16 w-3/4 rounded-tile rounded-bl-md" />
        <SkeletonBlock className="h-11 w-3/5 self-end rounded-tile rounded-br-md" />
        <SkeletonBlock className="h-20 w-4/5 rounded-tile rounded-bl-md" />
        <SkeletonBlock className="h-11 w-2/5 self-end rounded-tile rounded-br-md" />
        <SkeletonBlock className="h-16 w-2/3 rounded-tile rounded-bl-md" />
      </Skeleton>
    </View>
  );
}
