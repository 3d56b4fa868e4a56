import { screen } from '@testing-library/react-native';

import { createFakeIntegrations } from '@test/createFakeIntegrations';
import { buildIdol } from '@test/factories/idols';
import { buildPage } from '@test/factories/pages';
import { buildPost } from '@test/factories/posts';
import { renderScreen } from '@test/renderScreen';

import { IdolProfileScreen } from './IdolProfileScreen';

const IDOL = buildIdol();
const POSTS = [
  buildPost({ idol: IDOL }),
  buildPost({ id: 'post-2', kind: 'idol_post', author: null, idol: IDOL, caption: 'Thank you!' }),
];

function renderIdolProfile(idolId = IDOL.id) {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubResponse('GET /idols', buildPage([IDOL]));
  integrations.httpClient.stubHandler('GET /idols/:id/posts', ({ params }) => ({
    data: buildPage(POSTS.filter((post) => post.kind === params.kind)),
  }));
  return renderScreen(IdolProfileScreen, { integrations, params: { idolId } });
}

test("opens on the idol's own posts", async () => {
  await renderIdolProfile();

  expect(await screen.findByText('Thank you!')).toBeOnTheScreen();
});

test('opens a post from the fan art grid', async () => {
  const { user, getPathname } = await renderIdolProfile();
  await user.press(screen.getByRole('tab', { name: 'Fan art' }));

  await user.press(await screen.findByRole('button', { name: 'Tiny encore, by Rue' }));

  expect(getPathname()).toBe('/posts/post-1');
});

test('passes the idol to the Fan Art composer', async () => {
  const { user, getPathname, getSearchParams } = await renderIdolProfile();

  await user.press(screen.getByRole('button', { name: 'Share fan art' }));

  expect(getPathname()).toBe('/compose/fan-art');
  expect(getSearchParams()).toMatchObject({ idolId: IDOL.id });
});

test('shows the not-found state for an unknown idol', async () => {
  await renderIdolProfile('idol-unknown');

  expect(screen.getByText("This idol isn't available")).toBeOnTheScreen();
});
