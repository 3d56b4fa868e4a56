import { useEffect, useEffectEvent } from 'react';

import { useIntegrations } from '@/hooks/useIntegrations';
import type { ServerEvents } from '@/services/generated/schema';

/** Calls `handler` for each `eventName` of `roomId` while the component is mounted. */
export function useRoomEvent<Name extends 'message' | 'typing' | 'room_departure'>(
  eventName: Name,
  roomId: string,
  handler: (payload: ServerEvents[Name]) => void,
): void {
  const { realtimeClient } = useIntegrations();
  const handleEvent = useEffectEvent((payload: ServerEvents[Name]) => {
    if (payload.roomId === roomId) handler(payload);
  });

  useEffect(() => realtimeClient.onEvent(eventName, handleEvent), [eventName, realtimeClient]);
}
