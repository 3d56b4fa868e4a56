import type { FanficResponse, FanficSaveResponse } from '@/services/generated/schema';

import { buildDocument } from './storyDocuments';

export function buildFanfic(overrides: Partial<FanficResponse> = {}): FanficResponse {
  return {
    id: 'fanfic-1',
    title: 'Encore',
    bodyJson: buildDocument('She left.'),
    excerpt: 'She left.',
    wordCount: 2,
    characterCount: 9,
    tags: [],
    pendingContinuation: null,
    publication: null,
    isConflictCopy: false,
    version: 1,
    updatedAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildSaveResponse(overrides: Partial<FanficSaveResponse> = {}): FanficSaveResponse {
  return { version: 2, publication: null, conflictCopyId: null, ...overrides };
}
