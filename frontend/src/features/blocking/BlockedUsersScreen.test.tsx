import { screen } from '@testing-library/react-native';

import { createFakeIntegrations } from '@test/createFakeIntegrations';
import { buildPage } from '@test/factories/pages';
import { buildUserSummary } from '@test/factories/users';
import { renderScreen } from '@test/renderScreen';

import { BlockedUsersScreen } from './BlockedUsersScreen';

test('shows the empty state after the last user is unblocked', async () => {
  const integrations = createFakeIntegrations();
  const { httpClient } = integrations;
  httpClient.stubResponse('GET /blocks', buildPage([buildUserSummary()]));
  httpClient.stubHandler('DELETE /users/user-rue/block', () => {
    httpClient.stubResponse('GET /blocks', buildPage());
    return { data: null };
  });
  const { user } = await renderScreen(BlockedUsersScreen, { integrations });

  await user.press(await screen.findByLabelText('Unblock @rue'));
  await user.press(await screen.findByLabelText('Unblock'));

  expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
});
