import { api } from './api';
import type { MeResponse } from './generated/schema';

const accountDeletionApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestAccountDeletion: build.mutation<MeResponse, void>({
      query: () => ({ method: 'POST', path: '/me/deletion' }),
    }),
    cancelAccountDeletion: build.mutation<MeResponse, void>({
      query: () => ({ method: 'DELETE', path: '/me/deletion' }),
    }),
  }),
});

export const { useRequestAccountDeletionMutation, useCancelAccountDeletionMutation } = accountDeletionApi;
