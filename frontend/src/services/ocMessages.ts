import { api } from './api';
import type {
  OcExchangeResponse,
  OcMessagePage,
  OcMessageRequest,
  OcMessageResponse,
  OcRegenerationRequest,
  OcRegenerationResponse,
  OcVersionSelectionRequest,
} from './generated/schema';
import { CURSOR_PAGINATION, type Cursor } from './pagination';
import { TEXT_STREAM_TIMEOUT_MS } from './textStreams';

type MessagePath = { ocId: string; messageId: string };

/** The thunks in store/oc-chat/ocChatRequests.ts apply the results of these mutations to listOcMessages. */
export const ocMessagesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listOcMessages: build.infiniteQuery<OcMessagePage, string, Cursor>({
      infiniteQueryOptions: { ...CURSOR_PAGINATION, refetchCachedPages: false },
      query: ({ queryArg: ocId, pageParam }) => ({ path: `/oc/${ocId}/messages`, params: { cursor: pageParam } }),
      providesTags: ['OcMessage'],
    }),
    getNewestOcMessages: build.mutation<OcMessagePage, string>({
      query: (ocId) => ({ path: `/oc/${ocId}/messages` }),
    }),
    sendOcMessage: build.mutation<OcExchangeResponse, OcMessageRequest & { ocId: string }>({
      query: ({ ocId, ...body }) => ({
        method: 'POST',
        path: `/oc/${ocId}/messages`,
        body,
        timeoutMs: TEXT_STREAM_TIMEOUT_MS,
      }),
    }),
    regenerateOcReply: build.mutation<OcRegenerationResponse, OcRegenerationRequest & MessagePath>({
      query: ({ ocId, messageId, ...body }) => ({
        method: 'POST',
        path: `/oc/${ocId}/messages/${messageId}/regenerate`,
        body,
        timeoutMs: TEXT_STREAM_TIMEOUT_MS,
      }),
    }),
    selectOcReplyVersion: build.mutation<OcMessageResponse, OcVersionSelectionRequest & MessagePath>({
      query: ({ ocId, messageId, ...body }) => ({
        method: 'PUT',
        path: `/oc/${ocId}/messages/${messageId}/selected-version`,
        body,
      }),
    }),
    deleteOcMessage: build.mutation<void, MessagePath>({
      query: ({ ocId, messageId }) => ({ method: 'DELETE', path: `/oc/${ocId}/messages/${messageId}` }),
    }),
    clearOcChat: build.mutation<OcMessagePage, string>({
      query: (ocId) => ({ method: 'DELETE', path: `/oc/${ocId}/messages` }),
      invalidatesTags: (page) => (page ? ['GenJob', 'Notification'] : []),
    }),
    markOcMessagesRead: build.mutation<void, string>({
      query: (ocId) => ({ method: 'POST', path: `/oc/${ocId}/messages/read` }),
    }),
  }),
});

export const { useListOcMessagesInfiniteQuery } = ocMessagesApi;
