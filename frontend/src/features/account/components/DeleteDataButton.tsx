import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { OfflineNotice } from '@/components/states/OfflineNotice';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRequestAccountDeletionMutation } from '@/services/accountDeletion';
import type { PolicyResponse } from '@/services/generated/schema';
import { eraseDeviceData } from '@/store/account/eraseDeviceData';

import { formatPurgeDate } from '../formatPurgeDate';

export function DeleteDataButton({ policy }: { policy: PolicyResponse }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { requestConfirmation } = useDialogs();
  const { showToast, showErrorToast } = useToast();
  const [requestAccountDeletion, { isLoading }] = useRequestAccountDeletionMutation();

  async function confirmDeletion(): Promise<void> {
    const date = formatPurgeDate(policy, new Date());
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
  );
}
