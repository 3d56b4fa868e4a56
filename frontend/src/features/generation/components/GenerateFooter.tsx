import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { formatResetTime, getSubmissionErrorMessage } from '@/components/genJobs/genJobText';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { OfflineNotice } from '@/components/states/OfflineNotice';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { GenAllowanceResponse } from '@/services/generated/schema';
import { calculateCreditCost, type GenJobSettings } from '@/utils/genJobs';

import { IMAGE_COUNTS } from '../generateFormSchema';

// Below this window width, the full label wraps beside the image count.
const FULL_LABEL_MIN_WIDTH = 390;

type Selection = Pick<GenJobSettings, 'kind' | 'resultCount'>;

function AllowanceCaption({ kind, resultCount, allowance }: Selection & { allowance: GenAllowanceResponse }) {
  const { t } = useTranslation();
  const creditCost = calculateCreditCost(allowance, resultCount);
  const values = { ...allowance, time: formatResetTime(allowance.resetsAt) };

  return (
    <AppText variant="caption" color={creditCost > 0 ? 'warning' : 'muted'} className="text-center">
      {creditCost > 0
        ? t('generation.quota.paid', { ...values, count: creditCost })
        : t(`generation.quota.free.${kind}`, values)}
    </AppText>
  );
}

type Props = Selection & {
  allowance: GenAllowanceResponse | undefined;
  error: unknown;
  isSubmitting: boolean;
  onResultCountChange: (resultCount: Selection['resultCount']) => void;
  onSubmit: () => void;
};

export function GenerateFooter({
  kind,
  resultCount,
  allowance,
  error,
  isSubmitting,
  onResultCountChange,
  onSubmit,
}: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isCompact = useIsCompactWidth(FULL_LABEL_MIN_WIDTH) && kind === 'image';
  const submitLabel =
    kind === 'image' ? t('generation.form.generateImages', { count: resultCount }) : t('generation.form.generateVideo');

  return (
    <>
      <OfflineNotice message={t('generation.offline')} />
      {isOnline && error ? <Notice message={getSubmissionErrorMessage(error)} /> : null}
      {isOnline && allowance && <AllowanceCaption kind={kind} resultCount={resultCount} allowance={allowance} />}
      <View className="flex-row items-center gap-2.5">
        {kind === 'image' && (
          <View className="w-[140px]">
            <SegmentedControl
              accessibilityLabel={t('generation.form.imageCount')}
              options={IMAGE_COUNTS.map((value) => ({ value, label: String(value) }))}
              value={resultCount}
              onChange={onResultCountChange}
            />
          </View>
        )}
        <Button
          label={isCompact ? t('generation.form.title') : submitLabel}
          accessibilityLabel={submitLabel}
          icon="sparkles"
          isBusy={isSubmitting}
          isDisabled={!isOnline}
          onPress={onSubmit}
          className="flex-1"
        />
      </View>
    </>
  );
}
