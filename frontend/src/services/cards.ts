import type { UnknownAction } from '@reduxjs/toolkit';

import { api } from './api';
import type { CardCreateRequest, CardPage, CardResponse, CardUpdateRequest } from './generated/schema';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

const CARD_LIST_TAG = { type: 'Card', id: 'LIST' } as const;

// Posts and profile counts include published cards.
const CARD_DEPENDENT_TAGS = [CARD_LIST_TAG, 'Post', 'User'] as const;

const cardsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listCards: build.infiniteQuery<CardPage, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ path: '/cards', params: { cursor: pageParam } }),
      providesTags: [CARD_LIST_TAG],
    }),
    getCard: build.query<CardResponse, string>({
      query: (cardId) => ({ path: `/cards/${cardId}` }),
      providesTags: ['Card'],
    }),
    createCard: build.mutation<CardResponse, CardCreateRequest>({
      query: (body) => ({ method: 'POST', path: '/cards', body }),
      onQueryStarted: cacheSavedCard,
      invalidatesTags: [CARD_LIST_TAG],
    }),
    updateCard: build.mutation<CardResponse, CardUpdateRequest & { cardId: string }>({
      query: ({ cardId, ...body }) => ({ method: 'PUT', path: `/cards/${cardId}`, body }),
      onQueryStarted: cacheSavedCard,
      invalidatesTags: (card) => (card?.publishedPostId ? CARD_DEPENDENT_TAGS : [CARD_LIST_TAG]),
    }),
    setCardPublished: build.mutation<CardResponse, { cardId: string; isPublished: boolean }>({
      query: ({ cardId, isPublished }) => ({
        method: 'POST',
        path: `/cards/${cardId}/${isPublished ? 'publish' : 'unpublish'}`,
      }),
      onQueryStarted: cacheSavedCard,
      invalidatesTags: (card) => (card ? CARD_DEPENDENT_TAGS : []),
    }),
    deleteCard: build.mutation<void, string>({
      query: (cardId) => ({ method: 'DELETE', path: `/cards/${cardId}` }),
      invalidatesTags: (_result, error) => (error ? [] : CARD_DEPENDENT_TAGS),
    }),
  }),
});

/** The action that stores `card` as the result of getCard. */
export function cacheCard(card: CardResponse): UnknownAction {
  return cardsApi.util.upsertQueryEntries([{ endpointName: 'getCard', arg: card.id, value: card }]);
}

type CardLifecycle = { dispatch: (action: UnknownAction) => unknown; queryFulfilled: Promise<{ data: CardResponse }> };

async function cacheSavedCard(_request: unknown, { dispatch, queryFulfilled }: CardLifecycle): Promise<void> {
  // The caller of the mutation reports a failure.
  const card = (await queryFulfilled.catch(() => null))?.data;
  if (card) dispatch(cacheCard(card));
}

export const {
  useCreateCardMutation,
  useDeleteCardMutation,
  useGetCardQuery,
  useListCardsInfiniteQuery,
  useSetCardPublishedMutation,
  useUpdateCardMutation,
} = cardsApi;
