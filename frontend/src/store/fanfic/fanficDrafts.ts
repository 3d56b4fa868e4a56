import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';

import { fanficsApi } from '@/services/fanfics';
import type { FanficResponse } from '@/services/generated/schema';

/** The device's copy of a story. `version` is the last one received from the server, or 0 before the first save. */
export type FanficDraft = FanficResponse & {
  /** Changes only when a newer version from the server replaces the copy. */
  draftId: string;
  /** Increases with each edit. */
  revision: number;
  syncedRevision: number;
  /** The epoch time of the last successful save, in milliseconds. */
  syncedAtMs: number;
  hasSyncFailed: boolean;
  /** The story that holds another device's conflicting text, until the user dismisses the notice. */
  conflictCopyId: string | null;
};

type DraftChanges = Partial<
  Pick<FanficDraft, 'title' | 'tags' | 'bodyJson' | 'pendingContinuation' | 'wordCount' | 'characterCount' | 'excerpt'>
>;

type FanficDraftsState = { isRestored: boolean; hasStorageFailed: boolean; draftsById: Record<string, FanficDraft> };

const initialState: FanficDraftsState = { isRestored: false, hasStorageFailed: false, draftsById: {} };

export function isDraftSynced(draft: FanficDraft): boolean {
  return draft.revision === draft.syncedRevision;
}

function createDraft(fanfic: FanficResponse): FanficDraft {
  return {
    ...fanfic,
    draftId: randomUUID(),
    revision: 0,
    syncedRevision: 0,
    syncedAtMs: 0,
    hasSyncFailed: false,
    conflictCopyId: null,
  };
}

const { saveFanfic, publishFanfic, unpublishFanfic } = fanficsApi.endpoints;

export const fanficDraftsSlice = createSlice({
  name: 'fanficDrafts',
  initialState,
  reducers: {
    draftsRestored(state, { payload }: PayloadAction<FanficDraft[]>) {
      for (const draft of payload) state.draftsById[draft.id] ??= draft;
      state.isRestored = true;
    },
    fanficOpened: {
      prepare: (fanfic: FanficResponse) => ({ payload: createDraft(fanfic) }),
      reducer({ draftsById }, { payload }: PayloadAction<FanficDraft>) {
        const draft = draftsById[payload.id];
        // Unsent edits are never replaced; the server resolves the conflict when they are saved.
        if (draft && !isDraftSynced(draft)) return;
        if (!draft || payload.version > draft.version) {
          draftsById[payload.id] = payload;
        } else if (payload.version === draft.version) {
          draft.characterCount = payload.characterCount;
          draft.tags = payload.tags;
          draft.publication = payload.publication;
        }
      },
    },
    draftEdited: {
      prepare: (id: string, changes: DraftChanges) => ({
        payload: { id, ...changes, updatedAt: new Date().toISOString() },
      }),
      reducer({ draftsById }, { payload }: PayloadAction<DraftChanges & Pick<FanficDraft, 'id' | 'updatedAt'>>) {
        const draft = draftsById[payload.id];
        if (!draft) return;
        Object.assign(draft, payload);
        draft.revision += 1;
        draft.isConflictCopy = false;
        if (draft.publication) draft.publication.hasUnpublishedChanges = true;
      },
    },
    draftRemoved({ draftsById }, { payload: fanficId }: PayloadAction<string>) {
      delete draftsById[fanficId];
      for (const draft of Object.values(draftsById)) {
        if (draft.conflictCopyId === fanficId) draft.conflictCopyId = null;
      }
    },
    conflictDismissed({ draftsById }, { payload: fanficId }: PayloadAction<string>) {
      const draft = draftsById[fanficId];
      if (draft) draft.conflictCopyId = null;
    },
    draftStorageSettled(state, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      state.hasStorageFailed = payload.hasFailed;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(saveFanfic.matchFulfilled, ({ draftsById }, { meta, payload }) => {
      const { fanficId, draftId, draftRevision } = meta.arg.originalArgs;
      const draft = draftsById[fanficId];
      if (draft?.draftId !== draftId) return;
      draft.conflictCopyId = payload.conflictCopyId ?? draft.conflictCopyId;
      // Responses to overlapping saves can arrive out of order.
      if (draftRevision < draft.syncedRevision) return;
      draft.version = payload.version;
      draft.syncedRevision = draftRevision;
      draft.syncedAtMs = meta.fulfilledTimeStamp;
      draft.hasSyncFailed = false;
      if (isDraftSynced(draft)) draft.publication = payload.publication;
    });
    builder.addMatcher(saveFanfic.matchRejected, ({ draftsById }, { meta }) => {
      const draft = draftsById[meta.arg.originalArgs.fanficId];
      if (draft) draft.hasSyncFailed = true;
    });
    builder.addMatcher(publishFanfic.matchFulfilled, ({ draftsById }, { meta, payload }) => {
      const draft = draftsById[meta.arg.originalArgs.fanficId];
      if (draft) draft.publication = payload;
    });
    builder.addMatcher(unpublishFanfic.matchFulfilled, ({ draftsById }, { meta }) => {
      const draft = draftsById[meta.arg.originalArgs];
      if (draft) draft.publication = null;
    });
  },
  selectors: {
    selectAreDraftsRestored: (state) => state.isRestored,
    selectHasDraftStorageFailed: (state) => state.hasStorageFailed,
    selectDraftsById: (state) => state.draftsById,
    selectDraft: (state, fanficId: string) => state.draftsById[fanficId],
  },
});

export const { conflictDismissed, draftEdited, draftRemoved, draftsRestored, draftStorageSettled, fanficOpened } =
  fanficDraftsSlice.actions;
export const { selectAreDraftsRestored, selectDraft, selectDraftsById, selectHasDraftStorageFailed } =
  fanficDraftsSlice.selectors;
