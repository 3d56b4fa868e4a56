import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ContactRow } from '@/components/account/ContactRow';
import { useSignOut } from '@/components/account/useSignOut';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { MenuRow } from '@/components/MenuRow';
import { Panel } from '@/components/Panel';
import { OfflineBanner } from '@/components/screen/OfflineBanner';
import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { EmptyState } from '@/components/states/EmptyState';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useGetPolicyQuery } from '@/services/policy';

import { CancelDeletionButton } from './components/CancelDeletionButton';
import { DeleteDataButton } from './components/DeleteDataButton';
import { DeletionSchedule } from './components/DeletionSchedule';

/** The only screen of an account that is scheduled for deletion or suspended. */
export function AccountStatusScreen() {
  const { t } = useTranslation();
  const { authSubject, deletionRequestedAt, suspendedAt } = useCurrentUser();
  // ContactRow shows the loading and error states of this query.
  const { data: policy } = useGetPolicyQuery();
  const { signOut, isSyncing } = useSignOut();
  // Neither time is set during the transition that follows a cancellation.
  const status = suspendedAt && !deletionRequestedAt ? 'suspended' : 'deletionPending';

  return (
    <Screen>
      <OfflineBanner />
      <ScreenScrollView
        contentClassName="gap-3 px-4"
        footer={
          <>
            {status === 'deletionPending' && <CancelDeletionButton />}
            {status === 'suspended' && policy && <DeleteDataButton policy={policy} />}
            <Button label={t('account.signOut')} variant="secondary" isBusy={isSyncing} onPress={signOut} />
          </>
        }
      >
        <EmptyState
          icon={status === 'suspended' ? 'hand-left-outline' : 'hourglass-outline'}
          iconColor={status === 'suspended' ? 'danger' : 'warning'}
          {...t(`account.statuses.${status}`, { returnObjects: true })}
        />
        {policy && deletionRequestedAt ? <DeletionSchedule policy={policy} requestedAt={deletionRequestedAt} /> : null}
        <Panel>
          <ContactRow />
          {status === 'suspended' && (
            <MenuRow
              icon="shield-checkmark-outline"
              label={t('auth.rules')}
              trailingIcon="chevron-forward"
              onPress={() => router.navigate('/rules')}
            />
          )}
        </Panel>
        <AppText variant="caption" color="muted" className="text-center">
          {t('account.signedInAs', { email: authSubject })}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
