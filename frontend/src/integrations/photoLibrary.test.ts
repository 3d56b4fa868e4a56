import { File, Paths } from 'expo-file-system';
import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';

import { devicePhotoLibrary } from './photoLibrary';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

function saveRemoteVideo() {
  return devicePhotoLibrary.saveRemoteFile('https://api.test/media/1/original', 'clip.mp4');
}

test('requests write access only', async () => {
  await devicePhotoLibrary.requestPermission();

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

test.each([
  ['undetermined', false],
  ['granted', false],
  ['denied', true],
])('reports the status %s as denied: %s', async (status, expected) => {
  jest.mocked(getPermissionsAsync).mockResolvedValue({ status });

  expect(await devicePhotoLibrary.isPermissionDenied()).toBe(expected);
});

test('adds the downloaded file to the library', async () => {
  await saveRemoteVideo();

  expect(Asset.create).toHaveBeenLastCalledWith(new File(Paths.cache, 'clip.mp4').uri);
});

test('deletes the download if the library refuses it', async () => {
  jest.mocked(Asset.create).mockRejectedValueOnce(new Error('No space left'));

  await expect(saveRemoteVideo()).rejects.toThrow('No space left');

  expect(new File(Paths.cache, 'clip.mp4').exists).toBe(false);
});
