import { router } from 'expo-router';

import { useAppDispatch } from '@/hooks/useAppStore';
import type { GenJobResponse } from '@/services/generated/schema';
import { cacheGenJob } from '@/services/genJobs';

export function useOpenGenJob(job: GenJobResponse): () => void {
  const dispatch = useAppDispatch();

  return () => {
    // The results then render before their request completes, and while offline.
    dispatch(cacheGenJob(job));
    router.navigate(`/generations/${job.id}`);
  };
}
