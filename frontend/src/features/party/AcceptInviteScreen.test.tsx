import { screen, waitFor } from '@testing-library/react-native';

import { createFakeIntegrations } from '@test/createFakeIntegrations';
import { buildRoom } from '@test/factories/party';
import { buildUserSummary } from '@test/factories/users';
import { advanceTime, renderScreen } from '@test/renderScreen';

import { AcceptInviteScreen } from './AcceptInviteScreen';

const RESPONSE_DELAY_MS = 5_000;
const params = { code: 'ABCD2345' };

function renderValidInvite() {
  const integrations = createFakeIntegrations();
  const preview = { room: buildRoom(), host: buildUserSummary(), isMember: false };
  integrations.httpClient.stubResponse('GET /invites/ABCD2345', preview);
  return renderScreen(AcceptInviteScreen, { integrations, params });
}

test('opens the room after joining it', async () => {
  const { httpClient, user, getPathname } = await renderValidInvite();
  httpClient.stubResponse('POST /invites/ABCD2345/accept', buildRoom());

  await user.press(screen.getByRole('button', { name: 'Join room' }));

  await waitFor(() => expect(getPathname()).toBe('/rooms/room-1'));
});

test('opens no room if the user closes the invite during the request', async () => {
  const { httpClient, user, getPathname } = await renderValidInvite();
  httpClient.stubHandler(
    'POST /invites/ABCD2345/accept',
    () => new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS, { data: buildRoom() })),
  );
  await user.press(screen.getByRole('button', { name: 'Join room' }));

  await user.press(screen.getByRole('button', { name: 'Close' }));
  await advanceTime(RESPONSE_DELAY_MS);

  expect(getPathname()).toBe('/');
});

test('reports a full room', async () => {
  const { httpClient, user } = await renderValidInvite();
  httpClient.stubError('POST /invites/ABCD2345/accept', 409, 'room_full');

  await user.press(screen.getByRole('button', { name: 'Join room' }));

  expect(await screen.findByText('Room is full')).toBeOnTheScreen();
});

test.each([
  [422, 'invalid_invite_code', /ask the host for a new one/],
  [422, 'validation_failed', /ask the host for a new one/],
  [403, 'room_access_denied', "You can't join this room"],
])('explains the error %d %s', async (status, code, expectedText) => {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubError('GET /invites/ABCD2345', status, code);

  await renderScreen(AcceptInviteScreen, { integrations, params });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
