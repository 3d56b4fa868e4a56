import { useTranslation } from 'react-i18next';

import { useCancelGenJobMutation } from '@/services/genJobs';

import { IconButton } from '../IconButton';
import { useToast } from '../overlays/useToast';

export function CancelGenJobButton({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const [cancelGenJob, { isLoading }] = useCancelGenJobMutation();

  return (
    <IconButton
      icon="close"
      color="muted"
      accessibilityLabel={t('generation.cancelJob')}
      isBusy={isLoading}
      onPress={() => cancelGenJob(jobId).unwrap().catch(showErrorToast)}
    />
  );
}
