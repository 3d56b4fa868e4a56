import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useToast } from '@/components/overlays/useToast';
import { useAppDispatch } from '@/hooks/useAppStore';
import { hasErrorCode } from '@/integrations/apiResult';
import { useCancelAccountDeletionMutation } from '@/services/accountDeletion';
import { currentUserReceived } from '@/store/account/currentUser';

export function CancelDeletionButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast, showErrorToast } = useToast();
  const [cancelAccountDeletion, { isLoading }] = useCancelAccountDeletionMutation();

  async function cancelDeletion(): Promise<void> {
    const { data: user, error } = await cancelAccountDeletion();
    if (hasErrorCode(error, 'deletion_pending')) return showToast(t('account.cancellationExpired'), 'danger');
    if (!user) return showErrorToast(error);
    showToast(t('account.deletionCancelled'));
    dispatch(currentUserReceived(user));
  }

  return <Button label={t('account.cancelDeletion')} isBusy={isLoading} onPress={cancelDeletion} />;
}
