import { api } from './api';
import type { PartyMessagePage } from './generated/schema';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

export const partyMessagesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listRoomMessages: build.infiniteQuery<PartyMessagePage, string, Cursor>({
      infiniteQueryOptions: { ...CURSOR_PAGINATION, refetchCachedPages: false },
      query: ({ queryArg: roomId, pageParam }) => ({
        path: `/rooms/${roomId}/messages`,
        params: { cursor: pageParam },
      }),
      providesTags: (_pages, _error, roomId) => [{ type: 'RoomMessage', id: roomId }],
    }),
    // A mutation, because the result is merged into listRoomMessages.
    listRoomMessagesAfter: build.mutation<PartyMessagePage, { roomId: string; messageId: string }>({
      query: ({ roomId, messageId }) => ({ path: `/rooms/${roomId}/messages/after/${messageId}` }),
    }),
  }),
});

export const { useListRoomMessagesInfiniteQuery } = partyMessagesApi;
