import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useToast } from '@/components/overlays/useToast';
import { OfflineNotice } from '@/components/states/OfflineNotice';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useIsOnline } from '@/hooks/useIsOnline';
import { hasErrorCode } from '@/integrations/apiResult';
import { useCancelAccountDeletionMutation } from '@/services/accountDeletion';
import { currentUserReceived } from '@/store/account/currentUser';

export function CancelDeletionButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { showToast, showErrorToast } = useToast();
  const [cancelAccountDeletion, { isLoading }] = useCancelAccountDeletionMutation();

  async function cancelDeletion(): Promise<void> {
    const { data: user, error } = await cancelAccountDeletion();
    if (hasErrorCode(error, 'deletion_pending')) return showToast(t('account.cancellationExpired'), 'danger');
    if (!user) return showErrorToast(error);
    showToast(t('account.deletionCancelled'));
    dispatch(currentUserReceived(user));
  }

  return (
    <>
      <OfflineNotice message={t('account.offline')} />
      <Button label={t('account.cancelDeletion')} isBusy={isLoading} isDisabled={!isOnline} onPress={cancelDeletion} />
    </>
  );
}
