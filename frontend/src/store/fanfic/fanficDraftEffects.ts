import { onAppBackground, startInterval } from '@/utils/subscriptions';

import {
  draftEdited,
  draftsRestored,
  draftStorageSettled,
  isDraftSynced,
  selectDraftsById,
  type FanficDraft,
} from './fanficDrafts';
import { syncAllDrafts } from './fanficDraftThunks';
import type { AccountStorage } from '../account/accountStorage';
import { hasComeOnline } from '../network/connectivity';
import type { StoreEffect } from '../types';

const STORAGE_KEY_PREFIX = 'fanficDraft:';
// Synced drafts remain for offline editing. The limit keeps them within Android's 6 MB of storage.
const MAX_SYNCED_DRAFT_COUNT = 10;
const AUTOSAVE_DELAY_MS = 1500;
const RETRY_INTERVAL_MS = 20_000;

async function readDraft(storage: AccountStorage, key: string): Promise<FanficDraft | null> {
  const json = await storage.getItem(key);
  return json ? JSON.parse(json) : null;
}

/** Omits an unreadable entry, which would otherwise prevent every story from opening. */
async function readDrafts(storage: AccountStorage): Promise<FanficDraft[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(STORAGE_KEY_PREFIX));
  const results = await Promise.allSettled(keys.map((key) => readDraft(storage, key)));
  return results.flatMap((result) => (result.status === 'fulfilled' && result.value ? [result.value] : []));
}

/** Returns the drafts that remain. */
async function evictOldestSyncedDrafts(storage: AccountStorage, drafts: FanficDraft[]): Promise<FanficDraft[]> {
  const evictedDrafts = drafts
    .filter(isDraftSynced)
    .sort((left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt))
    .slice(MAX_SYNCED_DRAFT_COUNT);
  await Promise.all(evictedDrafts.map((draft) => storage.removeItem(STORAGE_KEY_PREFIX + draft.id)));
  return drafts.filter((draft) => !evictedDrafts.includes(draft));
}

async function writeDraft(storage: AccountStorage, fanficId: string, draft: FanficDraft | undefined): Promise<void> {
  if (!draft) return storage.removeItem(STORAGE_KEY_PREFIX + fanficId);
  const isUneditedNewStory = draft.version === 0 && draft.revision === 0;
  if (!isUneditedNewStory) await storage.setItem(STORAGE_KEY_PREFIX + fanficId, JSON.stringify(draft));
}

/** Mirrors each draft to its own storage key. */
export const persistFanficDrafts: StoreEffect = ({ dispatch, startListening, accountStorage }) => {
  startListening({
    predicate: (action, state, previousState) =>
      !draftsRestored.match(action) && selectDraftsById(state) !== selectDraftsById(previousState),
    effect: async (_action, listener) => {
      const previousDrafts = selectDraftsById(listener.getOriginalState());
      const drafts = selectDraftsById(listener.getState());
      const changedIds = Object.keys({ ...previousDrafts, ...drafts }).filter(
        (id) => drafts[id] !== previousDrafts[id],
      );
      const results = await Promise.allSettled(changedIds.map((id) => writeDraft(accountStorage, id, drafts[id])));
      dispatch(draftStorageSettled({ hasFailed: results.some((result) => result.status === 'rejected') }));
    },
  });
  void readDrafts(accountStorage)
    .then((drafts) => evictOldestSyncedDrafts(accountStorage, drafts))
    .then((drafts) => dispatch(draftsRestored(drafts)));
  return [];
};

/** Sends edited drafts to the server. */
export const autosaveFanficDrafts: StoreEffect = ({ dispatch, startListening }) => {
  const startSync = () => void dispatch(syncAllDrafts());

  startListening({
    actionCreator: draftEdited,
    effect: async (_action, listener) => {
      listener.cancelActiveListeners();
      await listener.delay(AUTOSAVE_DELAY_MS);
      startSync();
    },
  });
  startListening({ actionCreator: draftsRestored, effect: startSync });
  startListening({ predicate: hasComeOnline, effect: startSync });
  return [onAppBackground(startSync), startInterval(startSync, RETRY_INTERVAL_MS)];
};
