import { act, render, screen, userEvent } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { AppProviders } from '@/AppProviders';
import { createFakeIntegrations } from '@test/createFakeIntegrations';
import { openTestStore } from '@test/openTestStore';
import { advanceTime } from '@test/renderScreen';

/** Renders the real route files. */
async function renderRoutes(integrations = createFakeIntegrations()) {
  const { store } = await openTestStore(integrations);
  render(
    <AppProviders integrations={integrations} store={store}>
      <ExpoRoot context={getMockContext('./src/app')} location="/" />
    </AppProviders>,
  );
  await advanceTime(20);
  return userEvent.setup();
}

test.each(['Characters', 'Party', 'Profile'])('selects the %s tab', async (name) => {
  const user = await renderRoutes();

  await user.press(screen.getByRole('tab', { name }));

  expect(screen.getByRole('tab', { name })).toBeSelected();
});

test('shows the number of unread character messages on the Characters tab', async () => {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubResponse('GET /oc/unread-count', { unreadCount: 2 });

  await renderRoutes(integrations);

  expect(screen.getByRole('tab', { name: 'Characters' })).toContainElement(screen.getByLabelText('2 unread'));
});

test('the Create sheet opens the chosen screen', async () => {
  const user = await renderRoutes();
  await user.press(screen.getByRole('button', { name: 'Create' }));

  await user.press(screen.getByRole('button', { name: /New OC/ }));

  expect(await screen.findByRole('button', { name: 'Save character' })).toBeOnTheScreen();
});

test('an unknown path opens the not-found screen', async () => {
  await renderRoutes();

  await act(async () => router.navigate('/unknown/path'));

  expect(screen.getByText("We can't find that page")).toBeOnTheScreen();
});
