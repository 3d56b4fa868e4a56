import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PaginatedList } from '@/components/PaginatedList';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { EmptyState } from '@/components/states/EmptyState';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useListOpenReportsInfiniteQuery } from '@/services/reports';

import { ReportCard } from './components/ReportCard';
import { ReportQueueSkeleton } from './components/ReportQueueSkeleton';

export function ReportQueueScreen() {
  const { t } = useTranslation();
  const isModerator = useCurrentUser().role === 'moderator';
  const reportsQuery = useListOpenReportsInfiniteQuery(undefined, { skip: !isModerator });

  if (!isModerator) return <Redirect href="/" />;
  return (
    <Screen>
      <ScreenHeader title={t('moderation.queueTitle')} />
      <PaginatedList
        query={reportsQuery}
        skeleton={<ReportQueueSkeleton />}
        // The key keeps the request state of a card from being recycled for another report.
        renderItem={({ item }) => <ReportCard key={item.id} report={item} />}
        emptyState={
          <EmptyState
            icon="shield-checkmark-outline"
            iconColor="success"
            title={t('moderation.emptyTitle')}
            description={t('moderation.emptyDescription')}
            action={{
              label: t('moderation.refresh'),
              icon: 'refresh',
              variant: 'secondary',
              isBusy: reportsQuery.isFetching,
              onPress: reportsQuery.refetch,
            }}
          />
        }
      />
    </Screen>
  );
}
