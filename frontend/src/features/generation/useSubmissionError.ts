import { useState } from 'react';

import { hasErrorCode } from '@/integrations/apiResult';
import type { GenJobResponse } from '@/services/generated/schema';
import { isGenJobActive } from '@/utils/genJobs';

/** Holds the error of the last submission. An active_job_limit error is cleared when one of `jobs` finishes. */
export function useSubmissionError(jobs: GenJobResponse[]): [unknown, (error: unknown) => void] {
  const [error, setError] = useState<unknown>(null);
  const activeJobCount = jobs.filter(isGenJobActive).length;
  const [previousActiveJobCount, setPreviousActiveJobCount] = useState(activeJobCount);

  if (activeJobCount !== previousActiveJobCount) {
    setPreviousActiveJobCount(activeJobCount);
    if (activeJobCount < previousActiveJobCount && hasErrorCode(error, 'active_job_limit')) setError(null);
  }
  return [error, setError];
}
