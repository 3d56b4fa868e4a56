import { useEffect, useEffectEvent } from 'react';

import { useAppDispatch } from '@/hooks/useAppStore';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import type { OcMessageResponse } from '@/services/generated/schema';
import { markOcMessagesRead } from '@/store/oc-chat/ocChatRequests';

/** Marks `messages`, which are oldest first, as read while the user can see them. */
export function useMarkMessagesRead(ocId: string, messages: OcMessageResponse[]): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isScreenActive = useIsScreenActive();
  const unreadMessages = messages.filter(({ readAt }) => !readAt);
  const newestUnreadId = unreadMessages.at(-1)?.id;
  const markRead = useEffectEvent(() => void dispatch(markOcMessagesRead(ocId, unreadMessages)));

  useEffect(() => {
    if (newestUnreadId && isOnline && isScreenActive) markRead();
  }, [newestUnreadId, isOnline, isScreenActive]);
}
