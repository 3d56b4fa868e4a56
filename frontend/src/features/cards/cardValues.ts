import { z } from 'zod';

import { i18n } from '@/i18n';
import { API_CONSTRAINTS } from '@/services/generated/constraints';
import type { CardFields, CardResponse, CardTemplate, MediaResponse, OcResponse } from '@/services/generated/schema';
import { buildTextSchema } from '@/utils/textValidation';
import { buildTraitsSchema, resolveTraits } from '@/utils/traits';

export const CARD_CONSTRAINTS = API_CONSTRAINTS.CardFields;
const MAX_TRAIT_COUNT = CARD_CONSTRAINTS.traits.maxItems;

export const cardSchema = z.object({
  ocId: z.string().nullable(),
  template: z.custom<CardTemplate>(),
  image: z.custom<MediaResponse | null>(),
  title: buildTextSchema(CARD_CONSTRAINTS.title),
  subtitle: buildTextSchema(CARD_CONSTRAINTS.subtitle),
  quote: buildTextSchema(CARD_CONSTRAINTS.quote),
  personality: buildTraitsSchema(CARD_CONSTRAINTS.traits),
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
    personality: { traits: oc?.traits.slice(0, MAX_TRAIT_COUNT) ?? [], draft: '' },
  };
}

export function convertCardToValues({ ocId, template, image, fields: { traits, ...texts } }: CardResponse): CardValues {
  return { ocId, template, image, ...texts, personality: { traits, draft: '' } };
}

export function buildCardFields({ title, subtitle, quote, personality }: CardValues): CardFields {
  return {
    title: title.trim(),
    subtitle: subtitle.trim(),
    quote: quote.trim(),
    traits: resolveTraits(personality).slice(0, MAX_TRAIT_COUNT),
  };
}

/** Returns null if `values` make a valid card. */
export function getIncompleteCardMessage(values: CardValues): string | null {
  if (!values.image) return i18n.t('cards.builder.pictureRequired');
  if (!values.title.trim()) return i18n.t('cards.builder.titleRequired');
  return cardSchema.safeParse(values).success ? null : i18n.t('cards.builder.textTooLong');
}

export function hasSameContent(values: CardValues, otherValues: CardValues): boolean {
  return serializeContent(values) === serializeContent(otherValues);
}

function serializeContent(values: CardValues): string {
  return JSON.stringify([values.ocId, values.template, values.image?.id, buildCardFields(values)]);
}
