import type { InfiniteData } from '@reduxjs/toolkit/query';

import type { JoinedPartyRoom, JoinedPartyRoomPage, PartyMessageResponse } from '@/services/generated/schema';
import { flattenPages, type Cursor } from '@/services/pagination';
import { JOINED_ROOMS_TAG, partyRoomsApi } from '@/services/partyRooms';

import { selectCurrentUser } from '../account/currentUser';
import type { AppThunk } from '../types';

type JoinedRooms = InfiniteData<JoinedPartyRoomPage, Cursor>;

const { getRunningQueryThunk, invalidateTags, updateQueryData } = partyRoomsApi.util;
const selectJoinedRooms = partyRoomsApi.endpoints.listJoinedRooms.select();

function findRoom(rooms: JoinedRooms | undefined, roomId: string): JoinedPartyRoom | undefined {
  return flattenPages(rooms).find((room) => room.id === roomId);
}

export function selectJoinedRoom(
  state: Parameters<typeof selectJoinedRooms>[0],
  roomId: string,
): JoinedPartyRoom | undefined {
  return findRoom(selectJoinedRooms(state).data, roomId);
}

/** Makes `message` the preview of its room, and moves that room to the top. */
function setLastMessage(rooms: JoinedRooms, message: PartyMessageResponse): void {
  const { roomId, author, persona, sequenceNumber, body, createdAt } = message;
  const room = findRoom(rooms, roomId);
  if (!room || (room.lastMessage && room.lastMessage.sequenceNumber >= sequenceNumber)) return;
  const speakerName = persona?.name ?? author.displayName;
  room.lastMessage = { userId: author.id, speakerName, sequenceNumber, body, createdAt };
  for (const page of rooms.pages) page.items = page.items.filter(({ id }) => id !== roomId);
  rooms.pages[0]?.items.unshift(room);
}

export function updateUnreadCount(roomId: string, computeCount: (previousCount: number) => number): AppThunk {
  return (dispatch) => {
    dispatch(
      updateQueryData('listJoinedRooms', undefined, (rooms) => {
        const room = findRoom(rooms, roomId);
        if (room) room.unreadCount = computeCount(room.unreadCount);
      }),
    );
    dispatch(
      updateQueryData('getRoomUnreadCounts', undefined, ({ countsByRoomId }) => {
        countsByRoomId[roomId] = computeCount(countsByRoomId[roomId] ?? 0);
      }),
    );
    // A response that is in flight may predate these patches, and would overwrite them.
    const runningQuery =
      dispatch(getRunningQueryThunk('listJoinedRooms', undefined)) ??
      dispatch(getRunningQueryThunk('getRoomUnreadCounts', undefined));
    if (runningQuery) dispatch(invalidateTags([JOINED_ROOMS_TAG]));
  };
}

/** Applies a published message to the Party List and the tab badge. */
export function recordRoomActivity(message: PartyMessageResponse): AppThunk {
  return (dispatch, getState) => {
    dispatch(updateQueryData('listJoinedRooms', undefined, (rooms) => setLastMessage(rooms, message)));
    if (message.author.id !== selectCurrentUser(getState())?.id) {
      dispatch(updateUnreadCount(message.roomId, (count) => count + 1));
    }
    const rooms = selectJoinedRooms(getState()).data;
    const isOnUnloadedPage = rooms && !findRoom(rooms, message.roomId);
    if (isOnUnloadedPage) dispatch(invalidateTags([JOINED_ROOMS_TAG]));
  };
}
