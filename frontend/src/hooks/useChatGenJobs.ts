import { useEffect, useMemo } from 'react';

import type { GenJobResponse } from '@/services/generated/schema';
import { useListGenJobsInfiniteQuery } from '@/services/genJobs';
import { flattenPages } from '@/services/pagination';

/** Returns the jobs that were started from the chat with `ocId`, newest first, loading pages back to `oldestTime`. */
export function useChatGenJobs(ocId: string, oldestTime?: string): GenJobResponse[] {
  const { currentData, hasNextPage, fetchNextPage } = useListGenJobsInfiniteQuery({ ocId, source: 'chat' });
  const loadedJobs = useMemo(() => flattenPages(currentData), [currentData]);
  const jobs = useMemo(
    () => loadedJobs.filter((job) => !oldestTime || Date.parse(job.createdAt) >= Date.parse(oldestTime)),
    [loadedJobs, oldestTime],
  );

  useEffect(() => {
    if (hasNextPage && jobs.length === loadedJobs.length) void fetchNextPage();
  }, [hasNextPage, jobs.length, loadedJobs.length, fetchNextPage]);

  return jobs;
}
