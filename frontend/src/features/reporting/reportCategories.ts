import type { IconName } from '@/components/Icon';
import type { ReportCategory } from '@/services/generated/schema';

export const REPORT_CATEGORY_ICONS: Record<ReportCategory, IconName> = {
  harassment: 'sad-outline',
  sexual_content: 'eye-off-outline',
  violence_or_hate: 'flame-outline',
  self_harm: 'bandage-outline',
  personal_information: 'id-card-outline',
  stolen_work: 'copy-outline',
  spam: 'megaphone-outline',
  other: 'flag-outline',
};

export const REPORT_CATEGORIES = Object.keys(REPORT_CATEGORY_ICONS) as ReportCategory[];
