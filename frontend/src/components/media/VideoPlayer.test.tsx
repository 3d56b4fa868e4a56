import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildMedia } from '@test/factories/media';
import { renderScreen } from '@test/renderScreen';

import { VideoPlayer } from './VideoPlayer';

function VideoScreen() {
  return <VideoPlayer media={buildMedia({ mime: 'video/mp4', durationSec: 4 })} />;
}

function getPlayer() {
  return screen.getByLabelText('Video player').props.player;
}

async function startPlayback() {
  const { user } = await renderScreen(VideoScreen);
  await user.press(screen.getByRole('button', { name: 'Play video' }));
  return user;
}

test('plays the video on a press', async () => {
  await startPlayback();

  expect(getPlayer()).toMatchObject({ source: 'https://api.test/media/media-1/original', playing: true });
});

test('pauses when another screen opens', async () => {
  await startPlayback();
  const player = getPlayer();

  await act(async () => router.push('/settings'));

  expect(player.playing).toBe(false);
});

test('creates a new player on Retry after a playback error', async () => {
  const user = await startPlayback();
  const failedPlayer = getPlayer();
  act(() => failedPlayer.emit('statusChange', { status: 'error' }));

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(getPlayer()).not.toBe(failedPlayer);
});
