import { createAction } from '@reduxjs/toolkit';
import { createApi, type CombinedState, type EndpointDefinitions } from '@reduxjs/toolkit/query/react';

import { baseQuery } from './baseQuery';

export type ApiCache = CombinedState<EndpointDefinitions, never, 'api'>;

export const apiCacheRestored = createAction<ApiCache>('api/cacheRestored');

/** Each domain adds its tag types with enhanceEndpoints and its endpoints with injectEndpoints. */
export const api = createApi({
  baseQuery,
  // Cached data stays available offline, shows at once and is revalidated on mount.
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  extractRehydrationInfo: (action) => (apiCacheRestored.match(action) ? action.payload : undefined),
  endpoints: () => ({}),
});

/** The action that triggers refetchOnReconnect. */
export const refetchMountedQueries = api.internalActions.onOnline;
