import { syncAllDrafts } from '../fanfic/fanficDraftThunks';
import { flushOutbox } from '../outbox/outboxEffects';
import type { AppThunk } from '../types';

/** Each entry tries once to send its local data, and resolves with the number of items that remain unsent. */
const SYNC_THUNK_CREATORS: (() => AppThunk<Promise<number>>)[] = [syncAllDrafts, flushOutbox];

/** Resolves with the number of items that signing out would lose. */
export function syncBeforeSignOut(): AppThunk<Promise<number>> {
  return async (dispatch) => {
    const unsentCounts = await Promise.all(SYNC_THUNK_CREATORS.map((createThunk) => dispatch(createThunk())));
    return unsentCounts.reduce((total, count) => total + count, 0);
  };
}
