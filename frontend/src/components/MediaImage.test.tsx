import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { setOnline } from '@test/createFakeIntegrations';
import { buildMedia } from '@test/factories/media';
import { renderScreen } from '@test/renderScreen';

import { MediaImage } from './MediaImage';

const renderImage = (props = {}) => renderScreen(() => <MediaImage media={buildMedia()} {...props} />);
const getImage = () => screen.UNSAFE_getByType(Image);

async function reconnect(integrations) {
  await act(async () => setOnline(integrations, false));
  await act(async () => setOnline(integrations, true));
}

test('draws the original over the thumbnail', async () => {
  await renderImage({ variant: 'original' });

  expect(screen.UNSAFE_getAllByType(Image).map((image) => image.props.source.uri)).toEqual([
    'https://api.test/media/media-1/thumbnail',
    'https://api.test/media/media-1/original',
  ]);
});

test('remounts a failed image on reconnection', async () => {
  const integrations = await renderImage();
  const failedImage = getImage();
  act(() => failedImage.props.onError());

  await reconnect(integrations);

  expect(getImage() === failedImage).toBe(false);
});

test('keeps an image that loaded after a failure visible while offline', async () => {
  const integrations = await renderImage();
  act(() => getImage().props.onError());
  await reconnect(integrations);
  act(() => getImage().props.onLoad());

  await act(async () => setOnline(integrations, false));

  expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(1);
});
