import { z } from 'zod';

import { i18n } from '@/i18n';

import { countCharacters } from './textValidation';

const TRAIT_SEPARATOR = /[,，、\n]/;

/** The form value of a FormTraitsField. `draft` is the text that is still in its input. */
export type TraitsValue = { traits: string[]; draft: string };
export type TraitsConstraints = { maxItems: number; items: { maxLength: number } };

/** Returns `traits` followed by the comma-separated traits of `draft`, without case-insensitive duplicates. */
export function resolveTraits({ traits, draft }: TraitsValue): string[] {
  const candidates = [...traits, ...draft.split(TRAIT_SEPARATOR).map((trait) => trait.trim())];
  const keys = candidates.map((trait) => trait.toLowerCase());
  return candidates.filter((trait, index) => trait !== '' && keys.indexOf(trait.toLowerCase()) === index);
}

/** Builds the schema of a TraitsValue from its entry in API_CONSTRAINTS. */
export function buildTraitsSchema({ maxItems, items: { maxLength } }: TraitsConstraints) {
  return z
    .object({ traits: z.array(z.string()), draft: z.string() })
    .refine((value) => resolveTraits(value).length <= maxItems, {
      error: () => i18n.t('ocs.traits.tooMany', { maxItems }),
    })
    .refine((value) => resolveTraits(value).every((trait) => countCharacters(trait) <= maxLength), {
      error: () => i18n.t('ocs.traits.tooLong', { maxLength }),
    });
}
