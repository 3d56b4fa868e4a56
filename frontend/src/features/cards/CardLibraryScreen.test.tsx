import { screen } from '@testing-library/react-native';

import { createFakeIntegrations } from '@test/createFakeIntegrations';
import { buildCard } from '@test/factories/cards';
import { buildPage } from '@test/factories/pages';
import { renderScreen } from '@test/renderScreen';

import { CardLibraryScreen } from './CardLibraryScreen';

function renderLibrary(cards) {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubResponse('GET /cards', buildPage(cards));
  return renderScreen(CardLibraryScreen, { integrations });
}

test.each([
  ['post-1', 'Published'],
  [null, 'Only you'],
])('labels a card with publishedPostId %s as "%s"', async (publishedPostId, expectedLabel) => {
  await renderLibrary([buildCard({ publishedPostId })]);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('opens a pressed card', async () => {
  const { user, getPathname } = await renderLibrary([buildCard()]);

  await user.press(await screen.findByRole('button', { name: /^Mira/ }));

  expect(getPathname()).toBe('/cards/card-1');
});

test('links to the builder when it is empty', async () => {
  const { user, getPathname } = await renderLibrary([]);

  await user.press(await screen.findByRole('button', { name: 'Make a card' }));

  expect(getPathname()).toBe('/cards/new');
});
