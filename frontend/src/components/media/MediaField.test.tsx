import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { buildMedia } from '@test/factories/media';
import { buildPickedFile } from '@test/fakes/FakeMediaPicker';
import { advanceTime, renderScreen } from '@test/renderScreen';

import { MediaField } from './MediaField';
import { useMediaUploads } from './useMediaUploads';

const MAX_TOTAL_BACKOFF_MS = 10_000;

function UploadForm() {
  const uploads = useMediaUploads({ maxCount: 2, allowsVideo: true });
  return (
    <>
      <MediaField label="Pictures" uploads={uploads} />
      {uploads.isComplete && <Text>{`Complete: ${uploads.mediaIds.join()}`}</Text>}
    </>
  );
}

async function pressButton(user, name) {
  await user.press(screen.getByRole('button', { name }));
  await advanceTime(MAX_TOTAL_BACKOFF_MS);
}

test('exposes the id of an uploaded picture', async () => {
  const { httpClient, user } = await renderScreen(UploadForm);
  httpClient.stubResponse('POST /media', buildMedia());

  await pressButton(user, 'Add pictures');

  expect(screen.getByText('Complete: media-1')).toBeOnTheScreen();
});

test('shows the progress of an upload', async () => {
  const { httpClient, user } = await renderScreen(UploadForm);
  await pressButton(user, 'Add pictures');

  act(() => httpClient.getRequests('POST /media')[0].onUploadProgress(0.4));

  expect(screen.getByRole('progressbar', { name: 'Uploading' })).toHaveAccessibilityValue({ now: 40 });
});

test.each([
  [0, 'network_error'],
  [503, 'service_unavailable'],
])('retries three times after status %i', async (status, code) => {
  const { httpClient, user } = await renderScreen(UploadForm);
  httpClient.stubError('POST /media', status, code);

  await pressButton(user, 'Add pictures');

  expect(httpClient.getRequests('POST /media')).toHaveLength(4);
});

test('uploads a failed file again on Retry', async () => {
  const { httpClient, user } = await renderScreen(UploadForm);
  httpClient.stubError('POST /media', 503, 'service_unavailable');
  await pressButton(user, 'Add pictures');
  httpClient.stubResponse('POST /media', buildMedia());

  await pressButton(user, 'Retry');

  expect(screen.getByText('Complete: media-1')).toBeOnTheScreen();
});

test('does not retry a file that the server refuses', async () => {
  const { httpClient, user } = await renderScreen(UploadForm);
  httpClient.stubError('POST /media', 422, 'media_corrupt');

  await pressButton(user, 'Add pictures');

  expect(httpClient.getRequests('POST /media')).toHaveLength(1);
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('refuses an oversized video without sending it', async () => {
  const { httpClient, mediaPicker, user } = await renderScreen(UploadForm);
  mediaPicker.video.size = 51 * 1024 * 1024;

  await pressButton(user, 'Add video');

  expect(screen.getByText(/videos up to 50 MB/)).toBeOnTheScreen();
  expect(httpClient.getRequests('POST /media')).toEqual([]);
});

test('offers no pictures beside a video', async () => {
  const { user } = await renderScreen(UploadForm);

  await pressButton(user, 'Add video');

  expect(screen.queryByRole('button', { name: 'Add pictures' })).toBeNull();
});

test('uploads at most maxCount pictures', async () => {
  const { httpClient, mediaPicker, user } = await renderScreen(UploadForm);
  mediaPicker.images = [buildPickedFile(), buildPickedFile(), buildPickedFile()];

  await pressButton(user, 'Add pictures');

  expect(httpClient.getRequests('POST /media')).toHaveLength(2);
});

test('aborts the upload of a removed file', async () => {
  const { httpClient, user } = await renderScreen(UploadForm);
  await pressButton(user, 'Add pictures');

  await pressButton(user, 'Remove file 1');

  expect(httpClient.getRequests('POST /media')[0].signal.aborted).toBe(true);
});
