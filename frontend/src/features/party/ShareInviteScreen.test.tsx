import { screen } from '@testing-library/react-native';

import { createFakeIntegrations } from '@test/createFakeIntegrations';
import { renderRoomScreen } from '@test/renderRoomScreen';

import { ShareInviteScreen } from './ShareInviteScreen';

// createURL reads the scheme from the app manifest, which Jest does not load.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `penlight://${path}`,
}));

function renderInvite() {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubResponse('GET /rooms/room-1/invite', { code: 'ABCD2345' });
  return renderRoomScreen(ShareInviteScreen, { integrations });
}

test('shares a message with the invite link', async () => {
  const { shareSheet, user } = await renderInvite();

  await user.press(await screen.findByRole('button', { name: 'Share invite link' }));

  expect(shareSheet.sharedTexts).toEqual([expect.stringContaining('://invite/ABCD2345')]);
});

test('shows the new code after a reset', async () => {
  const { httpClient, user } = await renderInvite();
  await user.press(await screen.findByRole('button', { name: 'Reset invite' }));
  httpClient.stubResponse('POST /rooms/room-1/invite/reset', { code: 'WXYZ6789' });
  httpClient.stubResponse('GET /rooms/room-1/invite', { code: 'WXYZ6789' });

  await user.press(screen.getByRole('button', { name: 'Reset' }));

  expect(await screen.findByText('WXYZ 6789')).toBeOnTheScreen();
});
