import { isAnyOf, type Action } from '@reduxjs/toolkit';
import { isFuture } from 'date-fns';

import type { Integrations } from '@/integrations/Integrations';
import { sessionExpired } from '@/services/actions';
import { authApi } from '@/services/auth';
import { decodeAccessToken } from '@/utils/accessTokens';

import { eraseStorageAndCaches } from './eraseDeviceData';
import { deletePersistedApiCache } from '../network/apiCachePersistence';
import { openStore, type Credentials, type StoreHandle } from '../openStore';
import { signedOut } from './session';
import type { AppStore } from '../types';

const isSignIn = authApi.endpoints.verifySignInCode.matchFulfilled;

/**
 * Opens a new store after each sign-in and sign-out, until `signal` aborts. A late response or timer can
 * then reach only the store of the account that started it.
 */
export async function runSessionLifecycle(
  integrations: Integrations,
  onStoreOpened: (store: AppStore) => void,
  signal: AbortSignal,
): Promise<void> {
  let credentials = await readCredentials(integrations);
  while (!signal.aborted) {
    const handle = await openStore(integrations, credentials);
    if (signal.aborted) return handle.closeStore();
    onStoreOpened(handle.store);
    const action = await waitForSessionChange(handle, signal);
    handle.closeStore();
    if (action) credentials = await persistSessionChange(handle, action);
  }
}

async function readCredentials({ tokenStorage }: Integrations): Promise<Credentials | null> {
  // SecureStore rejects if it cannot decrypt the value. The next sign-in overwrites it.
  const accessToken = await tokenStorage.readToken().catch(() => null);
  return accessToken && isFuture(decodeAccessToken(accessToken).expiresAt) ? { accessToken } : null;
}

function waitForSessionChange({ context }: StoreHandle, signal: AbortSignal): Promise<Action | null> {
  return new Promise((resolve) => {
    context.startListening({
      matcher: isAnyOf(isSignIn, signedOut, sessionExpired),
      effect: (action) => resolve(action),
    });
    signal.addEventListener('abort', () => resolve(null));
  });
}

/** Returns the credentials of the next store. Drafts and the outbox survive a sign-out that the user did not choose. */
async function persistSessionChange({ context }: StoreHandle, action: Action): Promise<Credentials | null> {
  const { integrations, accountStorage } = context;
  if (isSignIn(action)) {
    await integrations.tokenStorage.writeToken(action.payload.accessToken);
    return action.payload;
  }
  await integrations.tokenStorage.deleteToken();
  await (signedOut.match(action) ? eraseStorageAndCaches(context) : deletePersistedApiCache(accountStorage));
  return null;
}
