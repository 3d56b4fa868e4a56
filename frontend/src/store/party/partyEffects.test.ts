import { flattenPages } from '@/services/pagination';
import { partyMessagesApi } from '@/services/partyMessages';
import { partyRoomsApi } from '@/services/partyRooms';
import { createFakeIntegrations } from '@test/createFakeIntegrations';
import { buildPage } from '@test/factories/pages';
import { buildJoinedRoom, buildPartyMessage } from '@test/factories/party';
import { openTestStore } from '@test/openTestStore';

import { fetchMissedMessages } from './partyMessageCache';

const { listRoomMessages } = partyMessagesApi.endpoints;
const { listJoinedRooms, getRoomUnreadCounts } = partyRoomsApi.endpoints;

let store, httpClient, realtimeClient;

beforeEach(async () => {
  const integrations = createFakeIntegrations();
  ({ httpClient, realtimeClient } = integrations);
  ({ store } = await openTestStore(integrations));
});

const flushRequests = () => jest.advanceTimersByTimeAsync(0);
const getCachedData = (endpoint, argument?) => endpoint.select(argument)(store.getState()).data;
const getSequenceNumbers = () =>
  flattenPages(getCachedData(listRoomMessages, 'room-1')).map((message) => message.sequenceNumber);

function stubHistory(...sequenceNumbers) {
  const messages = sequenceNumbers.map((sequenceNumber) => buildPartyMessage(sequenceNumber));
  httpClient.stubResponse('GET /rooms/room-1/messages', buildPage(messages));
}

function loadHistory(...sequenceNumbers) {
  stubHistory(...sequenceNumbers);
  return store.dispatch(listRoomMessages.initiate('room-1'));
}

function loadJoinedRooms(...roomIds) {
  httpClient.stubResponse('GET /rooms', buildPage(roomIds.map((id) => buildJoinedRoom({ id }))));
  return store.dispatch(listJoinedRooms.initiate());
}

function publishMessages(...sequenceNumbers) {
  sequenceNumbers.forEach((sequenceNumber) =>
    realtimeClient.publishEvent('message', buildPartyMessage(sequenceNumber)),
  );
}

test('messages are ordered by sequence number, not by arrival', async () => {
  await loadHistory(1);

  publishMessages(3, 2);

  expect(getSequenceNumbers()).toEqual([3, 2, 1]);
});

test('a message that arrives while the history loads is kept', async () => {
  const historyRequest = loadHistory(1);

  publishMessages(2);
  await historyRequest;
  await flushRequests();

  expect(getSequenceNumbers()).toEqual([2, 1]);
});

test('a hidden message is removed', async () => {
  await loadHistory(2, 1);

  realtimeClient.publishEvent('message_hidden', { roomId: 'room-1', messageId: 'message-2' });

  expect(getSequenceNumbers()).toEqual([1]);
});

test('100 missed messages are added once and in order, although the last one is also published', async () => {
  await loadHistory(1);
  const messages = Array.from({ length: 101 }, (_, index) => buildPartyMessage(index + 1));
  httpClient.stubHandler('GET /rooms/room-1/messages/after/:id', ({ path }) => {
    const laterMessages = messages.slice(messages.findIndex(({ id }) => path.endsWith(id)) + 1);
    const items = laterMessages.slice(0, 30);
    return { data: buildPage(items, laterMessages.length > 30 ? items.at(-1).id : null) };
  });

  const missedMessagesRequest = store.dispatch(fetchMissedMessages('room-1'));
  publishMessages(101);
  await missedMessagesRequest;

  expect(getSequenceNumbers()).toEqual(messages.map((message) => message.sequenceNumber).reverse());
});

test('a missed message is fetched although a later one was published', async () => {
  await loadHistory(2, 1);
  publishMessages(4);
  const laterMessages = [buildPartyMessage(3), buildPartyMessage(4)];
  httpClient.stubResponse('GET /rooms/room-1/messages/after/message-2', buildPage(laterMessages));

  await store.dispatch(fetchMissedMessages('room-1'));

  expect(getSequenceNumbers()).toEqual([4, 3, 2, 1]);
});

test('the history reloads when the missed messages cannot be fetched', async () => {
  await loadHistory(1);
  httpClient.stubError('GET /rooms/room-1/messages/after/:id', 404, 'not_found');
  stubHistory(3, 2);

  await store.dispatch(fetchMissedMessages('room-1'));
  await flushRequests();

  expect(getSequenceNumbers()).toEqual([3, 2]);
});

test('a connection during a refetch adds no older messages to the newest page', async () => {
  const historyQuery = loadHistory(1);
  await historyQuery;
  const missedMessages = [buildPartyMessage(2), buildPartyMessage(3)];
  httpClient.stubResponse('GET /rooms/room-1/messages/after/:id', buildPage(missedMessages));
  stubHistory(3);
  void historyQuery.refetch();

  await store.dispatch(fetchMissedMessages('room-1'));
  await flushRequests();

  expect(getSequenceNumbers()).toEqual([3]);
});

test('a message moves its room to the top of the list', async () => {
  await loadJoinedRooms('room-2', 'room-1');

  publishMessages(1);

  expect(flattenPages(getCachedData(listJoinedRooms)).map((room) => room.id)).toEqual(['room-1', 'room-2']);
});

test('a message in a room on an unloaded page reloads the list', async () => {
  await loadJoinedRooms('room-2');

  publishMessages(1);
  await flushRequests();

  expect(httpClient.getRequests('GET /rooms')).toHaveLength(2);
});

test('messages raise the counts of the tab badge without a request', async () => {
  httpClient.stubResponse('GET /rooms/unread-counts', { countsByRoomId: { 'room-2': 3 } });
  await store.dispatch(getRoomUnreadCounts.initiate());
  await flushRequests();

  publishMessages(1, 2);
  await flushRequests();

  expect(getCachedData(getRoomUnreadCounts)).toEqual({ countsByRoomId: { 'room-1': 2, 'room-2': 3 } });
});
