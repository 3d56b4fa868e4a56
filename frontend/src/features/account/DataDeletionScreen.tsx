import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { RowListSkeleton } from '@/components/states/Skeleton';
import { useGetPolicyQuery } from '@/services/policy';

import { DeletionRequest } from './components/DeletionRequest';

export function DataDeletionScreen() {
  const { t } = useTranslation();
  const policyQuery = useGetPolicyQuery();

  return (
    <Screen>
      <ScreenHeader title={t('account.deletionTitle')} />
      <QueryBoundary query={policyQuery} skeleton={<RowListSkeleton rowCount={4} />}>
        {(policy) => <DeletionRequest deletionGraceDays={policy.deletionGraceDays} />}
      </QueryBoundary>
    </Screen>
  );
}
