import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { IMAGE_RETRY_DELAYS_MS } from '@/hooks/useImageRetry';
import { setOnline } from '@test/createFakeIntegrations';
import { buildMedia } from '@test/factories/media';
import { advanceTime, renderScreen } from '@test/renderScreen';

import { MediaImage } from './MediaImage';

const MAX_RETRY_DELAY_MS = Math.max(...IMAGE_RETRY_DELAYS_MS);

const renderImage = (props = {}) => renderScreen(() => <MediaImage media={buildMedia()} {...props} />);
const countImages = () => screen.UNSAFE_queryAllByType(Image).length;
const failImage = () => fireEvent(screen.UNSAFE_getByType(Image), 'error');

async function exhaustRetries() {
  for (const delayMs of IMAGE_RETRY_DELAYS_MS) {
    failImage();
    await advanceTime(delayMs);
  }
  failImage();
}

test('draws the original over the thumbnail', async () => {
  await renderImage({ variant: 'original' });

  expect(screen.UNSAFE_getAllByType(Image).map((image) => image.props.source.uri)).toEqual([
    'https://api.test/media/media-1/thumbnail',
    'https://api.test/media/media-1/original',
  ]);
});

test('remounts a failed image after a delay while online', async () => {
  await renderImage();
  failImage();
  const countBeforeDelay = countImages();

  await advanceTime(MAX_RETRY_DELAY_MS);

  expect([countBeforeDelay, countImages()]).toEqual([0, 1]);
});

test('stops retrying after the last delay', async () => {
  await renderImage();
  await exhaustRetries();

  await advanceTime(MAX_RETRY_DELAY_MS);

  expect(countImages()).toBe(0);
});

test('does not retry while offline', async () => {
  const integrations = await renderImage();
  await act(async () => setOnline(integrations, false));
  failImage();

  await advanceTime(IMAGE_RETRY_DELAYS_MS[0]);

  expect(countImages()).toBe(0);
});

test('remounts a failed image on reconnection', async () => {
  const integrations = await renderImage();
  await act(async () => setOnline(integrations, false));
  failImage();

  await act(async () => setOnline(integrations, true));

  expect(countImages()).toBe(1);
});

test('keeps a loaded image mounted when the app goes offline', async () => {
  const integrations = await renderImage();
  const loadedImage = screen.UNSAFE_getByType(Image);

  await act(async () => setOnline(integrations, false));

  expect(screen.UNSAFE_getByType(Image) === loadedImage).toBe(true);
});
