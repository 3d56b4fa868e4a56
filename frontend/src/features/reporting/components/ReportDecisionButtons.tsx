import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { hasErrorCode } from '@/integrations/apiResult';
import type { QueuedReport } from '@/services/generated/schema';
import { useCloseReportMutation, type ReportDecision } from '@/services/reports';

export function ReportDecisionButtons({ report }: { report: QueuedReport }) {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialogs();
  const { showToast, showErrorToast } = useToast();
  const [closeReport, { isLoading, isSuccess, originalArgs }] = useCloseReportMutation();
  // A closed report stays busy until the refetched queue omits it.
  const pendingDecision = isLoading || isSuccess ? originalArgs?.decision : undefined;
  const hideText = t(report.targetType === 'user' ? 'moderation.suspend' : 'moderation.hide', { returnObjects: true });

  async function submitDecision(decision: ReportDecision, successMessage: string): Promise<void> {
    const { error } = await closeReport({ reportId: report.id, decision });
    if (hasErrorCode(error, 'not_found')) showToast(t('moderation.alreadyClosed'));
    else if (error) showErrorToast(error);
    else showToast(successMessage);
  }

  async function confirmHide(): Promise<void> {
    const isConfirmed = await requestConfirmation({ ...hideText.confirmation, isDestructive: true });
    if (isConfirmed) await submitDecision('hide', hideText.success);
  }

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        label={t('moderation.dismiss')}
        variant="secondary"
        size="small"
        className="grow"
        isBusy={pendingDecision === 'dismiss'}
        isDisabled={pendingDecision === 'hide'}
        onPress={() => submitDecision('dismiss', t('moderation.dismissed'))}
      />
      <Button
        label={hideText.label}
        variant="danger"
        size="small"
        icon="eye-off-outline"
        className="grow"
        isBusy={pendingDecision === 'hide'}
        isDisabled={pendingDecision === 'dismiss'}
        onPress={confirmHide}
      />
    </View>
  );
}
