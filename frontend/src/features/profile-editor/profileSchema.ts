import { z } from 'zod';

import { i18n } from '@/i18n';
import { API_CONSTRAINTS } from '@/services/generated/constraints';
import { buildTextSchema } from '@/utils/textValidation';

export const PROFILE_CONSTRAINTS = API_CONSTRAINTS.MeUpdateRequest;

const { handle, displayName, bio } = PROFILE_CONSTRAINTS;

export const profileSchema = z.object({
  displayName: buildTextSchema(displayName),
  // NFKC converts full-width letters. Users often type the @ that precedes a displayed handle.
  handle: z
    .string()
    .overwrite((text) => text.normalize('NFKC').trim().replace(/^@/, ''))
    .pipe(
      buildTextSchema(handle).regex(new RegExp(handle.pattern), { error: () => i18n.t('profileEditor.invalidHandle') }),
    ),
  bio: buildTextSchema(bio),
});

export type ProfileValues = z.infer<typeof profileSchema>;
