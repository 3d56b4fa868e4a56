import { buildPartyMessage } from '@test/factories/party';
import { buildUserSummary, CURRENT_USER_ID } from '@test/factories/users';

import { buildRoomRows, filterUnreadMessages } from './roomTimeline';

const JUNO = { name: 'Juno', image: null };

function buildRows(messages, firstUnreadMessageId?) {
  return buildRoomRows({ messages, outboxMessages: [], firstUnreadMessageId, currentUserId: CURRENT_USER_ID });
}

test('the divider precedes the first unread message', () => {
  const rows = buildRows([buildPartyMessage(1), buildPartyMessage(2)], 'message-2');

  expect(rows.map((row) => row.kind)).toEqual(['confirmed', 'divider', 'confirmed']);
});

test('consecutive messages of one member show the speaker once', () => {
  const rows = buildRows([buildPartyMessage(1), buildPartyMessage(2)]);

  expect(rows.map((row) => row.showsSpeaker)).toEqual([true, false]);
});

test('every message of a persona shows the speaker', () => {
  const rows = buildRows([buildPartyMessage(1, { persona: JUNO }), buildPartyMessage(2, { persona: JUNO })]);

  expect(rows.map((row) => row.showsSpeaker)).toEqual([true, true]);
});

test('an own message is never unread', () => {
  const ownMessage = buildPartyMessage(2, { author: buildUserSummary({ id: CURRENT_USER_ID }) });
  const readEvent = { previousLastReadAt: buildPartyMessage(1).createdAt, lastReadAt: ownMessage.createdAt };

  expect(filterUnreadMessages([ownMessage], readEvent, CURRENT_USER_ID)).toEqual([]);
});
