import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View, type ViewStyle } from 'react-native';

import { useScrollBottomPadding } from '@/hooks/useBottomInset';
import { useTheme } from '@/hooks/useTheme';
import { flattenPages, type Page } from '@/services/pagination';

import { Button } from './Button';
import { Spinner } from './Spinner';
import { QueryBoundary, type QueryResult } from './states/QueryBoundary';
import { RowListSkeleton } from './states/Skeleton';

export type InfiniteQueryResult<Item> = Omit<QueryResult<{ pages: Page<Item>[] }>, 'refetch'> & {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: (options?: { refetchCachedPages?: boolean }) => unknown;
};

export type PaginatedListProps<Item> = Omit<FlashListProps<Item>, 'data' | 'contentContainerStyle'> & {
  query: InfiniteQueryResult<Item>;
  emptyState: ReactNode;
  skeleton?: ReactNode;
  contentContainerStyle?: ViewStyle;
  ref?: Ref<FlashListRef<Item>>;
};

/** A virtualized list over an infinite query, with pull to refresh and its loading, empty and error states. */
export function PaginatedList<Item extends { id: string }>({
  query,
  emptyState,
  skeleton = <RowListSkeleton />,
  contentContainerStyle,
  onRefresh,
  progressViewOffset,
  ...listProps
}: PaginatedListProps<Item>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingBottom = useScrollBottomPadding();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = useMemo(() => flattenPages(query.currentData), [query.currentData]);

  function refetchFirstPage(): unknown {
    onRefresh?.();
    return query.refetch({ refetchCachedPages: false });
  }

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await refetchFirstPage();
    setIsRefreshing(false);
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      // By default FlashList would keep a new first row scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ flexGrow: 1, paddingBottom, ...contentContainerStyle }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          progressViewOffset={progressViewOffset}
          tintColor={colors.brand}
          colors={[colors.brand]}
          progressBackgroundColor={colors['control-background']}
        />
      }
      ListEmptyComponent={
        <QueryBoundary query={{ ...query, refetch: refetchFirstPage }} skeleton={skeleton}>
          {() => emptyState}
        </QueryBoundary>
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <View className="h-16 items-center justify-center">
            {query.isFetchingNextPage ? (
              <Spinner />
            ) : (
              <Button label={t('common.loadMore')} variant="text" size="small" onPress={loadNextPage} />
            )}
          </View>
        ) : null
      }
      {...listProps}
    />
  );
}
