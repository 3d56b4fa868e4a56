import { screen, waitFor } from '@testing-library/react-native';

import { createFakeIntegrations } from '@test/createFakeIntegrations';
import { buildPage } from '@test/factories/pages';
import { buildPost } from '@test/factories/posts';
import { buildUserProfile } from '@test/factories/userProfiles';
import { CURRENT_USER_ID } from '@test/factories/users';
import { renderScreen } from '@test/renderScreen';

import { CreatorProfileScreen } from './CreatorProfileScreen';

function renderCreatorProfile(profile = buildUserProfile(), userId = profile.id) {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubError('GET /users/:id', 404, 'not_found');
  integrations.httpClient.stubResponse(`GET /users/${profile.id}`, profile);
  integrations.httpClient.stubResponse('GET /users/:id/posts', buildPage([buildPost()]));
  return renderScreen(CreatorProfileScreen, { integrations, params: { userId } });
}

test('lists the published work', async () => {
  await renderCreatorProfile();

  expect(await screen.findByRole('button', { name: 'Tiny encore, by Rue' })).toBeOnTheScreen();
});

test('requests the kind of the selected tab', async () => {
  const { httpClient, user } = await renderCreatorProfile();

  await user.press(screen.getByRole('tab', { name: 'Fanfic' }));

  expect(httpClient.getRequests('GET /users/:id/posts').at(-1).params.kind).toBe('fanfic');
});

test('counts a follow before the server responds', async () => {
  const { user } = await renderCreatorProfile();

  await user.press(screen.getByRole('button', { name: 'Follow Rue' }));

  expect(await screen.findByText('21')).toBeOnTheScreen();
});

test('rolls back a follow that fails', async () => {
  const { httpClient, user } = await renderCreatorProfile();
  httpClient.stubError('POST /users/:id/follow', 503, 'service_unavailable');

  await user.press(screen.getByRole('button', { name: 'Follow Rue' }));

  expect(await screen.findByText(/having trouble/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Follow Rue' })).toBeOnTheScreen();
});

test('reports the user from the menu', async () => {
  const { user, getSearchParams } = await renderCreatorProfile();

  await user.press(screen.getByRole('button', { name: 'More options' }));
  await user.press(await screen.findByRole('button', { name: 'Report' }));

  await waitFor(() => expect(getSearchParams()).toMatchObject({ targetType: 'user', targetId: 'user-rue' }));
});

test('replaces Follow with Edit profile for the signed-in user', async () => {
  await renderCreatorProfile(buildUserProfile({ id: CURRENT_USER_ID }));

  expect(await screen.findByRole('button', { name: 'Edit profile' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Follow Rue' })).toBeNull();
});

test('shows the not-found state for an unavailable user', async () => {
  await renderCreatorProfile(buildUserProfile(), 'user-unknown');

  expect(screen.getByText("This profile isn't available")).toBeOnTheScreen();
});
