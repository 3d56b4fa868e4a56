import { z } from 'zod';

import { i18n } from '@/i18n';
import { API_CONSTRAINTS } from '@/services/generated/constraints';
import { buildTextSchema, countCharacters } from '@/utils/textValidation';

export const OC_CONSTRAINTS = API_CONSTRAINTS.OcCreateRequest;

const { name, appearance, traits, backstory, speakingStyle, greeting } = OC_CONSTRAINTS;
const TRAIT_SEPARATOR = /[,，、\n]/;

/** Appends the comma-separated traits in `text` to `existingTraits`, omitting case-insensitive duplicates. */
export function mergeTraits(existingTraits: string[], text: string): string[] {
  const candidates = [...existingTraits, ...text.split(TRAIT_SEPARATOR).map((trait) => trait.trim())];
  const keys = candidates.map((trait) => trait.toLowerCase());
  return candidates.filter((trait, index) => trait !== '' && keys.indexOf(trait.toLowerCase()) === index);
}

export const ocSchema = z
  .object({
    name: buildTextSchema(name),
    appearance: buildTextSchema(appearance),
    traits: z.array(z.string()),
    // Text that is still in the trait input. Saving includes it.
    traitDraft: z
      .string()
      .refine((text) => mergeTraits([], text).every((trait) => countCharacters(trait) <= traits.items.maxLength), {
        error: () => i18n.t('ocs.traits.tooLong', { maxLength: traits.items.maxLength }),
      }),
    backstory: buildTextSchema(backstory),
    speakingStyle: buildTextSchema(speakingStyle),
    greeting: buildTextSchema(greeting),
    proactiveEnabled: z.boolean(),
    visibility: z.enum(['private', 'public']),
  })
  .refine((values) => mergeTraits(values.traits, values.traitDraft).length <= traits.maxItems, {
    path: ['traitDraft'],
    error: () => i18n.t('ocs.traits.tooMany', { maxItems: traits.maxItems }),
  });

export type OcValues = z.infer<typeof ocSchema>;

export const EMPTY_OC_VALUES: OcValues = {
  name: '',
  appearance: '',
  traits: [],
  traitDraft: '',
  backstory: '',
  speakingStyle: '',
  greeting: '',
  proactiveEnabled: false,
  visibility: 'private',
};
