import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../states/Skeleton';

const LAST_LINE_WIDTHS = ['60%', '80%', '40%'] as const;

export function StoryTextSkeleton() {
  return (
    <Skeleton className="gap-7 py-2">
      {LAST_LINE_WIDTHS.map((width) => (
        <View key={width} className="gap-3.5">
          <SkeletonBlock className="h-3.5 rounded-full" />
          <SkeletonBlock className="h-3.5 rounded-full" />
          <SkeletonBlock className="h-3.5 rounded-full" style={{ width }} />
        </View>
      ))}
    </Skeleton>
  );
}
