import type { TFunction } from 'i18next';

import { getLanguage } from '@/i18n';

/** A draft or a cached response that an earlier version of the app stored has no `characterCount`. */
type StoryCounts = { wordCount: number; characterCount?: number };

/** English measures a story in words, and Japanese in characters. */
export function formatStoryLength(t: TFunction, { wordCount, characterCount = wordCount }: StoryCounts): string {
  return t('fanfic.length', { count: getLanguage() === 'ja' ? characterCount : wordCount });
}
