import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { ocsApi } from '@/services/ocs';

/** The fields of a form that differ from its default values. */
type FormDraft = Record<string, unknown>;

const initialState: Record<string, FormDraft> = {};

export const formDraftsSlice = createSlice({
  name: 'formDrafts',
  initialState,
  reducers: {
    formDraftChanged(drafts, { payload: { draftKey, draft } }: PayloadAction<{ draftKey: string; draft: FormDraft }>) {
      if (Object.keys(draft).length > 0) drafts[draftKey] = draft;
      else delete drafts[draftKey];
    },
    formDraftDeleted(drafts, { payload: draftKey }: PayloadAction<string>) {
      delete drafts[draftKey];
    },
  },
  extraReducers: (builder) => {
    // The OC Editor uses the id of the OC as its draftKey.
    builder.addMatcher(ocsApi.endpoints.deleteOc.matchFulfilled, (drafts, { meta }) => {
      delete drafts[meta.arg.originalArgs];
    });
  },
  selectors: {
    selectFormDraft: (drafts, draftKey: string) => drafts[draftKey],
    selectFormDraftCount: (drafts) => Object.keys(drafts).length,
  },
});

export const { formDraftChanged, formDraftDeleted } = formDraftsSlice.actions;
export const { selectFormDraft, selectFormDraftCount } = formDraftsSlice.selectors;
