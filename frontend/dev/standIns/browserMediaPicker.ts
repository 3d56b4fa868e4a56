import type { MediaPicker, PickedFile } from '@/integrations/mediaPicker';

const objectUrls: string[] = [];

function describeFile(file: File): PickedFile {
  const uri = URL.createObjectURL(file);
  objectUrls.push(uri);
  // A browser's FormData uploads only a File, so the result is the File itself with a uri.
  return Object.assign(file, { uri });
}

function openFileDialog(accept: string, multiple: boolean): Promise<PickedFile[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple, hidden: true });
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? [], describeFile));
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
}

export const browserMediaPicker: MediaPicker = {
  pickImages: (maxCount) => openFileDialog('image/jpeg,image/png,image/webp', maxCount > 1),
  pickVideo: () => openFileDialog('video/mp4,video/quicktime', false),
  deleteCachedFiles: async () => objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
};
