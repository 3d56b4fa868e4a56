import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeIntegrations, setOnline } from '@test/createFakeIntegrations';
import { buildIdol } from '@test/factories/idols';
import { buildMedia } from '@test/factories/media';
import { buildPage } from '@test/factories/pages';
import { buildPost } from '@test/factories/posts';
import { renderScreen } from '@test/renderScreen';

import { FanArtComposerScreen } from './FanArtComposerScreen';

const RESULT = buildMedia({ id: 'media-result', isAiGenerated: true });

function renderComposer(params = {}) {
  const integrations = createFakeIntegrations();
  integrations.httpClient.stubResponse('GET /idols', buildPage([buildIdol({ id: 'idol-aria', name: 'Aria' })]));
  integrations.httpClient.stubResponse('GET /media/:id', RESULT);
  return renderScreen(FanArtComposerScreen, { integrations, params });
}

const getPublishButton = () => screen.getByRole('button', { name: 'Publish' });

test('publishes the upload with its idol and caption', async () => {
  const { httpClient, user } = await renderComposer();
  httpClient.stubResponse('POST /media', buildMedia({ id: 'media-upload' }));
  await user.press(screen.getByRole('button', { name: 'Add pictures' }));
  await user.press(await screen.findByRole('radio', { name: 'Aria' }));
  await user.paste(screen.getByLabelText('Caption'), ' Tiny encore ');

  await user.press(getPublishButton());

  expect(httpClient.getRequests('POST /posts')).toMatchObject([
    { body: { mediaIds: ['media-upload'], idolId: 'idol-aria', caption: 'Tiny encore' } },
  ]);
});

test('opens the post of a published result', async () => {
  const { httpClient, user, getPathname } = await renderComposer({ mediaId: RESULT.id });
  httpClient.stubResponse('POST /posts', buildPost({ id: 'post-new' }));
  await user.paste(screen.getByLabelText('Caption'), 'First snow');

  await user.press(getPublishButton());

  await waitFor(() => expect(getPathname()).toBe('/posts/post-new'));
});

test('says that a generated result is labelled as made with AI', async () => {
  await renderComposer({ mediaId: RESULT.id });

  expect(await screen.findByText(/labelled as made with AI/)).toBeOnTheScreen();
});

test('preselects the idol of the link', async () => {
  await renderComposer({ idolId: 'idol-aria' });

  expect(await screen.findByRole('radio', { name: 'Aria' })).toBeChecked();
});

test('clears the idol when it is pressed again', async () => {
  const { user } = await renderComposer({ idolId: 'idol-aria' });

  await user.press(await screen.findByRole('radio', { name: 'Aria' }));

  expect(screen.getByRole('radio', { name: 'Aria' })).not.toBeChecked();
});

test('requires a picture or a video', async () => {
  await renderComposer();

  expect(getPublishButton()).toBeDisabled();
  expect(screen.getByText('Add a picture or a video to publish')).toBeOnTheScreen();
});

test('disables publishing during an upload', async () => {
  const { user } = await renderComposer();

  await user.press(screen.getByRole('button', { name: 'Add video' }));

  expect(getPublishButton()).toBeDisabled();
  expect(screen.getByText(/Finish or remove your uploads/)).toBeOnTheScreen();
});

test('disables publishing while offline', async () => {
  const integrations = await renderComposer({ mediaId: RESULT.id });

  await act(async () => setOnline(integrations, false));

  expect(getPublishButton()).toBeDisabled();
  expect(screen.getByText("You're offline. Reconnect to publish.")).toBeOnTheScreen();
});

test('keeps the caption when the safety filter blocks the post', async () => {
  const { httpClient, user } = await renderComposer({ mediaId: RESULT.id });
  httpClient.stubError('POST /posts', 422, 'content_blocked');
  await user.paste(screen.getByLabelText('Caption'), 'Blocked words');

  await user.press(getPublishButton());

  expect(await screen.findByText(/doesn't fit our community rules/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Blocked words')).toBeOnTheScreen();
});

test('repeats the clientRequestId when publishing is retried', async () => {
  const { httpClient, user } = await renderComposer({ mediaId: RESULT.id });
  httpClient.stubError('POST /posts', 503, 'service_unavailable');
  await user.press(getPublishButton());

  await user.press(getPublishButton());

  const [firstBody, secondBody] = httpClient.getRequests('POST /posts').map(({ body }) => body);
  expect(firstBody).toHaveProperty('clientRequestId');
  expect(secondBody).toEqual(firstBody);
});
