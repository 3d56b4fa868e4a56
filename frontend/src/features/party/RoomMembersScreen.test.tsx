import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFakeIntegrations } from '@test/createFakeIntegrations';
import { buildRoom } from '@test/factories/party';
import { buildUserSummary, CURRENT_USER_ID } from '@test/factories/users';
import { renderRoomScreen } from '@test/renderRoomScreen';

import { RoomMembersScreen } from './RoomMembersScreen';

const MEMBERS = [buildUserSummary(), buildUserSummary({ id: CURRENT_USER_ID, handle: 'sam', displayName: 'Sam' })];

function renderMembers(roomOverrides = {}) {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubResponse('GET /rooms/room-1/members', { items: MEMBERS });
  return renderRoomScreen(RoomMembersScreen, { integrations, room: buildRoom(roomOverrides) });
}

async function pressButtons(user, ...names) {
  for (const name of names) await user.press(await screen.findByRole('button', { name }));
}

test('the host removes a member after confirmation', async () => {
  const { httpClient, user } = await renderMembers({ hostId: CURRENT_USER_ID });
  httpClient.stubResponse('DELETE /rooms/room-1/members/user-rue');

  await pressButtons(user, 'Options for Rue', 'Remove from room', 'Remove');

  expect(await screen.findByText('Rue was removed')).toBeOnTheScreen();
});

test("a member's row opens their profile", async () => {
  const { user, getPathname } = await renderMembers();

  await user.press(await screen.findByRole('link', { name: /@rue/ }));

  expect(getPathname()).toBe('/users/user-rue');
});

test('another member has none of the host actions', async () => {
  const { user } = await renderMembers();

  await pressButtons(user, 'Options for Rue');

  expect(screen.queryByText(/Remove from room|Invite friends|Edit room|Delete room/)).toBeNull();
});

test.each([
  [['Options for Rue', 'Report'], '/report', { targetType: 'user', targetId: 'user-rue' }],
  [['Options for Rue', 'Block @rue'], '/block', { userId: 'user-rue', handle: 'rue' }],
  [['Report room'], '/report', { targetType: 'room', targetId: 'room-1' }],
])('%j opens %s for its target', async (buttonNames, expectedPathname, expectedParams) => {
  const { user, getPathname, getSearchParams } = await renderMembers();

  await pressButtons(user, ...buttonNames);

  await waitFor(() => expect(getPathname()).toBe(expectedPathname));
  expect(getSearchParams()).toMatchObject(expectedParams);
});

test.each([
  [['Leave room', 'Leave'], 'POST /rooms/room-1/leave'],
  [['Delete room', 'Delete'], 'DELETE /rooms/room-1'],
])('%j returns to the Party List', async (buttonNames, route) => {
  const { httpClient, user, getPathname } = await renderMembers({ hostId: CURRENT_USER_ID });
  httpClient.stubResponse(route);

  await pressButtons(user, ...buttonNames);

  await waitFor(() => expect(getPathname()).toBe('/party'));
});

test('does not navigate when leaving the room completes on another screen', async () => {
  const { httpClient, user, getPathname } = await renderMembers();
  let resolveResponse;
  httpClient.stubHandler('POST /rooms/room-1/leave', () => new Promise((resolve) => (resolveResponse = resolve)));
  await pressButtons(user, 'Leave room', 'Leave');
  await waitFor(() => expect(resolveResponse).toBeDefined());
  await act(async () => router.push('/notifications'));

  await act(async () => resolveResponse({ data: null }));

  expect(getPathname()).toBe('/notifications');
});

test('warns the last member that leaving deletes the room', async () => {
  const { user } = await renderMembers({ hostId: CURRENT_USER_ID, memberCount: 1 });

  await pressButtons(user, 'Leave room');

  expect(screen.getByText(/the room and its messages will be deleted/)).toBeOnTheScreen();
});

test('shows a member who joins while the list is open', async () => {
  const { httpClient, realtimeClient } = await renderMembers();
  const newMember = buildUserSummary({ id: 'user-tavi', handle: 'tavi' });
  httpClient.stubResponse('GET /rooms/room-1/members', { items: [...MEMBERS, newMember] });

  await act(async () => realtimeClient.publishEvent('room_update', { roomId: 'room-1' }));

  expect(await screen.findByText('@tavi')).toBeOnTheScreen();
});
