import { addDays } from 'date-fns';

import { changeAppState } from '@test/appState';
import { createFakeIntegrations } from '@test/createFakeIntegrations';
import { buildAccessToken, buildMe } from '@test/factories/users';
import { openTestStore } from '@test/openTestStore';

import { selectIsSignedIn } from './session';

async function foregroundAfterDays(dayCount) {
  jest.setSystemTime(addDays(new Date(), dayCount));
  changeAppState('active');
  await jest.advanceTimersByTimeAsync(0);
}

test('reports the device time zone at start and on each foreground', async () => {
  const integrations = createFakeIntegrations();
  await openTestStore(integrations);

  await foregroundAfterDays(0);

  expect(integrations.httpClient.getRequests('PATCH /me').map(({ body }) => body)).toEqual([
    { timeZone: 'Asia/Tokyo' },
    { timeZone: 'Asia/Tokyo' },
  ]);
});

test('stores a renewed token before the current one expires', async () => {
  const integrations = createFakeIntegrations();
  const accessToken = buildAccessToken(undefined, addDays(new Date(), 40));
  integrations.httpClient.stubResponse('POST /auth/renew', { accessToken });
  await openTestStore(integrations);

  await foregroundAfterDays(10);

  expect(await integrations.tokenStorage.readToken()).toBe(accessToken);
});

test('signs out when the token has expired', async () => {
  const { store } = await openTestStore(createFakeIntegrations());

  await foregroundAfterDays(31);

  expect(selectIsSignedIn(store.getState())).toBe(false);
});

test('disconnects the socket when a response reports a suspension', async () => {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubError('PATCH /me', 403, 'account_suspended');
  integrations.httpClient.stubResponse('GET /me', buildMe({ suspendedAt: new Date().toISOString() }));

  await openTestStore(integrations);
  await jest.advanceTimersByTimeAsync(0);

  expect(integrations.realtimeClient.isConnected).toBe(false);
});
