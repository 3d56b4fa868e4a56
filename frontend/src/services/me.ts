import { api } from './api';
import type { MeResponse, MeUpdateRequest } from './generated/schema';

export const meApi = api.injectEndpoints({
  endpoints: (build) => ({
    // A mutation, because the result is kept in the currentUser slice and not in the query cache.
    refreshMe: build.mutation<MeResponse, void>({ query: () => ({ path: '/me' }) }),
    updateMe: build.mutation<MeResponse, MeUpdateRequest>({
      query: (body) => ({ method: 'PATCH', path: '/me', body }),
      invalidatesTags: (user, _error, { displayName }) => (user && displayName ? ['User', 'Post'] : []),
    }),
  }),
});

export const { useRefreshMeMutation, useUpdateMeMutation } = meApi;
