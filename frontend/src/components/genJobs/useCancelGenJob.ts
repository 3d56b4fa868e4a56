import { useCancelGenJobMutation } from '@/services/genJobs';

import { useToast } from '../overlays/useToast';

export function useCancelGenJob(jobId: string): { cancelJob: () => void; isCancelling: boolean } {
  const { showErrorToast } = useToast();
  const [cancelGenJob, { isLoading }] = useCancelGenJobMutation();

  return { cancelJob: () => void cancelGenJob(jobId).unwrap().catch(showErrorToast), isCancelling: isLoading };
}
