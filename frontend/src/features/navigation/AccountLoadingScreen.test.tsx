import { screen, waitFor } from '@testing-library/react-native';

import { selectCurrentUser } from '@/store/account/currentUser';
import { createFakeIntegrations } from '@test/createFakeIntegrations';
import { buildMe } from '@test/factories/users';
import { renderScreen } from '@test/renderScreen';

import { AccountLoadingScreen } from './AccountLoadingScreen';

test('Retry loads the user after an error', async () => {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubError('GET /me', 503, 'service_unavailable');
  const { httpClient, user, store } = await renderScreen(AccountLoadingScreen, { integrations });
  httpClient.stubResponse('GET /me', buildMe({ handle: 'kiki' }));

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(selectCurrentUser(store.getState()).handle).toBe('kiki'));
});
