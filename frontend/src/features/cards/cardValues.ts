import { z } from 'zod';

import { i18n } from '@/i18n';
import { API_CONSTRAINTS } from '@/services/generated/constraints';
import type { CardFields, CardResponse, CardTemplate, MediaResponse, OcResponse } from '@/services/generated/schema';
import { buildTextSchema, countCharacters } from '@/utils/textValidation';

export const CARD_CONSTRAINTS = API_CONSTRAINTS.CardFields;
export const MAX_TRAIT_COUNT = CARD_CONSTRAINTS.traits.maxItems;
const MAX_TRAIT_LENGTH = CARD_CONSTRAINTS.traits.items.maxLength;

export function splitTraits(traitsText: string): string[] {
  return traitsText
    .split(/[,、，]/)
    .map((trait) => trait.trim())
    .filter(Boolean);
}

export function joinTraits(traits: string[]): string {
  return traits.join(i18n.t('cards.builder.traitSeparator'));
}

export const cardSchema = z.object({
  ocId: z.string().nullable(),
  template: z.custom<CardTemplate>(),
  image: z.custom<MediaResponse | null>(),
  title: buildTextSchema(CARD_CONSTRAINTS.title),
  subtitle: buildTextSchema(CARD_CONSTRAINTS.subtitle),
  quote: buildTextSchema(CARD_CONSTRAINTS.quote),
  traitsText: z
    .string()
    .refine((text) => splitTraits(text).length <= MAX_TRAIT_COUNT, {
      error: () => i18n.t('cards.builder.tooManyTraits', { maxCount: MAX_TRAIT_COUNT }),
    })
    .refine((text) => splitTraits(text).every((trait) => countCharacters(trait) <= MAX_TRAIT_LENGTH), {
      error: () => i18n.t('cards.builder.traitTooLong', { maxLength: MAX_TRAIT_LENGTH }),
    }),
});

export type CardValues = z.infer<typeof cardSchema>;

/** The values of a new card for `oc`. */
export function buildDefaultValues(oc?: Pick<OcResponse, 'id' | 'name' | 'image' | 'traits'>): CardValues {
  return {
    ocId: oc?.id ?? null,
    template: 'holo',
    image: oc?.image ?? null,
    title: oc?.name ?? '',
    subtitle: '',
    quote: '',
    traitsText: joinTraits(oc?.traits.slice(0, MAX_TRAIT_COUNT) ?? []),
  };
}

export function convertCardToValues({ ocId, template, image, fields: { traits, ...texts } }: CardResponse): CardValues {
  return { ocId, template, image, ...texts, traitsText: joinTraits(traits) };
}

export function buildCardFields({ title, subtitle, quote, traitsText }: CardValues): CardFields {
  return {
    title: title.trim(),
    subtitle: subtitle.trim(),
    quote: quote.trim(),
    traits: splitTraits(traitsText).slice(0, MAX_TRAIT_COUNT),
  };
}

export function hasSameContent(values: CardValues, otherValues: CardValues): boolean {
  return serializeContent(values) === serializeContent(otherValues);
}

function serializeContent(values: CardValues): string {
  return JSON.stringify([values.ocId, values.template, values.image?.id, buildCardFields(values)]);
}
