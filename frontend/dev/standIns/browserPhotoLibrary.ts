import type { PhotoLibrary } from '@/integrations/photoLibrary';

async function downloadFile(url: string, fileName = 'penlight'): Promise<void> {
  // The copy that an <img> element cached has no CORS headers.
  const response = await fetch(url, { cache: 'no-store' });
  if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
  const href = URL.createObjectURL(await response.blob());
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

export const browserPhotoLibrary: PhotoLibrary = {
  isPermissionDenied: async () => false,
  requestPermission: async () => true,
  saveLocalFile: downloadFile,
  saveRemoteFile: downloadFile,
};
