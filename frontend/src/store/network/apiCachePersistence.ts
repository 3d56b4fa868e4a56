import { QueryStatus } from '@reduxjs/toolkit/query';

import { apiCacheRestored, type ApiCache } from '@/services/api';

import type { AccountStorage } from '../account/accountStorage';
import type { AppThunk, StoreEffect } from '../types';

const STORAGE_KEY = 'apiCache';
const PERSIST_DELAY_MS = 500;
// Android cannot read a value of more than 2 MB, and a UTF-16 code unit takes up to 3 bytes in UTF-8.
const MAX_SERIALIZED_LENGTH = 600_000;

function isInfiniteData(data: unknown): data is { pages: unknown[]; pageParams: unknown[] } {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function keepFirstPage(data: unknown): unknown {
  return isInfiniteData(data) ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;
}

/** Serializes the first pages of the most recently fetched queries that fit in MAX_SERIALIZED_LENGTH. */
function serializeApiCache(cache: ApiCache): string {
  const entries = Object.entries(cache.queries).sort(
    ([, left], [, right]) => (right?.fulfilledTimeStamp ?? 0) - (left?.fulfilledTimeStamp ?? 0),
  );
  const queries: Record<string, unknown> = {};
  let remainingLength = MAX_SERIALIZED_LENGTH;
  for (const [cacheKey, entry] of entries) {
    if (entry?.data === undefined) continue;
    const query = { ...entry, status: QueryStatus.fulfilled, error: undefined, data: keepFirstPage(entry.data) };
    const queryLength = JSON.stringify(query).length;
    if (queryLength > remainingLength) continue;
    queries[cacheKey] = query;
    remainingLength -= queryLength;
  }
  const tagEntries = Object.entries(cache.provided.keys).filter(([cacheKey]) => cacheKey in queries);
  return JSON.stringify({ queries, mutations: {}, provided: { keys: Object.fromEntries(tagEntries) } });
}

export function restoreApiCache(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { accountStorage }) => {
    const serializedCache = await accountStorage.getItem(STORAGE_KEY);
    if (serializedCache) dispatch(apiCacheRestored(JSON.parse(serializedCache)));
  };
}

export function deletePersistedApiCache(accountStorage: AccountStorage): Promise<void> {
  return accountStorage.removeItem(STORAGE_KEY);
}

export const persistApiCache: StoreEffect = ({ startListening, accountStorage }) => {
  startListening({
    predicate: (_action, state, previousState) => state.api.queries !== previousState.api.queries,
    effect: async (_action, listener) => {
      // Unsubscribing during the delay limits the writes to one per PERSIST_DELAY_MS.
      listener.unsubscribe();
      await listener.delay(PERSIST_DELAY_MS);
      listener.subscribe();
      const state = listener.getState();
      if (state.session.accessToken) await accountStorage.setItem(STORAGE_KEY, serializeApiCache(state.api));
    },
  });
  return [];
};
