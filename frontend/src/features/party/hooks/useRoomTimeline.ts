import { useEffect, useMemo, useState } from 'react';

import type { InfiniteQueryResult } from '@/components/PaginatedList';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useOutboxMessages } from '@/hooks/useOutboxMessages';
import type { PartyMessageResponse } from '@/services/generated/schema';
import { flattenPages } from '@/services/pagination';
import { selectComposerDraft } from '@/store/outbox/composerDrafts';

import { buildRoomRows, DIVIDER_ROW_ID, filterUnreadMessages, type RoomRow } from '../roomTimeline';
import { useReadTracking } from './useReadTracking';
import { useRoomMessagesQuery } from './useRoomMessagesQuery';

// The room opens at the divider for a backlog of this size, and at its end otherwise.
const MIN_BACKLOG_SIZE = 5;
const MAX_BACKLOG_SIZE = 100;

type RoomTimeline = { query: InfiniteQueryResult<PartyMessageResponse>; rows: RoomRow[]; initialRowId?: string };

export function useRoomTimeline(roomId: string): RoomTimeline {
  const currentUserId = useCurrentUser().id;
  const query = useRoomMessagesQuery(roomId);
  const { currentData, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const messages = useMemo(() => flattenPages(currentData).reverse(), [currentData]);
  const outboxMessages = useOutboxMessages(roomId, messages);
  const hasSupportCard = useAppSelector(
    (state) => selectComposerDraft(state, roomId).refusal?.code === 'self_harm_support',
  );
  const readEvents = useReadTracking(roomId);
  const [initialRowId, setInitialRowId] = useState<string>();

  // Returning to the room moves the divider only if more messages have arrived.
  const backlog = useMemo(
    () =>
      readEvents
        .map((readEvent) => filterUnreadMessages(messages, readEvent, currentUserId))
        .findLast((unreadMessages) => unreadMessages.length > 0) ?? [],
    [currentUserId, messages, readEvents],
  );
  const isBacklogLoaded = !hasNextPage || backlog[0] !== messages[0];
  const firstUnreadMessageId = isBacklogLoaded ? backlog[0]?.id : undefined;

  const opensAtDivider =
    readEvents.length === 1 && backlog.length >= MIN_BACKLOG_SIZE && backlog.length <= MAX_BACKLOG_SIZE;
  if (opensAtDivider && isBacklogLoaded && !isFetching && !initialRowId) setInitialRowId(DIVIDER_ROW_ID);

  useEffect(() => {
    if (opensAtDivider && !isBacklogLoaded && !isFetching && !isError) void fetchNextPage();
  }, [fetchNextPage, isBacklogLoaded, isError, isFetching, messages, opensAtDivider]);

  const rows = useMemo(
    () => buildRoomRows({ messages, outboxMessages, firstUnreadMessageId, currentUserId, hasSupportCard }),
    [currentUserId, firstUnreadMessageId, hasSupportCard, messages, outboxMessages],
  );

  return { query, rows, initialRowId };
}
