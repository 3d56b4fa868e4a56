import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { PaginatedList } from '@/components/PaginatedList';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { RowListSkeleton, Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { useIntegrations } from '@/hooks/useIntegrations';
import { useGetCreditAccountQuery, useListCreditEntriesInfiniteQuery } from '@/services/credits';
import { useGetGenQuotaQuery } from '@/services/genJobs';

import { BalancePanel } from './components/BalancePanel';
import { CreditEntryRow } from './components/CreditEntryRow';
import { CreditStore } from './components/CreditStore';
import { DailyAllowance } from './components/DailyAllowance';

export function CreditsScreen() {
  const { t } = useTranslation();
  const { billingService } = useIntegrations();
  const accountQuery = useGetCreditAccountQuery();
  const entriesQuery = useListCreditEntriesInfiniteQuery();
  const quotaQuery = useGetGenQuotaQuery();

  function refreshHeader(): void {
    void accountQuery.refetch();
    void quotaQuery.refetch();
  }

  return (
    <Screen>
      <ScreenHeader title={t('credits.title')} />
      <QueryBoundary
        query={accountQuery}
        skeleton={
          <Skeleton className="gap-5 px-4 pt-1">
            <SkeletonBlock className="h-32 rounded-card" />
            <SkeletonBlock className="h-32 rounded-card" />
            <SkeletonBlock className="h-44 rounded-card" />
          </Skeleton>
        }
      >
        {({ balance, products }) => (
          <PaginatedList
            query={entriesQuery}
            onRefresh={refreshHeader}
            renderItem={({ item }) => <CreditEntryRow entry={item} />}
            ListHeaderComponent={
              <View className="gap-5 px-4 py-1">
                <BalancePanel balance={balance} />
                <DailyAllowance quotaQuery={quotaQuery} />
                {billingService ? (
                  <CreditStore billingService={billingService} products={products} />
                ) : (
                  <Notice tone="muted" icon="storefront-outline" message={t('credits.purchasesUnavailable')} />
                )}
                <SectionHeader title={t('credits.history')} />
              </View>
            }
            skeleton={<RowListSkeleton rowCount={2} />}
            emptyState={
              <AppText variant="caption" color="muted" className="px-4 py-1">
                {t('credits.emptyHistory')}
              </AppText>
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
