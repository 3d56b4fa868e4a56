import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeIntegrations, setOnline } from '@test/createFakeIntegrations';
import { buildCard } from '@test/factories/cards';
import { buildIdol } from '@test/factories/idols';
import { buildPage } from '@test/factories/pages';
import { buildPost } from '@test/factories/posts';
import { buildMe, buildUserSummary, CURRENT_USER_ID } from '@test/factories/users';
import { advanceTime, renderScreen } from '@test/renderScreen';

import { HomeScreen } from './HomeScreen';

const OWN_POST = buildPost({ author: buildUserSummary({ id: CURRENT_USER_ID }) });
const IDOL_NOTE = buildPost({ kind: 'idol_post', author: null, idol: buildIdol(), caption: 'Thank you!', media: [] });
const OC_POST = buildPost({
  kind: 'oc_share',
  caption: '',
  oc: { id: 'oc-1', name: 'Juno', traits: [], backstory: '' },
});
const CARD_POST = buildPost({ kind: 'card', caption: '', card: buildCard() });
const FANFIC_POST = buildPost({
  kind: 'fanfic',
  caption: '',
  media: [],
  fanfic: { id: 'story-1', title: 'The Last Encore', excerpt: 'The arena was empty', wordCount: 4, tags: [] },
});

function renderHome(posts = [buildPost()], { idols = [], currentUser = buildMe() } = {}) {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubResponse('GET /feed', buildPage(posts));
  integrations.httpClient.stubResponse('GET /idols', buildPage(idols));
  return renderScreen(HomeScreen, { integrations, currentUser });
}

async function selectMenuAction(user, name) {
  await user.press(screen.getByRole('button', { name: 'More options' }));
  await user.press(await screen.findByRole('button', { name }));
  await advanceTime(500);
}

async function deletePost(user) {
  await selectMenuAction(user, 'Delete');
  await user.press(screen.getByRole('button', { name: 'Delete' }));
  await advanceTime(500);
}

test('links an empty Following tab to the Idol Directory', async () => {
  const { user, getPathname } = await renderHome([]);

  await user.press(screen.getByRole('button', { name: 'Browse idols' }));

  expect(getPathname()).toBe('/idols');
});

describe.each(['Following', 'Discover'])('%s tab', (tabName) => {
  test.each([
    { post: buildPost(), expectedText: 'Tiny encore' },
    { post: IDOL_NOTE, expectedText: 'Thank you!' },
    { post: OC_POST, expectedText: 'Juno' },
    { post: CARD_POST, expectedText: new RegExp(CARD_POST.card.fields.quote) },
    { post: FANFIC_POST, expectedText: 'The arena was empty' },
  ])('renders a post of kind $post.kind', async ({ post, expectedText }) => {
    const { user } = await renderHome([post]);

    await user.press(screen.getByRole('tab', { name: tabName }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

test('labels a generated post', async () => {
  await renderHome([buildPost({ isAiGenerated: true })]);

  expect(screen.getByText('Made with AI')).toBeOnTheScreen();
});

test('lists followed idols first in the rail', async () => {
  await renderHome([buildPost()], {
    idols: [buildIdol(), buildIdol({ id: 'idol-ren', name: 'Ren', isFollowed: true })],
  });

  expect(screen.getAllByRole('link', { name: /Aria|Ren/ })[0]).toHaveTextContent(/Ren/);
});

test('omits the rail when the idols fail to load', async () => {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubResponse('GET /feed', buildPage([buildPost()]));
  integrations.httpClient.stubError('GET /idols', 503, 'service_unavailable');

  await renderScreen(HomeScreen, { integrations });

  expect(screen.getByText('Tiny encore')).toBeOnTheScreen();
  expect(screen.queryByText('All idols')).toBeNull();
});

test('requests the kind of the selected Discover filter', async () => {
  const { httpClient, user } = await renderHome();
  await user.press(screen.getByRole('tab', { name: 'Discover' }));

  await user.press(screen.getByRole('button', { name: 'Cards' }));

  expect(httpClient.getRequests('GET /feed').at(-1).params).toMatchObject({ tab: 'discover', kind: 'card' });
});

test('shows a like in the other tab before the server responds', async () => {
  const { user } = await renderHome();

  await user.press(screen.getByRole('button', { name: 'Like, 7 likes' }));
  await user.press(screen.getByRole('tab', { name: 'Discover' }));

  expect(await screen.findByRole('button', { name: 'Unlike, 8 likes' })).toBeOnTheScreen();
});

test('rolls back a like that fails', async () => {
  const { httpClient, user } = await renderHome();
  httpClient.stubError('POST /posts/:id/like', 503, 'service_unavailable');

  await user.press(screen.getByRole('button', { name: 'Like, 7 likes' }));

  expect(await screen.findByText(/having trouble/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Like, 7 likes' })).toBeOnTheScreen();
});

test('sends one request for a double press on Like', async () => {
  const { httpClient, user } = await renderHome();

  await user.press(screen.getByRole('button', { name: 'Like, 7 likes' }));
  await user.press(await screen.findByRole('button', { name: 'Unlike, 8 likes' }));

  expect(httpClient.getRequests('(POST|DELETE) /posts/:id/like')).toHaveLength(1);
});

test('removes a deleted post from both tabs before the server responds', async () => {
  const { user } = await renderHome([OWN_POST]);

  await deletePost(user);

  await waitFor(() => expect(screen.queryAllByText('Tiny encore', { includeHiddenElements: true }).length).toBe(0));
});

test('restores a post whose deletion fails', async () => {
  const { httpClient, user } = await renderHome([OWN_POST]);
  httpClient.stubError('DELETE /posts/:id', 503, 'service_unavailable');

  await deletePost(user);

  expect(await screen.findByText(/having trouble/)).toBeOnTheScreen();
  expect(await screen.findByText('Tiny encore')).toBeOnTheScreen();
});

test('drops a deleted post that the server has already removed', async () => {
  const { httpClient, user } = await renderHome([OWN_POST]);
  httpClient.stubError('DELETE /posts/:id', 404, 'not_found');
  httpClient.stubResponse('GET /feed', buildPage([]));

  await deletePost(user);
  await advanceTime(500);

  expect(screen.queryByText('Tiny encore')).toBeNull();
});

test('lets an operator delete an idol post', async () => {
  const { httpClient, user } = await renderHome([IDOL_NOTE], { currentUser: buildMe({ role: 'idol_operator' }) });

  await deletePost(user);

  expect(httpClient.getRequests('DELETE /posts/post-1')).toHaveLength(1);
});

test.each([
  { action: 'Report', expectedPath: '/report', expectedParams: { targetType: 'post', targetId: 'post-1' } },
  { action: 'Block @rue', expectedPath: '/block', expectedParams: { userId: 'user-rue', handle: 'rue' } },
])("opens $expectedPath for another user's post", async ({ action, expectedPath, expectedParams }) => {
  const { user, getPathname, getSearchParams } = await renderHome();

  await selectMenuAction(user, action);

  expect(getPathname()).toBe(expectedPath);
  expect(getSearchParams()).toMatchObject(expectedParams);
});

test('keeps the cached posts under the Offline banner', async () => {
  const integrations = await renderHome();

  await act(async () => setOnline(integrations, false));

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Tiny encore')).toBeOnTheScreen();
});
