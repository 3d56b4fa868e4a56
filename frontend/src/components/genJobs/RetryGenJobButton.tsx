import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';
import type { GenJobResponse } from '@/services/generated/schema';
import { getGenJobSettings } from '@/utils/genJobs';

import { Button, type ButtonProps } from '../Button';
import { getSubmissionErrorMessage } from './genJobText';
import { useSubmitGenJob } from './useSubmitGenJob';
import { useToast } from '../overlays/useToast';

type Props = Pick<ButtonProps, 'variant' | 'size' | 'className'> & {
  job: GenJobResponse;
  onSubmitted?: (newJob: GenJobResponse) => void;
};

/** Starts a new job with the settings of `job`. */
export function RetryGenJobButton({ job, onSubmitted, ...buttonProps }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { showToast } = useToast();
  const { submitGenJob, isSubmitting } = useSubmitGenJob();

  async function retryJob(): Promise<void> {
    try {
      const newJob = await submitGenJob(getGenJobSettings(job));
      if (newJob) onSubmitted?.(newJob);
    } catch (error) {
      showToast(getSubmissionErrorMessage(error), 'danger');
    }
  }

  return (
    <Button
      label={t('generation.tryAgain')}
      icon="refresh"
      isBusy={isSubmitting}
      isDisabled={!isOnline}
      onPress={retryJob}
      {...buttonProps}
    />
  );
}
