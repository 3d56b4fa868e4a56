import { configureStore, createListenerMiddleware, type Reducer } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED, rememberEnhancer, type Driver } from 'redux-remember';

import type { Integrations } from '@/integrations/Integrations';
import { api } from '@/services/api';
import type { MeResponse } from '@/services/generated/schema';
import { decodeAccessToken } from '@/utils/accessTokens';

import { createAccountStorage } from './account/accountStorage';
import { currentUserReceived } from './account/currentUser';
import { ACCOUNT_EFFECTS, DEVICE_EFFECTS } from './effects';
import { restoreApiCache } from './network/apiCachePersistence';
import { preferencesSlice } from './preferences';
import { PERSISTED_SLICE_NAMES, rootReducer, type RootState } from './rootReducer';
import type { AppStore, EffectContext, ThunkExtra } from './types';

export type Credentials = { accessToken: string; user?: MeResponse };
export type StoreHandle = { store: AppStore; context: EffectContext; closeStore: () => void };

// The API cache is restored separately, so that an interrupted query does not return as pending.
const rehydratingReducer: Reducer<RootState, { type: string; payload?: unknown }, Partial<RootState>> = (
  state,
  action,
) => {
  const nextState = rootReducer(state, action);
  return action.type === REMEMBER_REHYDRATED ? { ...(action.payload as RootState), api: nextState.api } : nextState;
};

function createPersistenceDriver({ integrations, accountStorage }: ThunkExtra): Driver {
  const selectStorage = (sliceName: string) =>
    sliceName === preferencesSlice.name ? integrations.keyValueStorage : accountStorage;
  return {
    getItem: (sliceName) => selectStorage(sliceName).getItem(sliceName),
    setItem: (sliceName, value) => selectStorage(sliceName).setItem(sliceName, value),
  };
}

/** Creates the store of one account, or the signed-out store if `credentials` is null, and restores its state. */
export async function openStore(integrations: Integrations, credentials: Credentials | null): Promise<StoreHandle> {
  const userId = credentials ? decodeAccessToken(credentials.accessToken).userId : 'anonymous';
  const extra: ThunkExtra = {
    integrations,
    accountStorage: createAccountStorage(integrations.keyValueStorage, userId),
  };
  const listeners = createListenerMiddleware();

  const store = configureStore({
    reducer: rehydratingReducer,
    preloadedState: { session: { accessToken: credentials?.accessToken ?? null } },
    // The two disabled checks traverse the whole cache on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: extra }, immutableCheck: false, serializableCheck: false })
        .prepend(listeners.middleware)
        .concat(api.middleware),
    enhancers: (getDefaultEnhancers) =>
      getDefaultEnhancers().prepend(
        rememberEnhancer(createPersistenceDriver(extra), PERSISTED_SLICE_NAMES, { prefix: '' }),
      ),
  });

  await new Promise((resolve) => listeners.startListening({ type: REMEMBER_REHYDRATED, effect: resolve }));
  await store.dispatch(restoreApiCache());
  if (credentials?.user) store.dispatch(currentUserReceived(credentials.user));

  const context: EffectContext = {
    ...extra,
    dispatch: store.dispatch,
    getState: store.getState,
    startListening: listeners.startListening.withTypes(),
  };
  const effects = credentials ? [...DEVICE_EFFECTS, ...ACCOUNT_EFFECTS] : DEVICE_EFFECTS;
  const subscriptions = effects.flatMap((startEffect) => startEffect(context));

  function closeStore(): void {
    listeners.clearListeners();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  return { store, context, closeStore };
}
