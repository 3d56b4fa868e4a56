import { createFakeIntegrations } from '@test/createFakeIntegrations';
import { openTestStore } from '@test/openTestStore';

import { selectIsOnline } from './connectivity';

async function openStoreWithUnreachableServer() {
  const integrations = createFakeIntegrations();
  integrations.httpClient.isReachable = false;
  const { store } = await openTestStore(integrations);
  await jest.advanceTimersByTimeAsync(0);
  return { ...integrations, store };
}

test('a request without a response marks the app offline', async () => {
  const { store } = await openStoreWithUnreachableServer();

  expect(selectIsOnline(store.getState())).toBe(false);
});

test('a successful health poll marks the app online', async () => {
  const { store, httpClient } = await openStoreWithUnreachableServer();
  httpClient.stubResponse('GET /health', { status: 'ok' });

  httpClient.isReachable = true;
  await jest.advanceTimersByTimeAsync(4000);

  expect(selectIsOnline(store.getState())).toBe(true);
});
