import { isRejectedWithValue } from '@reduxjs/toolkit';
import { differenceInDays, isPast } from 'date-fns';
import { getCalendars } from 'expo-localization';

import { hasErrorCode } from '@/integrations/apiResult';
import { sessionExpired } from '@/services/actions';
import { authApi } from '@/services/auth';
import { meApi } from '@/services/me';
import { decodeAccessToken } from '@/utils/accessTokens';
import { onAppForeground, startInterval } from '@/utils/subscriptions';

import { selectAccessToken } from './session';
import { hasComeOnline } from '../network/connectivity';
import type { AppThunk, StoreEffect } from '../types';

const TOKEN_CHECK_INTERVAL_MS = 60_000;
const RENEWAL_THRESHOLD_DAYS = 23;

function renewExpiringToken(): AppThunk {
  return (dispatch, getState) => {
    const accessToken = selectAccessToken(getState());
    if (!accessToken) return;
    const { expiresAt } = decodeAccessToken(accessToken);
    if (isPast(expiresAt)) {
      dispatch(sessionExpired());
    } else if (differenceInDays(expiresAt, new Date()) < RENEWAL_THRESHOLD_DAYS) {
      void dispatch(authApi.endpoints.renewAccessToken.initiate(undefined, { track: false }));
    }
  };
}

/** Keeps the access token, the current user and the server's copy of the device time zone up to date. */
export const maintainAccount: StoreEffect = ({ dispatch, startListening, integrations }) => {
  function synchronizeAccount(): void {
    dispatch(renewExpiringToken());
    // The response also refreshes the current user.
    void dispatch(meApi.endpoints.updateMe.initiate({ timeZone: getCalendars()[0].timeZone }, { track: false }));
  }

  startListening({
    matcher: authApi.endpoints.renewAccessToken.matchFulfilled,
    effect: ({ payload }) => integrations.tokenStorage.writeToken(payload.accessToken),
  });
  startListening({
    predicate: (action) =>
      isRejectedWithValue(action) &&
      (hasErrorCode(action.payload, 'account_suspended') || hasErrorCode(action.payload, 'deletion_pending')),
    effect: () => void dispatch(meApi.endpoints.refreshMe.initiate(undefined, { track: false })),
  });
  startListening({ predicate: hasComeOnline, effect: synchronizeAccount });
  synchronizeAccount();
  return [
    onAppForeground(synchronizeAccount),
    startInterval(() => dispatch(renewExpiringToken()), TOKEN_CHECK_INTERVAL_MS),
  ];
};
