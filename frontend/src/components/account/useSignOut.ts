import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@/hooks/useAppStore';
import { signedOut } from '@/store/account/session';
import { syncBeforeSignOut } from '@/store/account/unsyncedData';

import { useDialogs } from '../overlays/useDialogs';

/** `signOut` sends the drafts and the outbox, then asks for a confirmation that names whatever remains unsent. */
export function useSignOut(): { signOut: () => Promise<void>; isSyncing: boolean } {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { requestConfirmation } = useDialogs();
  const [isSyncing, setIsSyncing] = useState(false);

  async function signOut(): Promise<void> {
    if (isSyncing) return;
    setIsSyncing(true);
    const unsentCount = await dispatch(syncBeforeSignOut());
    setIsSyncing(false);

    const hasUnsentData = unsentCount > 0;
    const isConfirmed = await requestConfirmation({
      title: t('account.signOutTitle'),
      message: hasUnsentData ? t('account.signOutLoss', { count: unsentCount }) : t('account.signOutMessage'),
      confirmLabel: t(hasUnsentData ? 'account.signOutAnyway' : 'account.signOut'),
      isDestructive: hasUnsentData,
    });
    if (isConfirmed) dispatch(signedOut());
  }

  return { signOut, isSyncing };
}
