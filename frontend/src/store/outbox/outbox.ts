import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '@/integrations/apiResult';
import type { OcSummary } from '@/services/generated/schema';

const MAX_SERVER_ERROR_COUNT = 3;
// The backoff delays of this many attempts outlast the 50 s for which an earlier request can lock a conversation.
const MAX_CONFLICT_COUNT = 10;

export type MessageDestination = {
  kind: 'oc' | 'room';
  /** The id of the Oc or the PartyRoom. */
  conversationId: string;
  /** The OC as which the user speaks in a room. */
  persona?: OcSummary | null;
};

export type OutboxMessage = MessageDestination & {
  clientRequestId: string;
  body: string;
  replacesMessageId?: string;
  createdAt: string;
  /** A failed message awaits Retry and blocks the later ones of its conversation. A refused message blocks none. */
  status: 'pending' | 'sending' | 'backoff' | 'failed' | 'refused';
  /** Whether it had to wait for a connection, an earlier message or a retry. */
  isDeferred: boolean;
  attemptCount: number;
  serverErrorCount: number;
  error?: ApiError;
};

const initialState: OutboxMessage[] = [];

export function isRetryableError({ status, code }: ApiError): boolean {
  return code === 'network_error' || code === 'request_in_progress' || status === 429 || status >= 500;
}

function findMessage(messages: OutboxMessage[], clientRequestId: string): OutboxMessage | undefined {
  return messages.find((message) => message.clientRequestId === clientRequestId);
}

function findQueueHead(messages: OutboxMessage[], conversationId: string): OutboxMessage | undefined {
  return messages.find((message) => message.conversationId === conversationId && message.status !== 'refused');
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    messageQueued(messages, { payload }: PayloadAction<OutboxMessage>) {
      messages.push(payload);
    },
    messageDequeued: (messages, { payload: clientRequestId }: PayloadAction<string>) =>
      messages.filter((message) => message.clientRequestId !== clientRequestId),
    attemptStarted(messages, { payload: clientRequestId }: PayloadAction<string>) {
      const message = findMessage(messages, clientRequestId);
      if (!message) return;
      message.status = 'sending';
      message.attemptCount += 1;
    },
    attemptFailed(messages, { payload }: PayloadAction<{ clientRequestId: string; error: ApiError }>) {
      const { clientRequestId, error } = payload;
      const message = findMessage(messages, clientRequestId);
      if (!message) return;
      message.error = error;
      message.isDeferred = true;
      if (error.code !== 'network_error') message.serverErrorCount += 1;
      const maxErrorCount = error.code === 'request_in_progress' ? MAX_CONFLICT_COUNT : MAX_SERVER_ERROR_COUNT;
      const isExhausted = error.code !== 'network_error' && message.serverErrorCount >= maxErrorCount;
      if (!isRetryableError(error)) message.status = 'refused';
      else message.status = isExhausted ? 'failed' : 'backoff';
    },
    backoffElapsed(messages, { payload: clientRequestId }: PayloadAction<string>) {
      const message = findMessage(messages, clientRequestId);
      if (message?.status === 'backoff') message.status = 'pending';
    },
    /** Makes every message that has one of the given statuses pending. */
    messagesRequeued(messages, { payload: statuses }: PayloadAction<OutboxMessage['status'][]>) {
      for (const message of messages.filter(({ status }) => statuses.includes(status))) {
        message.status = 'pending';
        message.isDeferred = true;
      }
    },
    conversationRetried(messages, { payload: conversationId }: PayloadAction<string>) {
      const message = findQueueHead(messages, conversationId);
      if (message?.status !== 'failed') return;
      message.status = 'pending';
      message.attemptCount = 0;
      message.serverErrorCount = 0;
    },
    /** Also deletes the composer draft of the conversation. */
    conversationDiscarded: (messages, { payload: conversationId }: PayloadAction<string>) =>
      messages.filter((message) => message.conversationId !== conversationId),
  },
  selectors: {
    selectOutbox: (messages) => messages,
    selectOutboxMessage: findMessage,
    selectQueueHead: findQueueHead,
    selectSendableMessage: (messages) =>
      messages.find(
        (message) => message.status === 'pending' && message === findQueueHead(messages, message.conversationId),
      ),
  },
});

export const {
  attemptFailed,
  attemptStarted,
  backoffElapsed,
  conversationDiscarded,
  conversationRetried,
  messageDequeued,
  messageQueued,
  messagesRequeued,
} = outboxSlice.actions;
export const { selectOutbox, selectOutboxMessage, selectQueueHead, selectSendableMessage } = outboxSlice.selectors;
