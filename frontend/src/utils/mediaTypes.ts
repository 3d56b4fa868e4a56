export function isVideoMime(mime: string): boolean {
  return mime.startsWith('video/');
}
