import { act, screen } from '@testing-library/react-native';

import { createFakeIntegrations } from '@test/createFakeIntegrations';
import { buildOcListItem } from '@test/factories/ocs';
import { buildPage } from '@test/factories/pages';
import { renderScreen } from '@test/renderScreen';

import { CharactersScreen } from './CharactersScreen';

const JUNO = buildOcListItem({ id: 'oc-2', name: 'Juno' });

function buildLastMessage(overrides) {
  return { sender: 'oc', body: 'Hello', proactive: false, createdAt: new Date().toISOString(), ...overrides };
}

function renderCharacters(ocs) {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubResponse('GET /oc', buildPage(ocs));
  return renderScreen(CharactersScreen, { integrations });
}

test('opens the editor from the empty state', async () => {
  const { user, getPathname } = await renderCharacters([]);

  await user.press(screen.getByRole('button', { name: 'Create a character' }));

  expect(getPathname()).toBe('/oc/new');
});

test('labels a proactive message', async () => {
  await renderCharacters([buildOcListItem({ lastMessage: buildLastMessage({ proactive: true }) })]);

  expect(screen.getByText('while you were away')).toBeOnTheScreen();
});

test("previews the user's own message without action markers", async () => {
  const lastMessage = buildLastMessage({ sender: 'user', body: '*waves*\nHi' });

  await renderCharacters([buildOcListItem(), { ...JUNO, lastMessage }]);

  expect(screen.getByText('You: waves Hi')).toBeOnTheScreen();
});

test.each([
  [/^Juno/, '/oc/oc-2/chat'],
  ["Open Juno's profile", '/oc/oc-2'],
])('the button %s opens %s', async (name, expectedPathname) => {
  const { user, getPathname } = await renderCharacters([buildOcListItem(), JUNO]);

  await user.press(screen.getByRole('button', { name }));

  expect(getPathname()).toBe(expectedPathname);
});

test('updates the unread count when a proactive message arrives', async () => {
  const { httpClient, realtimeClient } = await renderCharacters([JUNO]);
  httpClient.stubResponse('GET /oc', buildPage([{ ...JUNO, unreadCount: 1 }]));

  await act(async () => realtimeClient.publishEvent('proactive_message', { ocId: JUNO.id }));

  expect(await screen.findByLabelText('1 unread')).toBeOnTheScreen();
});
