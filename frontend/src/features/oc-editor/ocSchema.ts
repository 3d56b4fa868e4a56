import { z } from 'zod';

import { API_CONSTRAINTS } from '@/services/generated/constraints';
import type { OcResponse } from '@/services/generated/schema';
import { buildTextSchema } from '@/utils/textValidation';
import { buildTraitsSchema } from '@/utils/traits';

export const OC_CONSTRAINTS = API_CONSTRAINTS.OcCreateRequest;

export const ocSchema = z.object({
  name: buildTextSchema(OC_CONSTRAINTS.name),
  appearance: buildTextSchema(OC_CONSTRAINTS.appearance),
  personality: buildTraitsSchema(OC_CONSTRAINTS.traits),
  backstory: buildTextSchema(OC_CONSTRAINTS.backstory),
  speakingStyle: buildTextSchema(OC_CONSTRAINTS.speakingStyle),
  greeting: buildTextSchema(OC_CONSTRAINTS.greeting),
  proactiveEnabled: z.boolean(),
  visibility: z.enum(['private', 'public']),
});

export type OcValues = z.infer<typeof ocSchema>;

export function buildOcValues(oc: OcResponse | undefined): OcValues {
  return {
    name: oc?.name ?? '',
    appearance: oc?.appearance ?? '',
    personality: { traits: oc?.traits ?? [], draft: '' },
    backstory: oc?.backstory ?? '',
    speakingStyle: oc?.speakingStyle ?? '',
    greeting: oc?.greeting ?? '',
    proactiveEnabled: oc?.proactiveEnabled ?? false,
    visibility: oc?.visibility ?? 'private',
  };
}
