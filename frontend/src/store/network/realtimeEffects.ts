import { refetchMountedQueries } from '@/services/api';
import { meApi } from '@/services/me';

import { selectIsAccountActive } from '../account/currentUser';
import { selectAccessToken } from '../account/session';
import type { StoreEffect } from '../types';

const HANDSHAKE_RETRY_DELAY_MS = 3000;

export const maintainRealtimeConnection: StoreEffect = ({ dispatch, getState, startListening, integrations }) => {
  const { realtimeClient } = integrations;
  let hasAttemptedHandshake = false;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

  // Events published while the socket was down are lost, so the mounted queries refetch.
  function refetchAfterReconnection(): void {
    if (hasAttemptedHandshake) dispatch(refetchMountedQueries());
    hasAttemptedHandshake = true;
  }

  function updateConnection(): void {
    if (selectIsAccountActive(getState())) realtimeClient.connect(() => selectAccessToken(getState()));
    else realtimeClient.disconnect();
  }

  // GET /me detects a revoked token, a suspension or a pending deletion. Any other refusal is a temporary outage.
  function recoverFromRefusal(): void {
    hasAttemptedHandshake = true;
    void dispatch(meApi.endpoints.refreshMe.initiate(undefined, { track: false }));
    clearTimeout(retryTimeoutId);
    retryTimeoutId = setTimeout(updateConnection, HANDSHAKE_RETRY_DELAY_MS);
  }

  const subscriptions = [
    realtimeClient.onConnect(refetchAfterReconnection),
    realtimeClient.onHandshakeRefused(recoverFromRefusal),
    () => clearTimeout(retryTimeoutId),
    () => realtimeClient.disconnect(),
  ];
  startListening({
    predicate: (_action, state, previousState) => selectIsAccountActive(state) !== selectIsAccountActive(previousState),
    effect: updateConnection,
  });
  updateConnection();
  return subscriptions;
};
