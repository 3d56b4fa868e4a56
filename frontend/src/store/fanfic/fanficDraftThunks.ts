import { hasErrorCode } from '@/integrations/apiResult';
import { fanficsApi } from '@/services/fanfics';
import type { FanficPublication } from '@/services/generated/schema';

import { draftRemoved, fanficOpened, isDraftSynced, selectDraft, selectDraftsById } from './fanficDrafts';
import { selectIsOnline } from '../network/connectivity';
import type { AppThunk } from '../types';

const { fetchFanfic, saveFanfic, publishFanfic, deleteFanfic } = fanficsApi.endpoints;

/** Brings the draft up to date with the server, unless it has unsent edits. */
export function refreshDraft(fanficId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectDraft(getState(), fanficId)?.version === 0) return;
    try {
      dispatch(fanficOpened(await dispatch(fetchFanfic.initiate(fanficId, { track: false })).unwrap()));
    } catch (error) {
      const draft = selectDraft(getState(), fanficId);
      if (hasErrorCode(error, 'not_found') && draft && isDraftSynced(draft)) dispatch(draftRemoved(fanficId));
      throw error;
    }
  };
}

/** Resolves with the server's version once the server has the current content of the draft. */
export function syncDraft(fanficId: string): AppThunk<Promise<number>> {
  return async (dispatch, getState) => {
    const draft = selectDraft(getState(), fanficId);
    if (!draft) throw new Error(`fanficId ${fanficId} has no draft`);
    if (isDraftSynced(draft) && draft.version > 0) return draft.version;

    const request = dispatch(
      saveFanfic.initiate(
        {
          fanficId,
          title: draft.title,
          bodyJson: draft.bodyJson,
          tags: draft.tags.map((tag) => tag.id),
          pendingContinuation: draft.pendingContinuation,
          baseVersion: draft.version,
          draftId: draft.draftId,
          draftRevision: draft.revision,
        },
        { track: false },
      ),
    );
    return (await request.unwrap()).version;
  };
}

/** Resolves with the number of drafts that could not be saved. */
export function syncAllDrafts(): AppThunk<Promise<number>> {
  return async (dispatch, getState) => {
    const unsyncedDrafts = Object.values(selectDraftsById(getState())).filter((draft) => !isDraftSynced(draft));
    const results = await Promise.allSettled(unsyncedDrafts.map((draft) => dispatch(syncDraft(draft.id))));
    return results.filter((result) => result.status === 'rejected').length;
  };
}

export function publishDraft(fanficId: string): AppThunk<Promise<FanficPublication>> {
  return async (dispatch) => {
    const version = await dispatch(syncDraft(fanficId));
    const { data, error } = await dispatch(publishFanfic.initiate({ fanficId, version }, { track: false }));
    if (data) return data;
    // The user must see the other device's version before it can be published.
    if (hasErrorCode(error, 'version_conflict')) await dispatch(refreshDraft(fanficId));
    throw error;
  };
}

export function deleteFanficAndDraft(fanficId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isOnlyOnDevice = selectDraft(getState(), fanficId)?.version === 0 && !selectIsOnline(getState());
    if (!isOnlyOnDevice) {
      // Saving first leaves no autosave that would create the story again.
      await dispatch(syncAllDrafts());
      const { error } = await dispatch(deleteFanfic.initiate(fanficId, { track: false }));
      if (error && !hasErrorCode(error, 'not_found')) throw error;
    }
    dispatch(draftRemoved(fanficId));
  };
}
