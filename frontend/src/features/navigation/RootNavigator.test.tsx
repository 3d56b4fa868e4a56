import { act, render, screen, userEvent } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { ExpoRoot, router, Stack } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { DeviceEventEmitter, Text } from 'react-native';

import { AppProviders } from '@/AppProviders';
import { useDiscardConfirmation } from '@/components/forms/useDiscardConfirmation';
import { BackButton } from '@/components/screen/BackButton';
import { sessionExpired } from '@/services/actions';
import { createFakeIntegrations } from '@test/createFakeIntegrations';
import { buildMe } from '@test/factories/users';
import { openTestStore } from '@test/openTestStore';

import { RootNavigator } from './RootNavigator';
import { StartRedirect } from './StartRedirect';

// Linking.parse reads the execution environment, which Jest does not set.
jest.mock('expo-constants', () => {
  const actualModule = jest.requireActual('expo-constants');
  return {
    ...actualModule,
    __esModule: true,
    default: { executionEnvironment: 'bare', expoConfig: { scheme: 'penlight' } },
  };
});
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  addEventListener: (eventName, listener) =>
    jest.requireActual('react-native').DeviceEventEmitter.addListener(eventName, listener),
  getLinkingURL: jest.fn(),
}));

const INVITE_URL = 'penlight://invite/ABCD2345';

function EditedFormScreen() {
  useDiscardConfirmation(true);
  return <BackButton />;
}

const ROUTES = {
  _layout: RootNavigator,
  '(app)/_layout': () => <Stack />,
  '(app)/index': () => <Text>Home</Text>,
  '(app)/form': EditedFormScreen,
  '(app)/invite/[code]': () => <Text>Invite</Text>,
  rules: () => <BackButton />,
  start: StartRedirect,
  'sign-in': () => <Text>Sign-in</Text>,
  'verify-code': () => <Text>Verify Code</Text>,
  'profile-setup': () => <Text>Profile Setup</Text>,
  'account-status': () => <Text>Account Status</Text>,
};

async function renderNavigator(currentUser, launchUrl = 'penlight://') {
  jest.mocked(getLinkingURL).mockReturnValue(launchUrl);
  const integrations = createFakeIntegrations();
  const routerElement = <ExpoRoot context={getMockContext(ROUTES)} location="/" />;
  const buildApp = ({ store }) => (
    <AppProviders integrations={integrations} store={store}>
      {routerElement}
    </AppProviders>
  );
  const handle = await openTestStore(integrations, currentUser);
  render(buildApp(handle));

  return {
    store: handle.store,
    switchUser: async (nextUser) => screen.rerender(buildApp(await openTestStore(integrations, nextUser))),
  };
}

test.each([
  ['Sign-in', null],
  ['Profile Setup', buildMe({ isProfileComplete: false })],
  ['Account Status', buildMe({ suspendedAt: new Date().toISOString() })],
  ['Home', buildMe()],
])('starts at %s for its access level', async (expectedScreen, currentUser) => {
  await renderNavigator(currentUser);

  expect(screen.getByText(expectedScreen)).toBeOnTheScreen();
});

test('a link that launched the signed-out app opens after sign-in and Profile Setup', async () => {
  const { switchUser } = await renderNavigator(null, INVITE_URL);
  await act(async () => router.navigate('/verify-code'));
  await switchUser(buildMe({ isProfileComplete: false }));

  await switchUser(buildMe());

  expect(screen.getByText('Invite')).toBeOnTheScreen();
});

test('a link received on the Sign-in screen opens after sign-in', async () => {
  const { switchUser } = await renderNavigator(null);
  await act(async () => DeviceEventEmitter.emit('url', { url: INVITE_URL }));

  await switchUser(buildMe());

  expect(screen.getByText('Invite')).toBeOnTheScreen();
});

test('a link does not open again for the next account', async () => {
  const { switchUser } = await renderNavigator(null, INVITE_URL);
  await switchUser(buildMe({ id: 'sam' }));

  await switchUser(null);
  await switchUser(buildMe({ id: 'alex' }));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});

test('an edited form does not prevent a forced sign-out', async () => {
  const { store } = await renderNavigator(buildMe());
  await act(async () => router.push('/form'));

  await act(async () => store.dispatch(sessionExpired()));

  expect(screen.getByText('Sign-in')).toBeOnTheScreen();
});

test('a forced sign-out closes an open dialog', async () => {
  const { store } = await renderNavigator(buildMe());
  await act(async () => router.push('/form'));
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));
  const discardButton = screen.getByRole('button', { name: 'Discard' });

  await act(async () => store.dispatch(sessionExpired()));

  expect(discardButton).not.toBeOnTheScreen();
});

test('Back on a public screen leads to Sign-in after a forced sign-out', async () => {
  const { switchUser } = await renderNavigator(buildMe());
  await act(async () => router.push('/rules'));
  await switchUser(null);

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByText('Sign-in')).toBeOnTheScreen();
});
