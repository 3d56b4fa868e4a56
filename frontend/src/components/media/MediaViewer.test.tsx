import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { changeAppState } from '@test/appState';
import { buildCard } from '@test/factories/cards';
import { buildMedia } from '@test/factories/media';
import { CAPTURED_VIEW_URI } from '@test/fakes/fakeViewCapturer';
import { loadImages } from '@test/loadImages';
import { renderScreen } from '@test/renderScreen';

import { MediaViewer } from './MediaViewer';

const MEDIA = ['first', 'second', 'third'].map((id) => buildMedia({ id }));

function OpenViewer() {
  return <MediaViewer media={MEDIA} initialIndex={1} onClose={() => {}} />;
}

function OpenCardViewer() {
  const { template, fields, image } = buildCard();
  return (
    <MediaViewer media={[image]} card={{ template, fields, handle: 'kiki' }} initialIndex={0} onClose={() => {}} />
  );
}

async function renderWithDeniedPermission() {
  const result = await renderScreen(OpenViewer);
  result.photoLibrary.promptResult = 'denied';
  await result.user.press(screen.getByRole('button', { name: 'Save to device' }));
  return result;
}

test('opens at initialIndex', async () => {
  await renderScreen(OpenViewer);

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

test('saves the original of the displayed item', async () => {
  const { photoLibrary, user } = await renderScreen(OpenViewer);
  await user.press(screen.getByRole('button', { name: 'Next' }));

  await user.press(screen.getByRole('button', { name: 'Save to device' }));

  expect(photoLibrary.savedUris).toEqual(['https://api.test/media/third/original']);
});

test('disables Save until the image of a card has loaded', async () => {
  await renderScreen(OpenCardViewer);

  expect(screen.getByRole('button', { name: 'Save to device' })).toBeDisabled();
});

test('saves a card with its frame', async () => {
  const { photoLibrary, user } = await renderScreen(OpenCardViewer);
  loadImages();

  await user.press(screen.getByRole('button', { name: 'Save to device' }));

  expect(photoLibrary.savedUris).toEqual([CAPTURED_VIEW_URI]);
});

test('reports a failed save', async () => {
  const { photoLibrary, user } = await renderScreen(OpenViewer);
  photoLibrary.error = new Error('No space left');

  await user.press(screen.getByRole('button', { name: 'Save to device' }));

  expect(await screen.findByText(/That didn't save/)).toBeOnTheScreen();
});

test('hides Save after the permission is denied', async () => {
  await renderWithDeniedPermission();

  expect(screen.queryByRole('button', { name: 'Save to device' })).toBeNull();
});

test('links to the system settings after the permission is denied', async () => {
  const { user } = await renderWithDeniedPermission();

  await user.press(screen.getByRole('button', { name: 'Open settings' }));

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('restores Save when the app returns with the permission granted', async () => {
  const { photoLibrary } = await renderWithDeniedPermission();
  photoLibrary.permission = 'granted';

  await act(async () => changeAppState('active'));

  expect(screen.getByRole('button', { name: 'Save to device' })).toBeOnTheScreen();
});
