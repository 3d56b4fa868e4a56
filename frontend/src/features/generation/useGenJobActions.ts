import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import type { GenJobResponse } from '@/services/generated/schema';
import { useDeleteGenJobMutation } from '@/services/genJobs';

type GenJobActions = { reusePrompt: () => void; deleteJob: () => Promise<void>; isDeleting: boolean };

export function useGenJobActions(job: GenJobResponse, onDeleted?: () => void): GenJobActions {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialogs();
  const { showToast, showErrorToast } = useToast();
  const [deleteGenJob, { isLoading: isDeleting }] = useDeleteGenJobMutation();

  function reusePrompt(): void {
    const { kind, ocId, prompt, style, resultCount } = job;
    // The replacement for a failed job belongs in the same chat.
    const source = job.status === 'failed' ? job.source : 'standalone';
    const params = { kind, prompt, style, resultCount, ...(ocId && { ocId, source }) };
    router.navigate({ pathname: '/generate', params });
  }

  async function deleteJob(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('generation.history.deleteTitle'),
      message: t('generation.history.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await deleteGenJob(job.id);
    if (error) return showErrorToast(error);
    showToast(t('generation.history.deleted'));
    onDeleted?.();
  }

  return { reusePrompt, deleteJob, isDeleting };
}
