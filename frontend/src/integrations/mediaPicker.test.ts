import { Directory, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { systemMediaPicker } from './mediaPicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn(), VideoExportPreset: {} }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
}));
jest.mock('expo-file-system', () => ({
  ...jest.requireActual('expo-file-system'),
  File: function (uri) {
    return { name: uri.split('/').pop(), size: uri.includes('oversized') ? 11 * 1024 * 1024 : 1000 };
  },
}));

function stubPickedAsset(overrides) {
  const asset = { uri: 'file:///original', width: 800, height: 600, mimeType: 'image/jpeg', ...overrides };
  const image = { saveAsync: async ({ format }) => ({ uri: `file:///converted.${format}` }), release() {} };
  const context = { resize: jest.fn(), renderAsync: async () => image, release() {} };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return context;
}

test('returns a small JPEG unchanged', async () => {
  stubPickedAsset({});

  expect(await systemMediaPicker.pickImages(1)).toEqual([
    { uri: 'file:///original', name: 'original', type: 'image/jpeg', size: 1000 },
  ]);
});

test('converts HEIC to JPEG', async () => {
  stubPickedAsset({ mimeType: 'image/heic' });

  expect(await systemMediaPicker.pickImages(1)).toMatchObject([{ uri: 'file:///converted.jpeg', type: 'image/jpeg' }]);
});

test('converts a PNG over the size limit to WebP, which keeps transparency', async () => {
  stubPickedAsset({ uri: 'file:///oversized', mimeType: 'image/png' });

  expect(await systemMediaPicker.pickImages(1)).toMatchObject([{ type: 'image/webp' }]);
});

test.each([
  [{ width: 8000, height: 6000 }, { width: 2560 }],
  [{ width: 6000, height: 8000 }, { height: 2560 }],
])('scales down the longer side of %j', async (size, expectedSize) => {
  const context = stubPickedAsset(size);

  await systemMediaPicker.pickImages(1);

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('returns a video with its MIME type', async () => {
  stubPickedAsset({ mimeType: 'video/quicktime' });

  expect(await systemMediaPicker.pickVideo()).toMatchObject([{ uri: 'file:///original', type: 'video/quicktime' }]);
});

test('returns no files after cancellation', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await systemMediaPicker.pickImages(4)).toEqual([]);
});

test.each([
  ['ImagePicker', false],
  ['ImageManipulator', false],
  ['fonts', true],
])('after deleteCachedFiles, the cache directory %s exists: %s', async (directoryName, expected) => {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create();

  await systemMediaPicker.deleteCachedFiles();

  expect(directory.exists).toBe(expected);
});
