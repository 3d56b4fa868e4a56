import { addDays } from 'date-fns';

import type { PolicyResponse } from '@/services/generated/schema';
import { formatDate } from '@/utils/formatDates';

export function formatPurgeDate({ deletionGraceDays }: PolicyResponse, requestedAt: Date | string): string {
  return formatDate(addDays(requestedAt, deletionGraceDays));
}
