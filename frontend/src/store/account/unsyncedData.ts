import { syncAllDrafts } from '../fanfic/fanficDraftThunks';
import { selectFormDraftCount } from '../formDrafts';
import { flushOutbox } from '../outbox/outboxEffects';
import type { AppThunk } from '../types';

/** Tries once to send the stories and the outbox, and resolves with the number of items that signing out would lose. */
export function syncBeforeSignOut(): AppThunk<Promise<number>> {
  return async (dispatch, getState) => {
    const [storyCount, messageCount] = await Promise.all([dispatch(syncAllDrafts()), dispatch(flushOutbox())]);
    return storyCount + messageCount + selectFormDraftCount(getState());
  };
}
