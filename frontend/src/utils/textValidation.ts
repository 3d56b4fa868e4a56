import { z } from 'zod';

import { i18n } from '@/i18n';

type TextConstraints = { minLength?: number; maxLength: number };

/** Counts as the server does: Unicode code points, after trimming. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

/** Builds the schema of a text field from its entry in API_CONSTRAINTS. */
export function buildTextSchema({ minLength = 0, maxLength }: TextConstraints): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) >= minLength, {
      error: () => (minLength === 1 ? i18n.t('common.required') : i18n.t('common.tooShort', { minLength })),
    })
    .refine((text) => countCharacters(text) <= maxLength, { error: () => i18n.t('common.tooLong', { maxLength }) });
}
