import { z } from 'zod';

import { i18n } from '@/i18n';
import { API_CONSTRAINTS } from '@/services/generated/constraints';
import { buildTextSchema } from '@/utils/textValidation';

import { REPORT_CATEGORIES } from './reportCategories';

export const REASON_CONSTRAINTS = API_CONSTRAINTS.ReportRequest.reason;

export const reportSchema = z
  .object({ category: z.enum(REPORT_CATEGORIES), reason: buildTextSchema(REASON_CONSTRAINTS) })
  .refine(({ category, reason }) => category !== 'other' || reason !== '', {
    path: ['reason'],
    error: () => i18n.t('moderation.reasonRequired'),
  });

export type ReportValues = z.infer<typeof reportSchema>;
