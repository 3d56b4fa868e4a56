import { addListener } from '@reduxjs/toolkit';

import { isApiError, NETWORK_ERROR, type ApiError } from '@/integrations/apiResult';
import type { PartyMessageResponse } from '@/services/generated/schema';
import { ocsApi } from '@/services/ocs';

import { returnToComposer } from './composerCommands';
import { draftChanged, selectComposerDraft, selectComposerDraftCount } from './composerDrafts';
import {
  attemptFailed,
  attemptStarted,
  backoffElapsed,
  conversationDiscarded,
  isRetryableError,
  messageDequeued,
  messagesRequeued,
  selectOutbox,
  selectOutboxMessage,
  selectSendableMessage,
  type OutboxMessage,
} from './outbox';
import { selectIsSignedIn } from '../account/session';
import { hasComeOnline, selectIsOnline } from '../network/connectivity';
import { sendOcMessage } from '../oc-chat/ocChatRequests';
import { addRoomMessages } from '../party/partyMessageCache';
import type { RootState } from '../rootReducer';
import type { AppDispatch, AppThunk, StoreEffect } from '../types';

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 8000;

/** A sender caches the confirmed message, or rejects with an ApiError. */
const SENDERS: Record<OutboxMessage['kind'], (message: OutboxMessage) => AppThunk<Promise<void>>> = {
  oc: ({ conversationId, clientRequestId, body, replacesMessageId }) =>
    sendOcMessage(conversationId, { clientRequestId, body, replacesMessageId }),
  room: sendRoomMessage,
};

function sendRoomMessage(message: OutboxMessage): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { integrations }) => {
    const { conversationId: roomId, clientRequestId, body, persona } = message;
    const request = { roomId, clientRequestId, body, asOcId: persona?.id };
    const { data, error } = await integrations.realtimeClient.emitEvent('message', request);
    if (error) throw error;
    dispatch(addRoomMessages(roomId, [data as PartyMessageResponse]));
  };
}

function selectNextMessage(state: RootState): OutboxMessage | undefined {
  return selectIsOnline(state) && selectIsSignedIn(state) ? selectSendableMessage(state) : undefined;
}

function selectIsOutboxIdle(state: RootState): boolean {
  return !selectNextMessage(state) && selectOutbox(state).every(({ status }) => status !== 'sending');
}

function recordFailure({ clientRequestId, conversationId, isDeferred }: OutboxMessage, error: ApiError): AppThunk {
  return (dispatch, getState) => {
    // After a 401 the message stays as it is, and the account's next store resends it.
    if (!selectIsSignedIn(getState())) return;
    dispatch(attemptFailed({ clientRequestId, error }));
    if (isRetryableError(error)) return;
    const returnsToComposer = !isDeferred && !selectComposerDraft(getState(), conversationId).text;
    if (returnsToComposer) dispatch(returnToComposer(clientRequestId));
    // The support card stays at the end of the conversation, where later queued messages cannot displace it.
    if (returnsToComposer || error.code === 'self_harm_support') {
      dispatch(draftChanged({ conversationId, refusal: error }));
    }
  };
}

function sendNextMessage(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const message = selectNextMessage(getState());
    if (!message) return;
    dispatch(attemptStarted(message.clientRequestId));
    try {
      await dispatch(SENDERS[message.kind](message));
      dispatch(messageDequeued(message.clientRequestId));
    } catch (error) {
      dispatch(recordFailure(message, isApiError(error) ? error : NETWORK_ERROR));
    }
  };
}

/** Sends one message at a time per conversation. The server deduplicates a resend by its clientRequestId. */
export const deliverOutbox: StoreEffect = ({ dispatch, getState, startListening, integrations }) => {
  const skipBackoff = () => void dispatch(messagesRequeued(['backoff']));

  startListening({
    predicate: (_action, state) => selectNextMessage(state) !== undefined,
    effect: () => dispatch(sendNextMessage()),
  });
  startListening({
    actionCreator: attemptFailed,
    effect: async ({ payload: { clientRequestId } }, listener) => {
      const message = selectOutboxMessage(getState(), clientRequestId);
      if (message?.status !== 'backoff') return;
      await listener.delay(Math.min(INITIAL_BACKOFF_MS * 2 ** (message.attemptCount - 1), MAX_BACKOFF_MS));
      dispatch(backoffElapsed(clientRequestId));
    },
  });
  startListening({ predicate: hasComeOnline, effect: skipBackoff });
  startListening({
    matcher: ocsApi.endpoints.deleteOc.matchFulfilled,
    effect: ({ meta }) => void dispatch(conversationDiscarded(meta.arg.originalArgs)),
  });
  // The requests and timers of restored messages ended with the previous store.
  dispatch(messagesRequeued(['sending', 'backoff']));
  return [integrations.realtimeClient.onConnect(skipBackoff)];
};

/** Attempts every queued message, and resolves with the number of unsent messages and composer drafts. */
export function flushOutbox(): AppThunk<Promise<number>> {
  return async (dispatch, getState) => {
    await new Promise<void>((resolve) => {
      dispatch(
        addListener.withTypes<RootState, AppDispatch>()({
          predicate: (_action, state) => selectIsOutboxIdle(state),
          effect: (_action, listener) => {
            listener.unsubscribe();
            resolve();
          },
        }),
      );
      dispatch(messagesRequeued(['backoff', 'failed']));
    });
    return selectOutbox(getState()).length + selectComposerDraftCount(getState());
  };
}
