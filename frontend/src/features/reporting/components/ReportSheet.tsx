import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormTextField } from '@/components/forms/FormTextField';
import { SubmitFooter } from '@/components/forms/SubmitFooter';
import { useDiscardConfirmation } from '@/components/forms/useDiscardConfirmation';
import { MenuRow } from '@/components/MenuRow';
import { SheetSurface } from '@/components/overlays/SheetSurface';
import type { ReportCategory, ReportTargetType } from '@/services/generated/schema';
import { useCreateReportMutation } from '@/services/reports';
import { navigateBack } from '@/utils/navigation';

import { REPORT_CATEGORY_ICONS } from '../reportCategories';
import { REASON_CONSTRAINTS, reportSchema, type ReportValues } from '../reportSchema';
import { ReportCategoryList } from './ReportCategoryList';
import { ReportConfirmation } from './ReportConfirmation';

/** `userId` and `handle` identify the target's author, whom the user can then block. */
type ReportParams = { targetType: ReportTargetType; targetId: string; userId?: string; handle?: string };

export function ReportSheet() {
  const { t } = useTranslation();
  const { targetType, targetId, userId, handle } = useLocalSearchParams<ReportParams>();
  const [createReport, { isLoading, isSuccess, error }] = useCreateReportMutation();
  const [isChoosingCategory, setIsChoosingCategory] = useState(true);
  const { control, handleSubmit, setValue, clearErrors } = useForm<ReportValues>({
    resolver: zodResolver(reportSchema),
    defaultValues: { category: 'other', reason: '' },
  });
  const [category, reason] = useWatch({ control, name: ['category', 'reason'] });
  useDiscardConfirmation(reason.trim() !== '' && !isSuccess);

  function selectCategory(selectedCategory: ReportCategory): void {
    setValue('category', selectedCategory);
    clearErrors();
    setIsChoosingCategory(false);
  }

  if (isSuccess) {
    return (
      <SheetSurface isOpen onClose={navigateBack}>
        <ReportConfirmation category={category} author={userId && handle ? { userId, handle } : null} />
      </SheetSurface>
    );
  }
  return (
    <SheetSurface isOpen title={t(`moderation.reportTitles.${targetType}`)} onClose={navigateBack}>
      {isChoosingCategory ? (
        <ReportCategoryList onSelect={selectCategory} />
      ) : (
        <>
          <View className="rounded-thumbnail bg-control-background">
            <MenuRow
              icon={REPORT_CATEGORY_ICONS[category]}
              label={t(`moderation.categories.${category}`)}
              value={t('moderation.changeCategory')}
              onPress={() => setIsChoosingCategory(true)}
            />
          </View>
          <FormTextField
            control={control}
            name="reason"
            label={t(category === 'other' ? 'moderation.reason' : 'moderation.optionalReason')}
            placeholder={t('moderation.reasonPlaceholder')}
            hint={t(targetType === 'oc_message' ? 'moderation.privateChatHint' : 'moderation.snapshotHint')}
            characterLimit={REASON_CONSTRAINTS.maxLength}
            multiline
            minLineCount={3}
          />
          <SubmitFooter
            label={t('moderation.send')}
            icon="flag"
            isBusy={isLoading}
            offlineMessage={t('moderation.offline')}
            error={error}
            onPress={handleSubmit((values) => createReport({ targetType, targetId, ...values }))}
          />
        </>
      )}
    </SheetSurface>
  );
}
