import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeIntegrations } from '@test/createFakeIntegrations';
import { buildPage } from '@test/factories/pages';
import { buildPost } from '@test/factories/posts';
import { advanceTime, renderScreen } from '@test/renderScreen';

import { HomeScreen } from './HomeScreen';

// The height of every list row in test/setup.tsx.
const ROW_HEIGHT = 100;
const MAX_MOUNTED_ROWS = 25;
const NEXT_PAGE_DELAY_MS = 5_000;

/** The post at each index has the caption "Post <index>" and that many likes. */
function buildPosts(count) {
  return Array.from({ length: count }, (_, index) =>
    buildPost({ id: `post-${index}`, caption: `Post ${index}`, likeCount: index }),
  );
}

async function renderFeed(firstPage, tabName = 'Following') {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubResponse('GET /idols', buildPage([]));
  integrations.httpClient.stubHandler('GET /feed', ({ params }) =>
    params.cursor
      ? new Promise((resolve) =>
          setTimeout(resolve, NEXT_PAGE_DELAY_MS, { data: buildPage([buildPost({ id: 'next-post' })]) }),
        )
      : { data: firstPage },
  );
  const result = await renderScreen(HomeScreen, { integrations });
  await result.user.press(screen.getByRole('tab', { name: tabName }));
  return result;
}

async function scrollToRow(rowIndex) {
  fireEvent.scroll(screen.getByText('Post 0'), { nativeEvent: { contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT } } });
  await advanceTime(500);
}

describe.each([
  { tabName: 'Following', columnCount: 1 },
  { tabName: 'Discover', columnCount: 2 },
])('$tabName tab', ({ tabName, columnCount }) => {
  test('keeps a bounded number of rows mounted in the middle of 1,000 posts', async () => {
    await renderFeed(buildPage(buildPosts(1_000)), tabName);

    await scrollToRow(300);

    expect(screen.queryByText('Post 0')).toBeNull();
    expect(screen.getAllByText(/^Post \d+$/).length).toBeLessThanOrEqual(MAX_MOUNTED_ROWS * columnCount);
  });

  test('re-renders only the liked post', async () => {
    const { httpClient, user } = await renderFeed(buildPage(buildPosts(2)), tabName);
    httpClient.stubResponse('POST /posts/:id/like', { isLiked: true, likeCount: 5 });
    // Rendering an element again replaces its props object.
    const likedCaptionProps = screen.getByText('Post 0').props;
    const otherCaptionProps = screen.getByText('Post 1').props;

    await user.press(screen.getByRole('button', { name: 'Like, 0 likes' }));
    await screen.findByRole('button', { name: 'Unlike, 5 likes' });

    expect(screen.getByText('Post 0').props).not.toBe(likedCaptionProps);
    expect(screen.getByText('Post 1').props).toBe(otherCaptionProps);
  });
});

test('keeps a like that completes while the next page loads', async () => {
  const { httpClient, user } = await renderFeed(buildPage(buildPosts(1), 'cursor'));
  httpClient.stubResponse('POST /posts/:id/like', { isLiked: true, likeCount: 1 });
  await user.press(screen.getByRole('button', { name: 'Like, 0 likes' }));

  await advanceTime(NEXT_PAGE_DELAY_MS);

  expect(screen.getByText('Tiny encore')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Unlike, 1 like' })).toBeOnTheScreen();
});
