import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeIntegrations } from '@test/createFakeIntegrations';
import { buildPage } from '@test/factories/pages';
import { buildJoinedRoom, buildPartyMessage, buildRoom } from '@test/factories/party';
import { buildUserSummary, CURRENT_USER_ID } from '@test/factories/users';
import { renderScreen } from '@test/renderScreen';

import { PartyListScreen } from './PartyListScreen';

function renderPartyList({ joinedRooms = [], publicRooms = [] } = {}) {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubResponse('GET /rooms', buildPage(joinedRooms));
  integrations.httpClient.stubResponse('GET /rooms/public', buildPage(publicRooms));
  return renderScreen(PartyListScreen, { integrations });
}

async function submitInviteCode(user, text) {
  await user.press(screen.getByRole('button', { name: 'Join with code' }));
  await user.paste(screen.getByLabelText('Invite code'), text);
  await user.press(screen.getByRole('button', { name: 'Find room' }));
}

test('explains both sections when they are empty', async () => {
  await renderPartyList();

  expect(screen.getByText('Find your people')).toBeOnTheScreen();
  expect(screen.getByText('No rooms to join right now')).toBeOnTheScreen();
});

test('keeps the joined rooms when the public rooms fail to load', async () => {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubResponse('GET /rooms', buildPage([buildJoinedRoom()]));
  integrations.httpClient.stubError('GET /rooms/public', 503, 'service_unavailable');

  await renderScreen(PartyListScreen, { integrations });

  expect(screen.getByText('Starship Lullaby')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a published message updates the preview and the badge', async () => {
  const { realtimeClient } = await renderPartyList({ joinedRooms: [buildJoinedRoom({ unreadCount: 1 })] });
  const message = buildPartyMessage(1, { persona: { name: 'Juno', image: null }, body: 'Red button' });

  await act(async () => realtimeClient.publishEvent('message', message));

  expect(await screen.findByText('Juno: Red button')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 unread')).toBeOnTheScreen();
});

test('an own message adds no badge', async () => {
  const { realtimeClient } = await renderPartyList({ joinedRooms: [buildJoinedRoom()] });
  const message = buildPartyMessage(1, { author: buildUserSummary({ id: CURRENT_USER_ID }) });

  await act(async () => realtimeClient.publishEvent('message', message));

  expect(await screen.findByText('You: Message 1')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/unread/)).toBeNull();
});

test('a read event clears the badge', async () => {
  const { realtimeClient } = await renderPartyList({ joinedRooms: [buildJoinedRoom({ unreadCount: 2 })] });

  await act(async () => realtimeClient.publishEvent('read', { roomId: 'room-1' }));

  await waitFor(() => expect(screen.queryByLabelText('2 unread')).toBeNull());
});

test('opens a public room after joining it', async () => {
  const { httpClient, user, getPathname } = await renderPartyList({ publicRooms: [buildRoom()] });
  httpClient.stubResponse('POST /rooms/room-1/join', buildRoom());

  await user.press(screen.getByRole('button', { name: 'Join Starship Lullaby' }));

  await waitFor(() => expect(getPathname()).toBe('/rooms/room-1'));
});

test('opens the report sheet for a public room without joining it', async () => {
  const { user, getSearchParams } = await renderPartyList({ publicRooms: [buildRoom()] });

  await user.press(screen.getByRole('button', { name: 'Options for Starship Lullaby' }));
  await user.press(screen.getByRole('button', { name: 'Report' }));

  await waitFor(() => expect(getSearchParams()).toMatchObject({ targetType: 'room', targetId: 'room-1' }));
});

test('shows the error for a full room', async () => {
  const { httpClient, user } = await renderPartyList({ publicRooms: [buildRoom({ memberCap: 2 })] });
  httpClient.stubError('POST /rooms/room-1/join', 409, 'room_full');

  await user.press(screen.getByRole('button', { name: 'Join Starship Lullaby' }));

  expect(await screen.findByText('Room is full')).toBeOnTheScreen();
});

test.each([' ABCD 2345 ', 'ＡＢＣＤ－２３４５', 'Join us: penlight://invite/ABCD2345\nSee you!'])(
  'opens the invite ABCD2345 from the text %j',
  async (text) => {
    const { httpClient, user, getPathname } = await renderPartyList();
    httpClient.stubResponse('GET /invites/ABCD2345', { room: buildRoom(), host: buildUserSummary(), isMember: false });

    await submitInviteCode(user, text);

    await waitFor(() => expect(getPathname()).toBe('/invite/ABCD2345'));
  },
);

test('keeps an invalid invite code in its field', async () => {
  const { httpClient, user } = await renderPartyList();
  httpClient.stubError('GET /invites/:code', 422, 'invalid_invite_code');

  await submitInviteCode(user, 'ABCD2346');

  expect(await screen.findByText(/That invite doesn't work/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('ABCD2346')).toBeOnTheScreen();
});
