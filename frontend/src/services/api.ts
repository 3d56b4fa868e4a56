import { createAction } from '@reduxjs/toolkit';
import { createApi, type CombinedState, type EndpointDefinitions } from '@reduxjs/toolkit/query/react';

import { baseQuery } from './baseQuery';

const TAG_TYPES = [
  'Block',
  'Card',
  'Comment',
  'Credits',
  'Fanfic',
  'GenJob',
  'Idol',
  'Notification',
  'Oc',
  'OcGallery',
  'OcMessage',
  'Post',
  'Report',
  'Room',
  'RoomMessage',
  'User',
] as const;

export type ApiCache = CombinedState<EndpointDefinitions, (typeof TAG_TYPES)[number], 'api'>;

export const apiCacheRestored = createAction<ApiCache>('api/cacheRestored');

/** Each domain adds its endpoints with injectEndpoints. */
export const api = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  // Cached data stays available offline, shows at once and is revalidated on mount.
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  // By default an invalidation waits for every pending request, including an upload or a streamed reply.
  invalidationBehavior: 'immediately',
  extractRehydrationInfo: (action) => (apiCacheRestored.match(action) ? action.payload : undefined),
  endpoints: () => ({}),
});

/** The action that triggers refetchOnReconnect. */
export const refetchMountedQueries = api.internalActions.onOnline;
