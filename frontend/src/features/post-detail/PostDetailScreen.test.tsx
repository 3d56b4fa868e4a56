import { act, screen } from '@testing-library/react-native';

import { createFakeIntegrations, setOnline } from '@test/createFakeIntegrations';
import { buildMedia } from '@test/factories/media';
import { buildPage } from '@test/factories/pages';
import { buildComment, buildPost } from '@test/factories/posts';
import { buildUserSummary, CURRENT_USER_ID } from '@test/factories/users';
import { advanceTime, renderScreen } from '@test/renderScreen';

import { PostDetailScreen } from './PostDetailScreen';

const CURRENT_USER = buildUserSummary({ id: CURRENT_USER_ID, displayName: 'Sam' });
const OC = { id: 'oc-1', name: 'Juno', traits: ['brave'], backstory: 'A courier' };

async function renderPostDetail({ post = buildPost(), comments = [], postId = 'post-1' } = {}) {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubError('GET /posts/:id', 404, 'not_found');
  integrations.httpClient.stubResponse(`GET /posts/${post.id}`, { ...post, commentCount: comments.length });
  integrations.httpClient.stubResponse('GET /posts/:id/comments', buildPage(comments));
  const result = await renderScreen(PostDetailScreen, { integrations, params: { postId } });
  await advanceTime(100);
  return result;
}

async function pressButtons(user, ...names) {
  for (const name of names) {
    await user.press(screen.getByRole('button', { name }));
    await advanceTime(500);
  }
}

async function sendComment(user, body) {
  await user.paste(screen.getByPlaceholderText('Add a comment'), body);
  await pressButtons(user, 'Send');
}

test('shows that a removed post is no longer available', async () => {
  await renderPostDetail({ postId: 'post-removed' });

  expect(screen.getByText('This post is no longer available')).toBeOnTheScreen();
});

test('opens a picture in the viewer', async () => {
  const { user } = await renderPostDetail();

  await pressButtons(user, 'Open item 1 of 1');

  expect(screen.getByRole('button', { name: 'Save to device' })).toBeOnTheScreen();
});

test('saves a video to the photo library', async () => {
  const video = buildMedia({ mime: 'video/mp4', durationSec: 4 });
  const { photoLibrary, user } = await renderPostDetail({ post: buildPost({ media: [video] }) });

  await pressButtons(user, 'Save to device');

  expect(photoLibrary.savedUris).toEqual([expect.stringContaining(video.url)]);
});

test('links a published OC to its profile', async () => {
  const { user, getPathname } = await renderPostDetail({ post: buildPost({ kind: 'oc_share', oc: OC }) });

  await pressButtons(user, 'Meet Juno');

  expect(getPathname()).toBe('/oc/oc-1');
});

test('closes after unpublishing an own OC', async () => {
  const post = buildPost({ kind: 'oc_share', oc: OC, author: CURRENT_USER });
  const { httpClient, user, getPathname } = await renderPostDetail({ post });

  await pressButtons(user, 'More options', 'Unpublish', 'Unpublish');

  expect(httpClient.getRequests('DELETE /posts/post-1')).toHaveLength(1);
  expect(getPathname()).toBe('/');
});

test('reports a failed deletion after the screen has closed', async () => {
  const { httpClient, user } = await renderPostDetail({ post: buildPost({ author: CURRENT_USER }) });
  httpClient.stubError('DELETE /posts/:id', 503, 'service_unavailable');

  await pressButtons(user, 'More options', 'Delete', 'Delete');

  expect(await screen.findByText(/having trouble/)).toBeOnTheScreen();
});

test('moves a sent comment from the input to the list', async () => {
  const { httpClient, user } = await renderPostDetail();
  const comment = buildComment({ body: 'So good' });
  httpClient.stubResponse('POST /posts/:id/comments', comment);
  httpClient.stubResponse('GET /posts/:id/comments', buildPage([comment]));

  await sendComment(user, 'So good');

  expect(screen.getByText('So good')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '1 comment' })).toBeOnTheScreen();
  expect(screen.getByPlaceholderText('Add a comment')).toHaveDisplayValue('');
});

test('keeps the text of a blocked comment', async () => {
  const { httpClient, user } = await renderPostDetail();
  httpClient.stubError('POST /posts/:id/comments', 422, 'content_blocked');

  await sendComment(user, 'So good');

  expect(screen.getByText(/community rules/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('So good')).toBeOnTheScreen();
});

test('shows the support card for a comment that suggests self-harm', async () => {
  const { httpClient, user } = await renderPostDetail();
  httpClient.stubError('POST /posts/:id/comments', 422, 'self_harm_support');

  await sendComment(user, 'Flagged');

  expect(screen.getByRole('button', { name: 'findahelpline.com' })).toBeOnTheScreen();
});

test('retries a failed comment with the same clientRequestId', async () => {
  const { httpClient, user } = await renderPostDetail();
  httpClient.stubError('POST /posts/:id/comments', 503, 'service_unavailable');
  await sendComment(user, 'So good');

  await pressButtons(user, 'Send');

  const [firstRequest, secondRequest] = httpClient.getRequests('POST /posts/:id/comments');
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test('disables Send for a comment over the length limit', async () => {
  const { user } = await renderPostDetail();

  await user.paste(screen.getByPlaceholderText('Add a comment'), 'x'.repeat(1_001));

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('says why commenting is disabled while offline', async () => {
  const integrations = await renderPostDetail();

  await act(async () => setOnline(integrations, false));

  expect(screen.getByText("You're offline. Reconnect to comment.")).toBeOnTheScreen();
});

test('removes an own comment before the server responds', async () => {
  const { user } = await renderPostDetail({ comments: [buildComment({ author: CURRENT_USER })] });

  await pressButtons(user, "Options for Sam's comment", 'Delete', 'Delete');

  expect(await screen.findByRole('button', { name: '0 comments' })).toBeOnTheScreen();
  expect(screen.queryByText('Lovely colours')).toBeNull();
});

test('restores a comment whose deletion fails', async () => {
  const { httpClient, user } = await renderPostDetail({ comments: [buildComment({ author: CURRENT_USER })] });
  httpClient.stubError('DELETE /posts/:id/comments/:id', 503, 'service_unavailable');

  await pressButtons(user, "Options for Sam's comment", 'Delete', 'Delete');

  expect(await screen.findByText(/having trouble/)).toBeOnTheScreen();
  expect(await screen.findByText('Lovely colours')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '1 comment' })).toBeOnTheScreen();
});

test("reports another user's comment", async () => {
  const { user, getSearchParams } = await renderPostDetail({ comments: [buildComment()] });

  await pressButtons(user, "Options for Tavi's comment", 'Report');

  expect(getSearchParams()).toMatchObject({ targetType: 'comment', targetId: 'comment-1', handle: 'tavi' });
});
