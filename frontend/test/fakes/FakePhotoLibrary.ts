import type { PhotoLibrary } from '@/integrations/photoLibrary';

/** A prompt sets an undetermined `permission` to `promptResult`. Saving rejects with `error` if that is set. */
export class FakePhotoLibrary implements PhotoLibrary {
  permission: 'granted' | 'denied' | null = null;
  promptResult: 'granted' | 'denied' = 'granted';
  error: Error | null = null;
  savedUris: string[] = [];

  async isPermissionDenied() {
    return this.permission === 'denied';
  }

  async requestPermission() {
    this.permission ??= this.promptResult;
    return this.permission === 'granted';
  }

  async saveLocalFile(uri: string) {
    if (this.error) throw this.error;
    this.savedUris.push(uri);
  }

  saveRemoteFile(url: string) {
    return this.saveLocalFile(url);
  }
}
