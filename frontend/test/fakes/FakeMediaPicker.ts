import type { MediaPicker, PickedFile } from '@/integrations/mediaPicker';

export function buildPickedFile(overrides: Partial<PickedFile> = {}): PickedFile {
  return { uri: 'file:///cache/photo.jpg', name: 'photo.jpg', type: 'image/jpeg', size: 1000, ...overrides };
}

/** Resolves with `images` or `video`. */
export class FakeMediaPicker implements MediaPicker {
  images = [buildPickedFile()];
  video = buildPickedFile({ uri: 'file:///cache/clip.mp4', name: 'clip.mp4', type: 'video/mp4' });
  hasCachedFiles = false;

  async pickImages() {
    this.hasCachedFiles = true;
    return this.images;
  }

  async pickVideo() {
    this.hasCachedFiles = true;
    return [this.video];
  }

  async deleteCachedFiles() {
    this.hasCachedFiles = false;
  }
}
