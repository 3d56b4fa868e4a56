import type { MediaPicker, PickedFile } from '@/integrations/mediaPicker';

function openFileDialog(accept: string, multiple: boolean): Promise<PickedFile[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple, hidden: true });
    input.onchange = input.oncancel = () => {
      // A browser's FormData uploads only a File, so the result is the File itself with a uri.
      resolve(Array.from(input.files ?? [], (file) => Object.assign(file, { uri: URL.createObjectURL(file) })));
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
}

export const browserMediaPicker: MediaPicker = {
  pickImages: (maxCount) => openFileDialog('image/jpeg,image/png,image/webp', maxCount > 1),
  pickVideo: () => openFileDialog('video/mp4,video/quicktime', false),
};
