import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MenuRow } from '@/components/MenuRow';
import type { ReportCategory } from '@/services/generated/schema';

import { REPORT_CATEGORIES, REPORT_CATEGORY_ICONS } from '../reportCategories';

export function ReportCategoryList({ onSelect }: { onSelect: (category: ReportCategory) => void }) {
  const { t } = useTranslation();

  return (
    <>
      <AppText color="muted">{t('moderation.categoryPrompt')}</AppText>
      <View className="-mx-4">
        {REPORT_CATEGORIES.map((category) => (
          <MenuRow
            key={category}
            icon={REPORT_CATEGORY_ICONS[category]}
            label={t(`moderation.categories.${category}`)}
            trailingIcon="chevron-forward"
            onPress={() => onSelect(category)}
          />
        ))}
      </View>
    </>
  );
}
