import type { MediaResponse } from '@/services/generated/schema';

const MAX_ASPECT_RATIO = 16 / 9;

/** Returns the aspect ratio of the first of `media`, clamped so that extreme pictures keep a usable size. */
export function getCoverAspectRatio([first]: MediaResponse[], minAspectRatio: number): number {
  return first ? Math.min(Math.max(first.width / first.height, minAspectRatio), MAX_ASPECT_RATIO) : 1;
}
