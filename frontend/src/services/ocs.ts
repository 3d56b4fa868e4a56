import type { UnknownAction } from '@reduxjs/toolkit';

import { api } from './api';
import type {
  OcCreateRequest,
  OcGalleryPage,
  OcPage,
  OcResponse,
  OcUnreadCountResponse,
  OcUpdateRequest,
} from './generated/schema';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

/** Covers the list of own OCs, with their last messages, and the total unread count. */
export const OC_LIST_TAG = { type: 'Oc', id: 'LIST' } as const;

// Posts, profile counts and generation jobs include data of an OC.
const OC_DEPENDENT_TAGS = [OC_LIST_TAG, 'Post', 'User', 'GenJob'] as const;

export const ocsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listOcs: build.infiniteQuery<OcPage, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ path: '/oc', params: { cursor: pageParam } }),
      providesTags: [OC_LIST_TAG],
    }),
    getOcUnreadCount: build.query<OcUnreadCountResponse, void>({
      query: () => ({ path: '/oc/unread-count' }),
      providesTags: [OC_LIST_TAG],
    }),
    getOc: build.query<OcResponse, string>({
      query: (ocId) => ({ path: `/oc/${ocId}` }),
      providesTags: ['Oc'],
    }),
    listOcGallery: build.infiniteQuery<OcGalleryPage, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: ocId, pageParam }) => ({ path: `/oc/${ocId}/gallery`, params: { cursor: pageParam } }),
      providesTags: ['OcGallery'],
    }),
    createOc: build.mutation<OcResponse, OcCreateRequest>({
      query: (body) => ({ method: 'POST', path: '/oc', body }),
      onQueryStarted: (_request, lifecycle) => cacheSavedOc(lifecycle),
      invalidatesTags: (oc) => (oc ? OC_DEPENDENT_TAGS : []),
    }),
    updateOc: build.mutation<OcResponse, { ocId: string; changes: OcUpdateRequest }>({
      query: ({ ocId, changes }) => ({ method: 'PATCH', path: `/oc/${ocId}`, body: changes }),
      onQueryStarted: (_request, lifecycle) => cacheSavedOc(lifecycle),
      // A changed greeting replaces the first message of an unstarted chat.
      invalidatesTags: (oc) => (oc ? [...OC_DEPENDENT_TAGS, 'OcGallery', 'OcMessage'] : []),
    }),
    deleteOc: build.mutation<void, string>({
      query: (ocId) => ({ method: 'DELETE', path: `/oc/${ocId}` }),
      invalidatesTags: (_result, error) => (error ? [] : [...OC_DEPENDENT_TAGS, 'Card', 'Notification']),
    }),
  }),
});

type SaveLifecycle = { dispatch: (action: UnknownAction) => unknown; queryFulfilled: Promise<{ data: OcResponse }> };

async function cacheSavedOc({ dispatch, queryFulfilled }: SaveLifecycle): Promise<void> {
  // The caller of the mutation reports a failure.
  const result = await queryFulfilled.catch(() => null);
  if (!result) return;
  dispatch(ocsApi.util.upsertQueryEntries([{ endpointName: 'getOc', arg: result.data.id, value: result.data }]));
}

export const {
  useCreateOcMutation,
  useDeleteOcMutation,
  useGetOcQuery,
  useGetOcUnreadCountQuery,
  useListOcGalleryInfiniteQuery,
  useListOcsInfiniteQuery,
  useUpdateOcMutation,
} = ocsApi;
