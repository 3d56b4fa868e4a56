import { differenceInHours } from 'date-fns';

import { i18n } from '@/i18n';
import { hasErrorCode } from '@/integrations/apiResult';
import { getErrorMessage } from '@/services/errorMessages';
import { formatDay, formatTimeOfDay } from '@/utils/formatDates';

/** Includes the day if the reset is more than a day away, as it can be after a change of time zone. */
export function formatResetTime(resetsAt: string): string {
  const timeOfDay = formatTimeOfDay(resetsAt);
  return differenceInHours(resetsAt, new Date()) < 24 ? timeOfDay : `${timeOfDay} (${formatDay(resetsAt)})`;
}

export function getSubmissionErrorMessage(error: unknown): string {
  if (hasErrorCode(error, 'ai_refused')) return i18n.t('generation.promptRefused');
  if (hasErrorCode(error, 'content_blocked')) return i18n.t('generation.referenceBlocked');
  return getErrorMessage(error);
}
