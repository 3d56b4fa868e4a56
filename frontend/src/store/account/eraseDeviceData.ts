import { Image } from 'expo-image';

import type { AccountStorage } from './accountStorage';
import { signedOut } from './session';
import type { AppThunk } from '../types';

export async function eraseStorageAndImageCache(accountStorage: AccountStorage): Promise<void> {
  await Promise.all([accountStorage.eraseAll(), Image.clearDiskCache(), Image.clearMemoryCache()]);
}

/** Signs out, and erases the account's storage and the cached images. */
export function eraseDeviceData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { accountStorage }) => {
    dispatch(signedOut());
    // signedOut erases nothing if a 401 for the revoked token has already ended the session.
    await eraseStorageAndImageCache(accountStorage);
  };
}
