import type { GenJobResponse } from '@/services/generated/schema';

import { IconTile } from '../IconTile';

const ICONS_BY_STATUS = {
  queued: { icon: 'time-outline', color: 'warning' },
  running: { icon: 'sparkles', color: 'ai-accent' },
  succeeded: { icon: 'eye-off-outline', color: 'muted' },
  failed: { icon: 'alert-circle-outline', color: 'danger' },
  cancelled: { icon: 'stop-circle-outline', color: 'muted' },
} as const;

/** Represents a job that has no result to show. A succeeded job has none only if a moderator hid them. */
export function GenJobStatusIcon({ job, size }: { job: GenJobResponse; size: number }) {
  return <IconTile {...ICONS_BY_STATUS[job.error === 'cancelled' ? 'cancelled' : job.status]} size={size} />;
}
