import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, VideoExportPreset, type ImagePickerAsset } from 'expo-image-picker';

import { MAX_UPLOAD_BYTES } from '@/services/generated/constraints';

const MAX_IMAGE_DIMENSION = 2560;
const COMPRESSION_QUALITY = 0.9;
const TRANSPARENT_MIME_TYPES = ['image/png', 'image/webp'];
const SUPPORTED_MIME_TYPES = ['image/jpeg', ...TRANSPARENT_MIME_TYPES];
// On both platforms, the two modules write their output to these subdirectories of the cache.
const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

/** A local file, in the shape that React Native's FormData uploads. `type` is a MIME type and `size` is in bytes. */
export type PickedFile = { uri: string; name: string; type: string; size: number };

/** Picking resolves with an empty array if the user cancels. */
export interface MediaPicker {
  pickImages(maxCount: number): Promise<PickedFile[]>;
  pickVideo(): Promise<PickedFile[]>;
  /** Deletes the app's temporary copies of every file that was picked. */
  deleteCachedFiles(): Promise<void>;
}

function describeFile(uri: string, type: string): PickedFile {
  const { name, size } = new File(uri);
  return { uri, name, type, size };
}

/** Converts and scales down an image that the server would refuse or reduce, such as a HEIC photo. */
async function prepareImage({ uri, width, height, mimeType = '' }: ImagePickerAsset): Promise<PickedFile> {
  const original = describeFile(uri, mimeType);
  const needsResize = Math.max(width, height) > MAX_IMAGE_DIMENSION;
  const isAccepted = SUPPORTED_MIME_TYPES.includes(mimeType) && original.size <= MAX_UPLOAD_BYTES.image;
  if (isAccepted && !needsResize) return original;

  const context = ImageManipulator.manipulate(uri);
  if (needsResize) context.resize(width > height ? { width: MAX_IMAGE_DIMENSION } : { height: MAX_IMAGE_DIMENSION });
  const image = await context.renderAsync();
  const format = TRANSPARENT_MIME_TYPES.includes(mimeType) ? SaveFormat.WEBP : SaveFormat.JPEG;
  const result = await image.saveAsync({ format, compress: COMPRESSION_QUALITY });
  image.release();
  context.release();
  return describeFile(result.uri, `image/${format}`);
}

/** Uses the system picker, which needs no photo library permission. */
export const systemMediaPicker: MediaPicker = {
  async pickImages(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    const files = [];
    // Sequential, so that one full-resolution bitmap is in memory at a time.
    for (const asset of assets ?? []) files.push(await prepareImage(asset));
    return files;
  },

  async pickVideo() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'videos',
      // On iOS the default, Passthrough, returns 4K originals and prompts for the photo library permission.
      videoExportPreset: VideoExportPreset.H264_1280x720,
    });
    return (assets ?? []).map(({ uri, mimeType = 'video/mp4' }) => describeFile(uri, mimeType));
  },

  async deleteCachedFiles() {
    for (const directoryName of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },
};
