import { addDays } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { InfoRow } from '@/components/InfoRow';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { PanelSection } from '@/components/PanelSection';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { OfflineNotice } from '@/components/states/OfflineNotice';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRequestAccountDeletionMutation } from '@/services/accountDeletion';
import { eraseDeviceData } from '@/store/eraseDeviceData';
import { formatDate } from '@/utils/formatDates';

export function DeletionRequest({ deletionGraceDays }: { deletionGraceDays: number }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { handle } = useCurrentUser();
  const isOnline = useIsOnline();
  const { requestConfirmation } = useDialogs();
  const { showToast, showErrorToast } = useToast();
  const [requestAccountDeletion, { isLoading }] = useRequestAccountDeletionMutation();
  const date = formatDate(addDays(new Date(), deletionGraceDays));
  const effects = t('account.deletionEffects', { returnObjects: true });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('account.confirmDeletionTitle'),
      message: t('account.confirmDeletionMessage', { date }),
      confirmLabel: t('account.confirmDeletion'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await requestAccountDeletion();
    if (error) return showErrorToast(error);
    showToast(t('account.deletionRequested', { date }));
    await dispatch(eraseDeviceData());
  }

  return (
    <ScreenScrollView
      footer={
        <>
          <OfflineNotice message={t('account.offline')} />
          <Button
            label={t('account.deleteData')}
            variant="danger"
            icon="trash-outline"
            isBusy={isLoading}
            isDisabled={!isOnline}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <View className="gap-1.5">
        <AppText variant="heading">{t('account.deletionHeading')}</AppText>
        <AppText color="muted">{t('account.deletionIntroduction', { handle })}</AppText>
      </View>
      <PanelSection title={t('account.immediateSection')} panelClassName="gap-4 p-4">
        <InfoRow icon="log-out-outline" {...effects.sessions} />
        <InfoRow icon="eye-off-outline" {...effects.content} />
      </PanelSection>
      <PanelSection title={t('account.graceSection', { count: deletionGraceDays })} panelClassName="p-4">
        <InfoRow icon="arrow-undo-outline" color="success" {...effects.cancellation} />
      </PanelSection>
      <PanelSection title={t('account.purgeSection', { date })} panelClassName="p-4">
        <InfoRow icon="trash-outline" color="danger" {...effects.purge} />
      </PanelSection>
    </ScreenScrollView>
  );
}
