import { screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@test/renderScreen';

import { BlockScreen } from './BlockScreen';

const renderBlockScreen = () => renderScreen(BlockScreen, { params: { userId: 'user-rue', handle: 'rue' } });

test('closes after blocking the user', async () => {
  const { user, httpClient, getPathname } = await renderBlockScreen();
  httpClient.stubResponse('POST /users/user-rue/block');

  await user.press(screen.getByRole('button', { name: 'Block' }));

  await waitFor(() => expect(getPathname()).toBe('/'));
});

test('shows the error of a failed request', async () => {
  const { user, httpClient } = await renderBlockScreen();
  httpClient.stubError('POST /users/:id/block', 503, 'service_unavailable');

  await user.press(screen.getByRole('button', { name: 'Block' }));

  expect(await screen.findByText(/having trouble/)).toBeOnTheScreen();
});
