import { useTranslation } from 'react-i18next';

import { PaginatedList } from '@/components/PaginatedList';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { EmptyState } from '@/components/states/EmptyState';
import { useListBlockedUsersInfiniteQuery } from '@/services/blocks';

import { BlockedUserRow } from './components/BlockedUserRow';

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const blockedUsersQuery = useListBlockedUsersInfiniteQuery();

  return (
    <Screen>
      <ScreenHeader title={t('blocking.listTitle')} />
      <PaginatedList
        query={blockedUsersQuery}
        renderItem={({ item }) => <BlockedUserRow user={item} />}
        emptyState={
          <EmptyState
            icon="happy-outline"
            iconColor="success"
            title={t('blocking.emptyTitle')}
            description={t('blocking.emptyDescription')}
          />
        }
      />
    </Screen>
  );
}
