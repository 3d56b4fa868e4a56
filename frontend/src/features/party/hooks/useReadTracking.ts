import { useEffect, useState } from 'react';

import { useIntegrations } from '@/hooks/useIntegrations';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import type { PartyReadEvent } from '@/services/generated/schema';
import { startInterval } from '@/utils/subscriptions';

// One read event per message would exceed the server's rate limit in a busy room.
export const READ_INTERVAL_MS = 1000;

/** Marks the room as read while it is on screen. Returns the acknowledgement of each join_room, oldest first. */
export function useReadTracking(roomId: string): PartyReadEvent[] {
  const { realtimeClient } = useIntegrations();
  const isScreenActive = useIsScreenActive();
  const [readEvents, setReadEvents] = useState<PartyReadEvent[]>([]);

  useEffect(() => {
    if (!isScreenActive) return;
    let hasUnreadMessages = false;

    async function joinRoom(): Promise<void> {
      const { data } = await realtimeClient.emitEvent('join_room', { roomId });
      if (data) setReadEvents((previousEvents) => [...previousEvents, data as PartyReadEvent]);
    }

    function markMessagesRead(): void {
      if (hasUnreadMessages) void realtimeClient.emitEvent('read', { roomId });
      hasUnreadMessages = false;
    }

    const subscriptions = [
      realtimeClient.onConnect(joinRoom),
      realtimeClient.onEvent('message', (message) => {
        if (message.roomId === roomId) hasUnreadMessages = true;
      }),
      startInterval(markMessagesRead, READ_INTERVAL_MS),
    ];
    void joinRoom();
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      markMessagesRead();
    };
  }, [isScreenActive, realtimeClient, roomId]);

  return readEvents;
}
