import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { clsx } from 'clsx';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';

import { Chip } from '../Chip';
import type { InfiniteQueryResult } from '../PaginatedList';
import { Spinner } from '../Spinner';
import { FadeContext, FadingCell } from './FadingCell';
import { JumpToLatestButton } from './JumpToLatestButton';
import { buildListItems, type MessageListItem, type MessageListRow } from './messageListItems';
import { MessageListSkeleton } from './MessageListSkeleton';
import { TimeSeparator } from './TimeSeparator';
import { useAutoScroll } from './useAutoScroll';
import { QueryBoundary } from '../states/QueryBoundary';

const SCROLL_ANCHORING = { startRenderingFromBottom: true };

export type MessageListHandle = { scrollToLatest: () => void };

type Props<Row> = {
  /** Its next page holds older messages. */
  query: InfiniteQueryResult<unknown>;
  /** Oldest first. */
  rows: Row[];
  /** Every mounted row renders again when this function changes. */
  renderRow: (row: Row) => ReactElement;
  emptyState: ReactNode;
  /** Precedes the first message of the conversation. */
  header?: ReactNode;
  /** The row at which the list opens. By default it opens at its end. */
  initialRowId?: string;
  /** While the list is at its end, rows farther than this from the end fade out to reveal the backdrop. */
  fadeDistance?: number;
  onFarFromEndChange?: (isFarFromEnd: boolean) => void;
  ref?: Ref<MessageListHandle>;
};

/** A virtualized conversation. Older pages and new messages never move the rows that are being read. */
export function MessageList<Row extends MessageListRow>({ emptyState, ...listProps }: Props<Row>) {
  if (listProps.rows.length > 0) return <VirtualizedMessages {...listProps} />;
  const hasFailed = listProps.query.error !== undefined && listProps.query.currentData === undefined;
  // Over a backdrop, the error state needs an opaque background and belongs below the face.
  const errorStateClass = clsx('mx-4 rounded-card bg-background', listProps.fadeDistance ? 'mt-auto' : 'my-auto');
  return (
    <ScrollView className="flex-1" contentContainerClassName="grow" keyboardShouldPersistTaps="handled">
      <View className={hasFailed ? errorStateClass : 'grow'}>
        <QueryBoundary query={listProps.query} skeleton={<MessageListSkeleton />}>
          {() => emptyState}
        </QueryBoundary>
      </View>
    </ScrollView>
  );
}

function VirtualizedMessages<Row extends MessageListRow>({
  query,
  rows,
  renderRow,
  header,
  initialRowId,
  fadeDistance,
  onFarFromEndChange,
  ref,
}: Omit<Props<Row>, 'emptyState'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const listRef = useRef<FlashListRef<MessageListItem<Row>>>(null);
  const items = useMemo(() => buildListItems(rows, query.hasNextPage), [rows, query.hasNextPage]);
  const initialIndex = initialRowId ? items.findIndex(({ id }) => id === initialRowId) : -1;
  const { isFarFromEnd, pinnedContentHeight, scrollToLatest, scrollToHistory, listHandlers } = useAutoScroll(
    listRef,
    initialIndex === -1,
  );
  const fadeBoundary = fadeDistance ? pinnedContentHeight - fadeDistance : -Infinity;
  const fadeContextValue = useMemo(
    () => ({ fadeBoundary, onShowHistory: scrollToHistory }),
    [fadeBoundary, scrollToHistory],
  );
  const canLoadOlderPage = query.hasNextPage && !query.isFetching && isOnline;

  useImperativeHandle(ref, () => ({ scrollToLatest }));

  useEffect(() => {
    onFarFromEndChange?.(isFarFromEnd);
    return () => onFarFromEndChange?.(false);
  }, [isFarFromEnd, onFarFromEndChange]);

  const renderItem = useCallback<ListRenderItem<MessageListItem<Row>>>(
    ({ item }) => {
      if (item.type === 'row') return renderRow(item.row);
      return item.type === 'header' ? <View>{header}</View> : <TimeSeparator timestamp={item.timestamp} />;
    },
    [header, renderRow],
  );

  function loadOlderPage(): void {
    if (canLoadOlderPage) query.fetchNextPage();
  }

  return (
    <View className="flex-1">
      <FadeContext value={fadeContextValue}>
        <FlashList
          ref={listRef}
          testID="message-list"
          data={items}
          renderItem={renderItem}
          CellRendererComponent={FadingCell}
          keyExtractor={(item) => item.id}
          getItemType={(item) => item.type}
          initialScrollIndex={initialIndex === -1 ? undefined : initialIndex}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          onStartReached={loadOlderPage}
          onStartReachedThreshold={0.5}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          ListHeaderComponent={
            // The height is constant, because a change would move the rows.
            <View className="h-11 items-center justify-center">
              {query.isFetchingNextPage && <Spinner />}
              {canLoadOlderPage && <Chip label={t('chat.loadOlder')} onPress={loadOlderPage} />}
            </View>
          }
          {...listHandlers}
        />
      </FadeContext>
      {isFarFromEnd && <JumpToLatestButton rows={rows} onPress={scrollToLatest} />}
    </View>
  );
}
