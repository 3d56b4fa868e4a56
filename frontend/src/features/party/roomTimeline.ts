import { differenceInMinutes, isAfter } from 'date-fns';

import type { MessageListRow } from '@/components/chat/messageListItems';
import type { PartyMessageResponse, PartyReadEvent } from '@/services/generated/schema';
import type { OutboxMessage } from '@/store/outbox/outbox';

const MAX_GROUP_GAP_MINUTES = 5;

export const DIVIDER_ROW_ID = 'new-messages';

export type RoomRow = MessageListRow &
  (
    | { kind: 'divider' | 'support' }
    | { kind: 'confirmed'; message: PartyMessageResponse; showsSpeaker: boolean }
    | { kind: 'outbox'; message: OutboxMessage }
  );

/** Both lists of messages are oldest first. */
type Timeline = {
  messages: PartyMessageResponse[];
  outboxMessages: OutboxMessage[];
  firstUnreadMessageId: string | undefined;
  currentUserId: string;
  hasSupportCard: boolean;
};

/** Returns the messages of other members that were unread until `readEvent`. */
export function filterUnreadMessages(
  messages: PartyMessageResponse[],
  { previousLastReadAt, lastReadAt }: PartyReadEvent,
  currentUserId: string,
): PartyMessageResponse[] {
  return messages.filter(
    ({ author, createdAt }) =>
      author.id !== currentUserId && isAfter(createdAt, previousLastReadAt) && !isAfter(createdAt, lastReadAt),
  );
}

/** A persona's messages are never grouped, so that each one shows its owner's handle. */
function continuesGroup(message: PartyMessageResponse, previousMessage: PartyMessageResponse | undefined): boolean {
  return (
    previousMessage?.author.id === message.author.id &&
    !previousMessage.persona &&
    !message.persona &&
    differenceInMinutes(message.createdAt, previousMessage.createdAt) < MAX_GROUP_GAP_MINUTES
  );
}

/** A message keeps its row when the server confirms it. `clientRequestId` is unique only per user. */
function buildRowId(userId: string, clientRequestId: string): string {
  return `${userId}:${clientRequestId}`;
}

export function buildRoomRows(timeline: Timeline): RoomRow[] {
  const { messages, outboxMessages, firstUnreadMessageId, currentUserId, hasSupportCard } = timeline;
  const rows: RoomRow[] = [];
  messages.forEach((message, index) => {
    const isFirstUnread = message.id === firstUnreadMessageId;
    if (isFirstUnread) rows.push({ kind: 'divider', id: DIVIDER_ROW_ID });
    rows.push({
      kind: 'confirmed',
      id: buildRowId(message.author.id, message.clientRequestId),
      createdAt: message.createdAt,
      message,
      showsSpeaker: isFirstUnread || !continuesGroup(message, messages[index - 1]),
    });
  });
  for (const message of outboxMessages) {
    const id = buildRowId(currentUserId, message.clientRequestId);
    rows.push({ kind: 'outbox', id, createdAt: message.createdAt, message });
  }
  if (hasSupportCard) rows.push({ kind: 'support', id: 'support' });
  return rows;
}
