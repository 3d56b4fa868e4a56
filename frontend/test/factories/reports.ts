import type { QueuedReport, ReportSnapshot } from '@/services/generated/schema';

import { buildUserSummary } from './users';

export function buildQueuedReport(
  overrides: Partial<QueuedReport> = {},
  snapshot: Partial<ReportSnapshot> = { body: 'Free tickets' },
): QueuedReport {
  return {
    id: 'report-1',
    targetType: 'comment',
    targetId: 'comment-1',
    category: 'spam',
    reason: '',
    status: 'open',
    createdAt: new Date().toISOString(),
    snapshot: {
      title: '',
      handle: '',
      caption: '',
      body: '',
      tags: [],
      postKind: null,
      card: null,
      roomCover: null,
      ...snapshot,
    },
    media: [],
    author: buildUserSummary(),
    openReportCount: 1,
    ...overrides,
  };
}
