import { File, Paths } from 'expo-file-system';
import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';

export interface PhotoLibrary {
  isPermissionDenied(): Promise<boolean>;
  /** Resolves with whether the app may add to the library. */
  requestPermission(): Promise<boolean>;
  saveLocalFile(uri: string): Promise<void>;
  /** The library derives the media type from the extension of `fileName`. */
  saveRemoteFile(url: string, fileName: string): Promise<void>;
}

// writeOnly, and none of Android's read permissions.
const WRITE_ONLY_ACCESS: Parameters<typeof getPermissionsAsync> = [true, []];

export const devicePhotoLibrary: PhotoLibrary = {
  isPermissionDenied: async () => (await getPermissionsAsync(...WRITE_ONLY_ACCESS)).status === 'denied',
  requestPermission: async () => (await requestPermissionsAsync(...WRITE_ONLY_ACCESS)).granted,

  async saveLocalFile(uri) {
    await Asset.create(uri);
  },

  async saveRemoteFile(url, fileName) {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), { idempotent: true });
    try {
      await Asset.create(file.uri);
    } finally {
      file.delete();
    }
  },
};
