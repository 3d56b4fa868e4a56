import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';

export function DataDeletionSkeleton() {
  return (
    <Skeleton className="gap-3 px-4 pt-3">
      <SkeletonBlock className="h-6 w-2/5 rounded-full" />
      <SkeletonBlock className="h-4 w-4/5 rounded-full" />
      <SkeletonBlock className="mt-9 h-44 rounded-card" />
      <SkeletonBlock className="mt-9 h-20 rounded-card" />
      <SkeletonBlock className="mt-9 h-28 rounded-card" />
    </Skeleton>
  );
}
