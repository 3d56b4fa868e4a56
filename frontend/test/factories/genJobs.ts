import type { GenJobResponse, GenQuotaResponse } from '@/services/generated/schema';

import { buildMedia } from './media';

export function buildGenJob(overrides: Partial<GenJobResponse> = {}): GenJobResponse {
  return {
    id: 'job-1',
    ocId: overrides.oc?.id ?? null,
    oc: null,
    kind: 'image',
    source: 'standalone',
    prompt: 'Rooftop under the stars',
    style: 'anime',
    resultCount: 1,
    status: 'queued',
    version: 1,
    resultMediaIds: overrides.results?.map((media) => media.id) ?? [],
    results: [],
    error: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildSucceededGenJob(overrides: Partial<GenJobResponse> = {}): GenJobResponse {
  return buildGenJob({ status: 'succeeded', version: 3, results: [buildMedia({ isAiGenerated: true })], ...overrides });
}

export function buildGenQuota({ remainingImageCount = 20, creditBalance = 0 } = {}): GenQuotaResponse {
  const resetsAt = new Date(new Date().setHours(24, 0, 0, 0)).toISOString();
  return {
    image: { dailyLimit: 20, remainingCount: remainingImageCount, resetsAt, creditPrice: 1 },
    video: { dailyLimit: 3, remainingCount: 3, resetsAt, creditPrice: 5 },
    creditBalance,
  };
}
