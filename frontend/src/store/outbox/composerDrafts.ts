import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '@/integrations/apiResult';

import { conversationDiscarded, messageQueued } from './outbox';

type ComposerDraft = {
  text: string;
  /** Set while `text` is an edit of a sent message. `previousText` returns to the composer afterwards. */
  edit?: { messageId: string; previousText: string };
  /** The error with which the server refused a message. It shows until it is dismissed or a message is queued. */
  refusal?: ApiError;
};

type DraftsByConversationId = Record<string, ComposerDraft>;
type DraftAction<Payload> = PayloadAction<Payload & { conversationId: string }>;

const EMPTY_DRAFT: ComposerDraft = { text: '' };
const initialState: DraftsByConversationId = {};

function resetDraft(drafts: DraftsByConversationId, conversationId: string): void {
  const text = drafts[conversationId]?.edit?.previousText;
  if (text) drafts[conversationId] = { text };
  else delete drafts[conversationId];
}

export const composerDraftsSlice = createSlice({
  name: 'composerDrafts',
  initialState,
  reducers: {
    draftChanged(drafts, { payload: { conversationId, ...changes } }: DraftAction<Partial<ComposerDraft>>) {
      drafts[conversationId] = { ...EMPTY_DRAFT, ...drafts[conversationId], ...changes };
    },
    editStarted(drafts, { payload }: DraftAction<{ messageId: string; text: string }>) {
      const { conversationId, messageId, text } = payload;
      const draft = drafts[conversationId] ?? EMPTY_DRAFT;
      drafts[conversationId] = { text, edit: { messageId, previousText: draft.edit?.previousText ?? draft.text } };
    },
    editCancelled: (drafts, { payload: conversationId }: PayloadAction<string>) => resetDraft(drafts, conversationId),
  },
  extraReducers: (builder) => {
    builder.addCase(messageQueued, (drafts, { payload }) => resetDraft(drafts, payload.conversationId));
    builder.addCase(conversationDiscarded, (drafts, { payload: conversationId }) => {
      delete drafts[conversationId];
    });
  },
  selectors: {
    selectComposerDraft: (drafts, conversationId: string) => drafts[conversationId] ?? EMPTY_DRAFT,
    selectComposerDraftCount: (drafts) => Object.values(drafts).filter(({ text }) => text.trim()).length,
  },
});

export const { draftChanged, editCancelled, editStarted } = composerDraftsSlice.actions;
export const { selectComposerDraft, selectComposerDraftCount } = composerDraftsSlice.selectors;
