import { useEffect } from 'react';

import { useAppDispatch } from '@/hooks/useAppStore';
import { useIntegrations } from '@/hooks/useIntegrations';
import { ocMessagesApi, useListOcMessagesInfiniteQuery } from '@/services/ocMessages';
import { fetchNewestOcMessages } from '@/store/oc-chat/ocChatRequests';
import { onAppForeground } from '@/utils/subscriptions';

/** Merges new messages into the cache, because a refetch would discard the older pages that the user is reading. */
export function useOcMessagesQuery(ocId: string) {
  const dispatch = useAppDispatch();
  const { realtimeClient } = useIntegrations();
  const { isError } = ocMessagesApi.endpoints.listOcMessages.useInfiniteQueryState(ocId);

  useEffect(() => {
    const fetchNewest = () => void dispatch(fetchNewestOcMessages(ocId));
    const subscriptions = [
      onAppForeground(fetchNewest),
      realtimeClient.onConnect(fetchNewest),
      realtimeClient.onEvent('proactive_message', (event) => {
        if (event.ocId === ocId) fetchNewest();
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [dispatch, ocId, realtimeClient]);

  return useListOcMessagesInfiniteQuery(ocId, { refetchOnReconnect: isError });
}
