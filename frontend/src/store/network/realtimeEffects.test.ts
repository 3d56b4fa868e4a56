import { createFakeIntegrations } from '@test/createFakeIntegrations';
import { buildMe } from '@test/factories/users';
import { openTestStore } from '@test/openTestStore';

async function openConnectedStore() {
  const integrations = createFakeIntegrations();
  return { ...integrations, ...(await openTestStore(integrations)) };
}

test('reconnects after a handshake that is refused during an outage', async () => {
  const { httpClient, realtimeClient } = await openConnectedStore();
  httpClient.stubError('GET /me', 503, 'service_unavailable');

  realtimeClient.refuseHandshake();
  await jest.advanceTimersByTimeAsync(3000);

  expect(realtimeClient.isConnected).toBe(true);
});

test('stays disconnected after a handshake that is refused for a suspension', async () => {
  const { httpClient, realtimeClient } = await openConnectedStore();
  httpClient.stubResponse('GET /me', buildMe({ suspendedAt: new Date().toISOString() }));

  realtimeClient.refuseHandshake();
  await jest.advanceTimersByTimeAsync(3000);

  expect(realtimeClient.isConnected).toBe(false);
});

test('closing the store cancels the retry of a refused handshake', async () => {
  const { realtimeClient, closeStore } = await openConnectedStore();
  realtimeClient.refuseHandshake();

  closeStore();
  await jest.advanceTimersByTimeAsync(3000);

  expect(realtimeClient.isConnected).toBe(false);
});
