import type { MessageListRow } from '@/components/chat/messageListItems';
import type { GenJobResponse, OcMessageResponse } from '@/services/generated/schema';
import { listExchangeIds } from '@/store/oc-chat/ocMessageCache';
import type { OcRegeneration } from '@/store/oc-chat/ocRegenerations';
import type { OutboxMessage } from '@/store/outbox/outbox';

export type ChatRow = MessageListRow &
  (
    | { type: 'userMessage'; message: OcMessageResponse; isEditable: boolean; isUnanswered: boolean }
    | { type: 'reply'; message?: OcMessageResponse; activeRequestId: string | null; canRegenerate: boolean }
    | { type: 'outboxMessage'; message: OutboxMessage }
    | { type: 'genJob'; job: GenJobResponse }
    | { type: 'support' }
    | { type: 'starters' }
  );

type TimedRow = ChatRow & { createdAt: string };

type TimelineSources = {
  /** Oldest first. */
  messages: OcMessageResponse[];
  outboxMessages: OutboxMessage[];
  genJobs: GenJobResponse[];
  regeneration: OcRegeneration | undefined;
  /** Whether the conversation has an undismissed self_harm_support refusal. */
  hasSupportCard: boolean;
};

// A message keeps its row id when the server confirms it.
function buildRowId(
  sender: OcMessageResponse['sender'],
  message: { id?: string; clientRequestId: string | null },
): string {
  return `${sender}:${message.clientRequestId ?? message.id}`;
}

function buildStreamingRow(userMessage: OcMessageResponse | OutboxMessage, activeRequestId: string): ChatRow {
  return { type: 'reply', id: buildRowId('oc', userMessage), activeRequestId, canRegenerate: false };
}

function buildOutboxRow(message: OutboxMessage): TimedRow {
  return { type: 'outboxMessage', id: buildRowId('user', message), createdAt: message.createdAt, message };
}

function buildGenJobRow(job: GenJobResponse): TimedRow {
  return { type: 'genJob', id: job.id, createdAt: job.createdAt, job };
}

function buildConfirmedRows({ messages, regeneration }: TimelineSources, queuedMessages: OutboxMessage[]): TimedRow[] {
  const replacedIds = queuedMessages.flatMap(({ replacesMessageId }) =>
    replacesMessageId ? listExchangeIds(messages, replacesMessageId) : [],
  );
  const isIdle = queuedMessages.length === 0 && !regeneration;
  const lastUserMessage = messages.findLast(({ sender }) => sender === 'user');

  function buildRow(message: OcMessageResponse): TimedRow {
    const row = { id: buildRowId(message.sender, message), createdAt: message.createdAt, message };
    const isLatest = isIdle && message === messages.at(-1);
    if (message.sender === 'user') {
      return { ...row, type: 'userMessage', isEditable: isIdle && message === lastUserMessage, isUnanswered: isLatest };
    }
    const activeRequestId = regeneration?.messageId === message.id ? regeneration.clientRequestId : null;
    return { ...row, type: 'reply', activeRequestId, canRegenerate: isLatest };
  }

  return messages.filter(({ id }) => !replacedIds.includes(id)).map(buildRow);
}

/** Merges `sources` into rows, oldest first. Messages that await delivery come last, whatever their createdAt. */
export function buildChatTimeline(sources: TimelineSources): ChatRow[] {
  const { messages, outboxMessages, genJobs, regeneration, hasSupportCard } = sources;
  const refusedMessages = outboxMessages.filter(({ status }) => status === 'refused');
  const queuedMessages = outboxMessages.filter(({ status }) => status !== 'refused');
  const latestMessage = messages.at(-1);

  const rows: ChatRow[] = [
    ...buildConfirmedRows(sources, queuedMessages),
    ...refusedMessages.map(buildOutboxRow),
    ...genJobs.map(buildGenJobRow),
  ].sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt));

  if (regeneration && latestMessage?.sender === 'user') {
    rows.push(buildStreamingRow(latestMessage, regeneration.clientRequestId));
  }
  for (const message of queuedMessages) {
    rows.push(buildOutboxRow(message));
    if (message.status === 'sending') rows.push(buildStreamingRow(message, message.clientRequestId));
  }
  if (hasSupportCard) rows.push({ type: 'support', id: 'support' });
  const hasOnlyGreeting = rows.length === 1 && latestMessage?.sender === 'oc';
  if (hasOnlyGreeting) rows.push({ type: 'starters', id: 'starters' });
  return rows;
}
