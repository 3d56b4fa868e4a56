import { act, screen } from '@testing-library/react-native';

import { draftEdited, fanficOpened } from '@/store/fanfic/fanficDrafts';
import { createFakeIntegrations, setOnline } from '@test/createFakeIntegrations';
import { buildFanfic } from '@test/factories/fanfics';
import { buildPage } from '@test/factories/pages';
import { advanceTime, renderScreen } from '@test/renderScreen';

import { StoriesScreen } from './StoriesScreen';

function renderStories(stories = [buildFanfic()]) {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubResponse('GET /fanfic', buildPage(stories));
  return renderScreen(StoriesScreen, { integrations });
}

function editOffline(library, fanfic, title) {
  return act(async () => {
    setOnline(library, false);
    library.store.dispatch(fanficOpened(fanfic));
    library.store.dispatch(draftEdited(fanfic.id, { title }));
  });
}

async function deleteStory(user, title) {
  for (const name of [`Options for ${title}`, 'Delete', 'Delete story']) {
    await user.press(screen.getByRole('button', { name }));
    await advanceTime(300);
  }
  await advanceTime(20);
}

test('the empty state opens a new story', async () => {
  const { user, getPathname } = await renderStories([]);

  await user.press(screen.getByRole('button', { name: 'Write a story' }));

  expect(getPathname()).toBe('/stories/new');
});

test('opens a story', async () => {
  const { user, getPathname } = await renderStories();

  await user.press(screen.getByText('Encore'));

  expect(getPathname()).toBe('/stories/fanfic-1');
});

test("shows unsent edits in place of the server's entry", async () => {
  const library = await renderStories();

  await editOffline(library, buildFanfic(), 'Encore II');

  expect(screen.getAllByText(/^Encore/)).toEqual([screen.getByText('Encore II')]);
});

test('deletes a story after confirmation', async () => {
  const { user, httpClient } = await renderStories();
  httpClient.stubResponse('DELETE /fanfic/:id');
  httpClient.stubResponse('GET /fanfic', buildPage());

  await deleteStory(user, 'Encore');

  expect(screen.getByText('No stories yet')).toBeOnTheScreen();
});

test('keeps unsent edits if the deletion fails', async () => {
  const library = await renderStories();
  await editOffline(library, buildFanfic(), 'Encore II');

  await deleteStory(library.user, 'Encore II');

  expect(screen.getByText('Encore II')).toBeOnTheScreen();
});

test('offline, deletes a story that exists only on the phone', async () => {
  const library = await renderStories([]);
  await editOffline(library, buildFanfic({ version: 0 }), 'Local');

  await deleteStory(library.user, 'Local');

  expect(screen.getByText('No stories yet')).toBeOnTheScreen();
});
