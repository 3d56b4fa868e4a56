import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { useRequestPushPermission } from '@/hooks/useRequestPushPermission';
import { hasErrorCode } from '@/integrations/apiResult';
import type { GenJobResponse } from '@/services/generated/schema';
import { useCreateGenJobMutation, useLazyGetGenQuotaQuery } from '@/services/genJobs';
import { calculateCreditCost, type GenJobSettings } from '@/utils/genJobs';
import { playLightHaptic } from '@/utils/haptics';

import { formatResetTime } from './genJobText';
import { useDialogs } from '../overlays/useDialogs';

type GenJobSubmission = {
  /** Resolves with null if the user does not spend the required credits. Rejects with the API error. */
  submitGenJob: (settings: GenJobSettings) => Promise<GenJobResponse | null>;
  isSubmitting: boolean;
};

/** Starts a job, asking first if it needs credits. */
export function useSubmitGenJob(): GenJobSubmission {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialogs();
  const requestPushPermission = useRequestPushPermission();
  const [createGenJob] = useCreateGenJobMutation();
  const [fetchQuota] = useLazyGetGenQuotaQuery();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const unacknowledgedRef = useRef<{ settings: GenJobSettings; clientRequestId: string } | null>(null);

  // Resubmitting after a lost response reuses the id, so the server does not start and charge a second job.
  function getClientRequestId(settings: GenJobSettings): string {
    if (!unacknowledgedRef.current || !shallowEqual(unacknowledgedRef.current.settings, settings))
      unacknowledgedRef.current = { settings, clientRequestId: randomUUID() };
    return unacknowledgedRef.current.clientRequestId;
  }

  /** Resolves with the cost that the user agreed to, or null. */
  async function confirmCreditCost({ kind, resultCount }: GenJobSettings): Promise<number | null> {
    const quota = await fetchQuota().unwrap();
    const creditCost = calculateCreditCost(quota[kind], resultCount);
    // A refund or the daily reset can follow the server's refusal.
    if (creditCost === 0) return 0;
    const isAffordable = creditCost <= quota.creditBalance;
    const values = { count: creditCost, balance: quota.creditBalance, time: formatResetTime(quota[kind].resetsAt) };
    const isConfirmed = await requestConfirmation({
      title: t(isAffordable ? 'generation.credits.confirmTitle' : 'generation.credits.insufficientTitle'),
      message: t('generation.credits.message', values),
      confirmLabel: isAffordable ? t('generation.credits.spend', values) : t('generation.credits.get'),
      cancelLabel: t('generation.credits.decline'),
    });
    if (isConfirmed && !isAffordable) router.navigate('/credits');
    return isConfirmed && isAffordable ? creditCost : null;
  }

  async function createJobWithConfirmation(settings: GenJobSettings): Promise<GenJobResponse | null> {
    const request = { ...settings, clientRequestId: getClientRequestId(settings) };
    const { data: freeJob, error } = await createGenJob(request);
    if (freeJob) return freeJob;
    if (!hasErrorCode(error, 'credit_confirmation_required') && !hasErrorCode(error, 'insufficient_credits'))
      throw error;
    const confirmedCreditCost = await confirmCreditCost(settings);
    return confirmedCreditCost === null ? null : createGenJob({ ...request, confirmedCreditCost }).unwrap();
  }

  async function submitGenJob(settings: GenJobSettings): Promise<GenJobResponse | null> {
    setIsSubmitting(true);
    const job = await createJobWithConfirmation(settings).finally(() => setIsSubmitting(false));
    if (job) {
      unacknowledgedRef.current = null;
      playLightHaptic();
      void requestPushPermission();
    }
    return job;
  }

  return { submitGenJob, isSubmitting };
}
