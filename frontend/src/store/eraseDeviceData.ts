import { Image } from 'expo-image';

import { signedOut } from './session';
import type { AppThunk } from './types';

/** Signs out, and erases the account's storage and the cached images. */
export function eraseDeviceData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { accountStorage }) => {
    dispatch(signedOut());
    // signedOut erases nothing if a 401 for the revoked token has already ended the session.
    await accountStorage.eraseAll();
    await Image.clearDiskCache();
  };
}
