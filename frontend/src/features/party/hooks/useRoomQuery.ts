import type { QueryResult } from '@/components/states/QueryBoundary';
import { useAppSelector } from '@/hooks/useAppStore';
import type { PartyRoomResponse } from '@/services/generated/schema';
import { useGetRoomQuery } from '@/services/partyRooms';
import { selectJoinedRoom } from '@/store/party/partyRoomCache';

/** Until the room has loaded, the data is its entry in the Party List. */
export function useRoomQuery(roomId: string): QueryResult<PartyRoomResponse> {
  const roomQuery = useGetRoomQuery(roomId);
  const listedRoom = useAppSelector((state) => selectJoinedRoom(state, roomId));

  return { ...roomQuery, currentData: roomQuery.currentData ?? listedRoom };
}
