import { createReadStream } from 'node:fs';
import path from 'node:path';

import type { Account } from './accounts';

export function getArtworkPath(relativePath: string) {
  return path.join(__dirname, '../../../backend/dev/artwork', relativePath);
}

/** Uploads an image as `account` and returns its media id. */
export async function uploadArtwork(account: Account, relativePath: string): Promise<string> {
  const file = createReadStream(getArtworkPath(relativePath));
  const response = await account.api.post('/media', { multipart: { file } });
  return (await response.json()).id;
}
