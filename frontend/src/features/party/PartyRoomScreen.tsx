import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ConversationLayout } from '@/components/chat/ConversationLayout';
import { MessageListSkeleton } from '@/components/chat/MessageListSkeleton';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ErrorState } from '@/components/states/ErrorState';
import { hasErrorCode } from '@/integrations/apiResult';
import type { RoomDepartureEvent } from '@/services/generated/schema';

import { DepartureState } from './components/DepartureState';
import { RoomConversation } from './components/RoomConversation';
import { RoomHeader } from './components/RoomHeader';
import { RoomTopic } from './components/RoomTopic';
import { useRoomEvent } from './hooks/useRoomEvent';
import { useRoomQuery } from './hooks/useRoomQuery';

export function PartyRoomScreen() {
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  const { currentData: room, error, isFetching, refetch } = useRoomQuery(roomId);
  const [departure, setDeparture] = useState<RoomDepartureEvent>();
  useRoomEvent('room_departure', roomId, setDeparture);

  if (departure || hasErrorCode(error, 'not_found')) {
    return (
      <Screen>
        <ScreenHeader />
        <DepartureState departure={departure} />
      </Screen>
    );
  }
  if (!room) {
    return (
      <Screen>
        <ScreenHeader />
        <ConversationLayout>
          {error ? <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} /> : <MessageListSkeleton />}
        </ConversationLayout>
      </Screen>
    );
  }
  return (
    <Screen>
      <RoomHeader room={room} />
      {room.topic ? <RoomTopic topic={room.topic} /> : null}
      <RoomConversation room={room} />
    </Screen>
  );
}
