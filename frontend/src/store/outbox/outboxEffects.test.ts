import { NETWORK_ERROR } from '@/integrations/apiResult';
import type { OcMessageRequest } from '@/services/generated/schema';
import { createFakeIntegrations, setOnline } from '@test/createFakeIntegrations';
import { buildOcExchange } from '@test/factories/ocMessages';
import { buildOcSummary } from '@test/factories/ocs';
import { buildPartyMessage } from '@test/factories/party';
import { buildMe } from '@test/factories/users';
import { openTestStore } from '@test/openTestStore';

import { returnToComposer, submitDraft } from './composerCommands';
import { draftChanged, selectComposerDraft } from './composerDrafts';
import { selectOutbox, type MessageDestination } from './outbox';
import { syncBeforeSignOut } from '../account/unsyncedData';

const SEND_ROUTE = 'POST /oc/:id/messages';
const REFUSAL = { status: 422, code: 'ai_refused', message: 'Refused' } as const;

function answerMessage({ body }: { body?: unknown }) {
  const request = body as OcMessageRequest;
  return request.body === 'unsafe' ? { error: REFUSAL } : { data: buildOcExchange(request) };
}

async function openOutbox({ integrations = createFakeIntegrations(), isOnline = true } = {}) {
  integrations.httpClient.stubHandler(SEND_ROUTE, answerMessage);
  const { store, closeStore } = await openTestStore(integrations);
  await jest.advanceTimersByTimeAsync(0);
  setOnline(integrations, isOnline);
  const getRequests = () => integrations.httpClient.getRequests(SEND_ROUTE).map(({ body }) => body as OcMessageRequest);
  return {
    ...integrations,
    integrations,
    store,
    getRequests,
    getSentBodies: () => getRequests().map(({ body }) => body),
    getStatuses: () => selectOutbox(store.getState()).map(({ status }) => status),
    async queueMessage(text, destination: MessageDestination = { kind: 'oc', conversationId: 'oc-1' }) {
      store.dispatch(draftChanged({ conversationId: destination.conversationId, text }));
      store.dispatch(submitDraft(destination));
      await jest.advanceTimersByTimeAsync(0);
    },
    async restoreConnection() {
      setOnline(integrations, true);
      await jest.advanceTimersByTimeAsync(0);
    },
    async restartApp() {
      await jest.advanceTimersByTimeAsync(500);
      closeStore();
      const restartedOutbox = await openOutbox({ integrations });
      await jest.advanceTimersByTimeAsync(0);
      return restartedOutbox.store;
    },
  };
}

test('sends offline messages in order and once on reconnection', async () => {
  const outbox = await openOutbox({ isOnline: false });
  await outbox.queueMessage('first');
  await outbox.queueMessage('second');

  await outbox.restoreConnection();

  expect(outbox.getSentBodies()).toEqual(['first', 'second']);
  expect(outbox.getStatuses()).toEqual([]);
});

test('sends one message at a time per conversation', async () => {
  const outbox = await openOutbox();
  outbox.httpClient.stubHandler(SEND_ROUTE, () => new Promise(() => {}));

  await outbox.queueMessage('first to Mira');
  await outbox.queueMessage('second to Mira');
  await outbox.queueMessage('first to Juno', { kind: 'oc', conversationId: 'oc-2' });

  expect(outbox.getSentBodies()).toEqual(['first to Mira', 'first to Juno']);
});

test('sends a pending message after a restart', async () => {
  const outbox = await openOutbox({ isOnline: false });
  await outbox.queueMessage('Hello');

  await outbox.restartApp();

  expect(outbox.getSentBodies()).toEqual(['Hello']);
});

test('keeps a composer draft across a restart', async () => {
  const outbox = await openOutbox();
  outbox.store.dispatch(draftChanged({ conversationId: 'oc-1', text: 'Unfinished' }));

  const store = await outbox.restartApp();

  expect(selectComposerDraft(store.getState(), 'oc-1').text).toBe('Unfinished');
});

test('repeats the same request after a lost response', async () => {
  const outbox = await openOutbox();
  outbox.httpClient.stubHandler(SEND_ROUTE, () => ({ error: NETWORK_ERROR }));
  await outbox.queueMessage('Hello');
  outbox.httpClient.stubHandler(SEND_ROUTE, answerMessage);

  await outbox.restoreConnection();

  const [firstRequest] = outbox.getRequests();
  expect(outbox.getRequests()).toEqual([firstRequest, firstRequest]);
});

test.each([
  [503, 'model_unavailable'],
  [429, 'rate_limited'],
  [409, 'request_in_progress'],
] as const)('retries %i %s after a backoff', async (status, code) => {
  const outbox = await openOutbox();
  outbox.httpClient.stubError(SEND_ROUTE, status, code);
  await outbox.queueMessage('Hello');

  await jest.advanceTimersByTimeAsync(1500);

  expect(outbox.getRequests()).toHaveLength(2);
});

test('a failed message blocks the later ones', async () => {
  const outbox = await openOutbox();
  outbox.httpClient.stubError(SEND_ROUTE, 503, 'model_unavailable');
  await outbox.queueMessage('first');
  await outbox.queueMessage('second');

  await jest.advanceTimersByTimeAsync(30_000);

  expect(outbox.getStatuses()).toEqual(['failed', 'pending']);
});

test('retries for as long as an earlier request can lock the conversation', async () => {
  const outbox = await openOutbox();
  outbox.httpClient.stubError(SEND_ROUTE, 409, 'request_in_progress');
  await outbox.queueMessage('Hello');

  await jest.advanceTimersByTimeAsync(50_000);

  expect(outbox.getStatuses()).toEqual(['backoff']);
});

test('a queued message that is refused stays and blocks no other', async () => {
  const outbox = await openOutbox({ isOnline: false });
  await outbox.queueMessage('unsafe');
  await outbox.queueMessage('Hello');

  await outbox.restoreConnection();

  expect(outbox.getSentBodies()).toEqual(['unsafe', 'Hello']);
  expect(outbox.getStatuses()).toEqual(['refused']);
});

test('returning a message to the composer keeps the text that is there', async () => {
  const { store, queueMessage } = await openOutbox({ isOnline: false });
  await queueMessage('Queued');
  store.dispatch(draftChanged({ conversationId: 'oc-1', text: 'Typed' }));

  store.dispatch(returnToComposer(selectOutbox(store.getState())[0]!.clientRequestId));

  expect(selectComposerDraft(store.getState(), 'oc-1').text).toBe('Queued\nTyped');
});

test('resends a message after a 401 once the account signs in again', async () => {
  const outbox = await openOutbox();
  outbox.httpClient.stubError(SEND_ROUTE, 401, 'unauthenticated');
  await outbox.queueMessage('Hello');

  await outbox.restartApp();

  expect(outbox.getSentBodies()).toEqual(['Hello', 'Hello']);
});

test('another account has its own outbox', async () => {
  const outbox = await openOutbox({ isOnline: false });
  await outbox.queueMessage('Hello');
  await jest.advanceTimersByTimeAsync(500);

  const { store } = await openTestStore(outbox.integrations, buildMe({ id: 'other-user' }));

  expect(selectOutbox(store.getState())).toEqual([]);
});

test('sends a room message when the socket reconnects', async () => {
  const { realtimeClient, queueMessage } = await openOutbox();
  realtimeClient.stubAcknowledgement('message', () => ({ data: buildPartyMessage() }));
  realtimeClient.disconnect();
  await queueMessage('Hello', { kind: 'room', conversationId: 'room-1', persona: buildOcSummary() });

  realtimeClient.connect();

  expect(realtimeClient.getClientPayloads('message')).toMatchObject([
    { roomId: 'room-1', body: 'Hello', asOcId: 'oc-1' },
  ]);
});

test('sends a failed message before sign-out', async () => {
  const outbox = await openOutbox();
  outbox.httpClient.stubError(SEND_ROUTE, 503, 'model_unavailable');
  await outbox.queueMessage('Hello');
  await jest.advanceTimersByTimeAsync(30_000);
  outbox.httpClient.stubHandler(SEND_ROUTE, answerMessage);

  expect(await outbox.store.dispatch(syncBeforeSignOut())).toBe(0);
});

test('counts unsent messages and drafts before an offline sign-out', async () => {
  const { store, queueMessage } = await openOutbox({ isOnline: false });
  await queueMessage('Hello');
  store.dispatch(draftChanged({ conversationId: 'oc-2', text: 'Unfinished' }));

  expect(await store.dispatch(syncBeforeSignOut())).toBe(2);
});
