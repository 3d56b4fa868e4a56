import type { MediaResponse } from '@/services/generated/schema';

export function buildMedia({ id = 'media-1', ...overrides }: Partial<MediaResponse> = {}): MediaResponse {
  return {
    id,
    url: `/media/${id}/original`,
    thumbnailUrl: `/media/${id}/thumbnail`,
    mime: 'image/webp',
    width: 768,
    height: 960,
    durationSec: null,
    isAiGenerated: false,
    ...overrides,
  };
}
