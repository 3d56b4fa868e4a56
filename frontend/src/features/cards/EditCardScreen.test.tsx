import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeIntegrations, setOnline } from '@test/createFakeIntegrations';
import { buildCard } from '@test/factories/cards';
import { renderScreen } from '@test/renderScreen';

import { EditCardScreen } from './EditCardScreen';

const PUBLISHED_CARD = buildCard({ publishedPostId: 'post-1' });

function renderPublishedCard(overrides = {}) {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubResponse('GET /cards/:id', { ...PUBLISHED_CARD, ...overrides });
  return renderScreen(EditCardScreen, { integrations, params: { cardId: PUBLISHED_CARD.id } });
}

async function selectMenuAction(user, name) {
  await user.press(screen.getByRole('button', { name: 'More options' }));
  await user.press(await screen.findByRole('button', { name }));
}

test('updates the post of an edited card', async () => {
  const { httpClient, user } = await renderPublishedCard();
  httpClient.stubResponse('PUT /cards/:id', { ...PUBLISHED_CARD, template: 'profile' });
  await user.press(screen.getByRole('button', { name: 'Profile template' }));

  await user.press(screen.getByRole('button', { name: 'Update post' }));

  expect(await screen.findByRole('button', { name: 'View post' })).toBeOnTheScreen();
  expect(httpClient.getRequests('PUT /cards/card-1')).toMatchObject([{ body: { template: 'profile' } }]);
});

test('does not ask for a connection while the post is up to date', async () => {
  const integrations = await renderPublishedCard();

  await act(async () => setOnline(integrations, false));

  expect(screen.queryByText("You're offline. Reconnect to publish.")).not.toBeOnTheScreen();
});

test('offers Publish again after unpublishing', async () => {
  const { httpClient, user } = await renderPublishedCard();
  httpClient.stubResponse('POST /cards/:id/unpublish', buildCard());

  await selectMenuAction(user, 'Unpublish');

  expect(await screen.findByRole('button', { name: 'Publish' })).toBeOnTheScreen();
});

test('disables publishing of a card that a moderator hid, and says why', async () => {
  await renderPublishedCard({ isHidden: true });

  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  expect(screen.getByText(/A moderator hid this/)).toBeOnTheScreen();
});

test('warns that deleting a published card deletes its post', async () => {
  const { user } = await renderPublishedCard();

  await selectMenuAction(user, 'Delete card');

  expect(await screen.findByText(/This card and its post/)).toBeOnTheScreen();
});

test('closes after a confirmed deletion', async () => {
  const { httpClient, user, getPathname } = await renderPublishedCard();
  httpClient.stubResponse('DELETE /cards/:id');
  await selectMenuAction(user, 'Delete card');

  await user.press(await screen.findByRole('button', { name: 'Delete' }));

  await waitFor(() => expect(getPathname()).toBe('/'));
});
