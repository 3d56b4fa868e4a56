import { Image } from 'expo-image';

import { signedOut } from './session';
import type { AppThunk, ThunkExtra } from '../types';

/** Never rejects: a file that cannot be deleted must not prevent the other deletions or the sign-out. */
export async function eraseStorageAndCaches({ accountStorage, integrations }: ThunkExtra): Promise<void> {
  await Promise.allSettled([
    accountStorage.eraseAll(),
    integrations.mediaPicker.deleteCachedFiles(),
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
  ]);
}

/** Signs out, and erases the account's storage and the cached media. */
export function eraseDeviceData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, extra) => {
    dispatch(signedOut());
    // signedOut erases nothing if a 401 for the revoked token has already ended the session.
    await eraseStorageAndCaches(extra);
  };
}
