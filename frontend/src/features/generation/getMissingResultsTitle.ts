import { i18n } from '@/i18n';
import type { GenJobResponse } from '@/services/generated/schema';

/** Says why a finished job has no result to show. */
export function getMissingResultsTitle({ status, error }: GenJobResponse): string {
  if (status === 'succeeded') return i18n.t('generation.results.hidden');
  return i18n.t(error === 'cancelled' ? 'generation.results.cancelled' : 'generation.results.failed');
}
