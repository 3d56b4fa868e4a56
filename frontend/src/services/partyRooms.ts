import { api } from './api';
import type {
  JoinedPartyRoomPage,
  PartyInvitePreview,
  PartyInviteResponse,
  PartyMembersResponse,
  PartyRoomCreateRequest,
  PartyRoomPage,
  PartyRoomResponse,
  PartyRoomUpdateRequest,
  PartyUnreadCountsResponse,
} from './generated/schema';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

export const JOINED_ROOMS_TAG = { type: 'Room', id: 'joined' } as const;
const PUBLIC_ROOMS_TAG = { type: 'Room', id: 'public' } as const;

/** The tags that an edit of `roomId`, or a change of its members, makes stale. */
export function buildRoomTags(roomId: string) {
  return [{ type: 'Room', id: roomId }, JOINED_ROOMS_TAG] as const;
}

/** The tags that the current user's joining or leaving of `roomId` makes stale. */
export function buildMembershipTags(roomId: string) {
  return [...buildRoomTags(roomId), PUBLIC_ROOMS_TAG];
}

export const partyRoomsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listJoinedRooms: build.infiniteQuery<JoinedPartyRoomPage, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ path: '/rooms', params: { cursor: pageParam } }),
      providesTags: [JOINED_ROOMS_TAG],
    }),
    listPublicRooms: build.infiniteQuery<PartyRoomPage, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ path: '/rooms/public', params: { cursor: pageParam } }),
      providesTags: [PUBLIC_ROOMS_TAG],
    }),
    getRoomUnreadCounts: build.query<PartyUnreadCountsResponse, void>({
      query: () => ({ path: '/rooms/unread-counts' }),
      providesTags: [JOINED_ROOMS_TAG],
    }),
    getRoom: build.query<PartyRoomResponse, string>({
      query: (roomId) => ({ path: `/rooms/${roomId}` }),
      providesTags: (_room, _error, roomId) => [{ type: 'Room', id: roomId }],
    }),
    listRoomMembers: build.query<PartyMembersResponse, string>({
      query: (roomId) => ({ path: `/rooms/${roomId}/members` }),
      providesTags: (_members, _error, roomId) => [{ type: 'Room', id: roomId }],
    }),
    createRoom: build.mutation<PartyRoomResponse, PartyRoomCreateRequest>({
      query: (body) => ({ method: 'POST', path: '/rooms', body }),
      invalidatesTags: [JOINED_ROOMS_TAG],
    }),
    updateRoom: build.mutation<PartyRoomResponse, { roomId: string; changes: PartyRoomUpdateRequest }>({
      query: ({ roomId, changes }) => ({ method: 'PATCH', path: `/rooms/${roomId}`, body: changes }),
      invalidatesTags: (room) => (room ? buildRoomTags(room.id) : []),
    }),
    deleteRoom: build.mutation<void, string>({
      query: (roomId) => ({ method: 'DELETE', path: `/rooms/${roomId}` }),
      invalidatesTags: (_result, _error, roomId) => buildMembershipTags(roomId),
    }),
    joinRoom: build.mutation<PartyRoomResponse, string>({
      query: (roomId) => ({ method: 'POST', path: `/rooms/${roomId}/join` }),
      invalidatesTags: (_room, _error, roomId) => buildMembershipTags(roomId),
    }),
    leaveRoom: build.mutation<void, string>({
      query: (roomId) => ({ method: 'POST', path: `/rooms/${roomId}/leave` }),
      invalidatesTags: (_result, _error, roomId) => buildMembershipTags(roomId),
    }),
    removeRoomMember: build.mutation<void, { roomId: string; userId: string }>({
      query: ({ roomId, userId }) => ({ method: 'DELETE', path: `/rooms/${roomId}/members/${userId}` }),
      invalidatesTags: (_result, _error, { roomId }) => buildRoomTags(roomId),
    }),
    getRoomInvite: build.query<PartyInviteResponse, string>({
      query: (roomId) => ({ path: `/rooms/${roomId}/invite` }),
      providesTags: (_invite, _error, roomId) => [{ type: 'Room', id: roomId }],
    }),
    resetRoomInvite: build.mutation<PartyInviteResponse, string>({
      query: (roomId) => ({ method: 'POST', path: `/rooms/${roomId}/invite/reset` }),
      invalidatesTags: (_invite, _error, roomId) => [{ type: 'Room', id: roomId }],
    }),
    previewInvite: build.query<PartyInvitePreview, string>({
      query: (code) => ({ path: `/invites/${encodeURIComponent(code)}` }),
      // The host can reset a code, so a cached preview must not outlive its screen.
      keepUnusedDataFor: 0,
    }),
    acceptInvite: build.mutation<PartyRoomResponse, string>({
      query: (code) => ({ method: 'POST', path: `/invites/${encodeURIComponent(code)}/accept` }),
      invalidatesTags: (room) => (room ? buildMembershipTags(room.id) : []),
    }),
  }),
});

export const {
  useAcceptInviteMutation,
  useCreateRoomMutation,
  useDeleteRoomMutation,
  useGetRoomInviteQuery,
  useGetRoomQuery,
  useJoinRoomMutation,
  useLeaveRoomMutation,
  useListJoinedRoomsInfiniteQuery,
  useListPublicRoomsInfiniteQuery,
  useListRoomMembersQuery,
  useLazyPreviewInviteQuery,
  usePreviewInviteQuery,
  useRemoveRoomMemberMutation,
  useResetRoomInviteMutation,
  useUpdateRoomMutation,
} = partyRoomsApi;

/** The number of unread messages in all of the user's rooms. */
export function usePartyUnreadCount(): number {
  const { data } = partyRoomsApi.useGetRoomUnreadCountsQuery();
  return Object.values(data?.countsByRoomId ?? {}).reduce((total, count) => total + count, 0);
}
