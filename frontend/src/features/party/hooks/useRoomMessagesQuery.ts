import { useEffect } from 'react';

import { useAppDispatch } from '@/hooks/useAppStore';
import { useIntegrations } from '@/hooks/useIntegrations';
import { useListRoomMessagesInfiniteQuery } from '@/services/partyMessages';
import { fetchMissedMessages } from '@/store/party/partyMessageCache';

/** After a reconnection it appends the missed messages; a refetch would discard the pages that the user is reading. */
export function useRoomMessagesQuery(roomId: string) {
  const dispatch = useAppDispatch();
  const { realtimeClient } = useIntegrations();

  useEffect(
    () => realtimeClient.onConnect(() => void dispatch(fetchMissedMessages(roomId))),
    [dispatch, realtimeClient, roomId],
  );

  return useListRoomMessagesInfiniteQuery(roomId, { refetchOnReconnect: false });
}
