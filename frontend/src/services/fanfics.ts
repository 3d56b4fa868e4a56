import { api } from './api';
import type {
  ContinuationRequest,
  ContinuationResponse,
  FanficPage,
  FanficPublication,
  FanficPublishRequest,
  FanficResponse,
  FanficSaveRequest,
  FanficSaveResponse,
} from './generated/schema';
import { CURSOR_PAGINATION, type Cursor } from './pagination';
import { TEXT_STREAM_TIMEOUT_MS } from './textStreams';

type WithFanficId<Request> = Request & { fanficId: string };

const FANFIC_LIST_TAG = { type: 'Fanfic', id: 'LIST' } as const;
const PUBLICATION_TAGS = ['Fanfic', 'Post', 'User'] as const;

export const fanficsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listFanfics: build.infiniteQuery<FanficPage, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ path: '/fanfic', params: { cursor: pageParam } }),
      providesTags: [FANFIC_LIST_TAG],
    }),
    // A mutation, because the result is kept in the fanficDrafts slice and not in the query cache.
    fetchFanfic: build.mutation<FanficResponse, string>({
      query: (fanficId) => ({ path: `/fanfic/${fanficId}` }),
    }),
    saveFanfic: build.mutation<FanficSaveResponse, WithFanficId<FanficSaveRequest>>({
      query: ({ fanficId, ...body }) => ({ method: 'PUT', path: `/fanfic/${fanficId}`, body }),
      invalidatesTags: (result) => (result ? [FANFIC_LIST_TAG] : []),
    }),
    deleteFanfic: build.mutation<void, string>({
      query: (fanficId) => ({ method: 'DELETE', path: `/fanfic/${fanficId}` }),
      invalidatesTags: PUBLICATION_TAGS,
    }),
    continueFanfic: build.mutation<ContinuationResponse, WithFanficId<ContinuationRequest>>({
      query: ({ fanficId, ...body }) => ({
        method: 'POST',
        path: `/fanfic/${fanficId}/continue`,
        body,
        timeoutMs: TEXT_STREAM_TIMEOUT_MS,
      }),
    }),
    publishFanfic: build.mutation<FanficPublication, WithFanficId<FanficPublishRequest>>({
      query: ({ fanficId, ...body }) => ({ method: 'PUT', path: `/fanfic/${fanficId}/publication`, body }),
      invalidatesTags: (publication) => (publication ? PUBLICATION_TAGS : []),
    }),
    unpublishFanfic: build.mutation<void, string>({
      query: (fanficId) => ({ method: 'DELETE', path: `/fanfic/${fanficId}/publication` }),
      invalidatesTags: (_result, error) => (error ? [] : PUBLICATION_TAGS),
    }),
  }),
});

export const { useContinueFanficMutation, useListFanficsInfiniteQuery, useUnpublishFanficMutation } = fanficsApi;
