import { randomUUID } from 'expo-crypto';

import { draftChanged, editStarted, selectComposerDraft } from './composerDrafts';
import {
  conversationRetried,
  messageDequeued,
  messageQueued,
  selectOutboxMessage,
  selectQueueHead,
  type MessageDestination,
} from './outbox';
import { selectIsOnline } from '../network/connectivity';
import { personaSelected } from '../party/partyPersonas';
import type { AppThunk } from '../types';

/** Moves the composer draft of `destination` to the outbox. */
export function submitDraft(destination: MessageDestination): AppThunk {
  return (dispatch, getState) => {
    const { conversationId } = destination;
    const { text, edit } = selectComposerDraft(getState(), conversationId);
    const body = text.trim();
    if (!body) return;
    // A failed message would block this one.
    dispatch(conversationRetried(conversationId));
    dispatch(
      messageQueued({
        ...destination,
        clientRequestId: randomUUID(),
        body,
        replacesMessageId: edit?.messageId,
        createdAt: new Date().toISOString(),
        status: 'pending',
        isDeferred: !selectIsOnline(getState()) || selectQueueHead(getState(), conversationId) !== undefined,
        attemptCount: 0,
        serverErrorCount: 0,
      }),
    );
  };
}

/** Moves a message and its speaker from the outbox back to the composer, and keeps any text that is already there. */
export function returnToComposer(clientRequestId: string): AppThunk {
  return (dispatch, getState) => {
    const message = selectOutboxMessage(getState(), clientRequestId);
    if (!message || message.status === 'sending') return;
    const { kind, conversationId, body, persona = null, replacesMessageId, error } = message;
    if (replacesMessageId && error?.code !== 'message_not_latest') {
      dispatch(editStarted({ conversationId, messageId: replacesMessageId, text: body }));
    } else {
      const { text } = selectComposerDraft(getState(), conversationId);
      dispatch(draftChanged({ conversationId, text: text ? `${body}\n${text}` : body }));
    }
    if (kind === 'room') dispatch(personaSelected({ roomId: conversationId, oc: persona }));
    dispatch(messageDequeued(clientRequestId));
  };
}
