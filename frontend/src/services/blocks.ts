import { api } from './api';
import { CONTENT_VISIBILITY_TAGS } from './contentVisibility';
import type { BlockedUserPage } from './generated/schema';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

const blocksApi = api.injectEndpoints({
  endpoints: (build) => ({
    listBlockedUsers: build.infiniteQuery<BlockedUserPage, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ path: '/blocks', params: { cursor: pageParam } }),
      providesTags: ['Block'],
    }),
    setUserBlock: build.mutation<void, { userId: string; isBlocked: boolean }>({
      query: ({ userId, isBlocked }) => ({
        method: isBlocked ? 'POST' : 'DELETE',
        path: `/users/${encodeURIComponent(userId)}/block`,
      }),
      invalidatesTags: (_result, error) => (error ? [] : ['Block', ...CONTENT_VISIBILITY_TAGS]),
    }),
  }),
});

export const { useListBlockedUsersInfiniteQuery, useSetUserBlockMutation } = blocksApi;
