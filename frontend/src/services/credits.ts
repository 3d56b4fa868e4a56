import { api } from './api';
import type { CreditAccountResponse, CreditEntryPage, CreditPurchaseResponse, Receipt } from './generated/schema';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

const creditsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getCreditAccount: build.query<CreditAccountResponse, void>({
      query: () => ({ path: '/credits' }),
      providesTags: ['Credits'],
    }),
    listCreditEntries: build.infiniteQuery<CreditEntryPage, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ path: '/credits/entries', params: { cursor: pageParam } }),
      providesTags: ['Credits'],
    }),
    redeemReceipt: build.mutation<CreditPurchaseResponse, Receipt>({
      query: (body) => ({ method: 'POST', path: '/credits/purchases', body }),
      invalidatesTags: (purchase) => (purchase ? ['Credits'] : []),
    }),
  }),
});

export const { useGetCreditAccountQuery, useListCreditEntriesInfiniteQuery, useRedeemReceiptMutation } = creditsApi;
