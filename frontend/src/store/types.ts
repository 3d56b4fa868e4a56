import type { Store, ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';

import type { Integrations } from '@/integrations/Integrations';
import type { Unsubscribe } from '@/utils/subscriptions';

import type { AccountStorage } from './account/accountStorage';
import type { RootState } from './rootReducer';

export type ThunkExtra = { integrations: Integrations; accountStorage: AccountStorage };
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;

export type EffectContext = ThunkExtra & {
  dispatch: AppDispatch;
  getState: () => RootState;
  /** Listeners are removed and cancelled when the store closes. */
  startListening: TypedStartListening<RootState, AppDispatch>;
};

/** Background work that lasts as long as a store. It returns the subscriptions to end when the store closes. */
export type StoreEffect = (context: EffectContext) => Unsubscribe[];
