import { z } from 'zod';

import { i18n } from '@/i18n';
import { API_CONSTRAINTS } from '@/services/generated/constraints';
import type { GenJobSettings } from '@/utils/genJobs';
import { buildTextSchema } from '@/utils/textValidation';

export const GEN_JOB_KINDS = ['image', 'video'] as const;
export const GEN_JOB_STYLES = ['anime', 'pastel', 'manga', 'retro'] as const;
export const IMAGE_COUNTS = [1, 2, 4] as const;
export const MAX_PROMPT_LENGTH = API_CONSTRAINTS.GenJobRequest.prompt.maxLength;

export const generateFormSchema = z.object({
  kind: z.enum(GEN_JOB_KINDS),
  ocId: z.string().nullable(),
  prompt: buildTextSchema({ maxLength: MAX_PROMPT_LENGTH }).min(1, {
    error: () => i18n.t('generation.form.promptRequired'),
  }),
  style: z.enum(GEN_JOB_STYLES),
  resultCount: z.literal(IMAGE_COUNTS),
  source: z.enum(['standalone', 'chat']),
});

const { kind, ocId, style, resultCount, source } = generateFormSchema.shape;

const routeParamsSchema = z.object({
  kind: kind.catch('image'),
  ocId: ocId.catch(null),
  // A chat message can be longer than a prompt.
  prompt: z
    .string()
    .transform((text) => Array.from(text).slice(0, MAX_PROMPT_LENGTH).join(''))
    .catch(''),
  style: style.catch('anime'),
  resultCount: z.coerce.number().pipe(resultCount).catch(2),
  source: source.catch('standalone'),
});

/** Returns the form's initial values. A missing or invalid parameter takes its default. */
export function parseGenerateParams(params: object): GenJobSettings {
  return routeParamsSchema.parse(params);
}
