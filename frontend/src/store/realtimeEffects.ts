import { refetchMountedQueries } from '@/services/api';
import { meApi } from '@/services/me';

import { selectIsAccountActive } from './currentUser';
import { selectAccessToken } from './session';
import type { StoreEffect } from './types';

export const maintainRealtimeConnection: StoreEffect = ({ dispatch, getState, startListening, integrations }) => {
  const { realtimeClient } = integrations;
  let hasConnected = false;

  // Events published while the socket was down are lost, so the mounted queries refetch.
  function refetchAfterReconnection(): void {
    if (hasConnected) dispatch(refetchMountedQueries());
    hasConnected = true;
  }

  function updateConnection(): void {
    if (selectIsAccountActive(getState())) realtimeClient.connect(() => selectAccessToken(getState()));
    else realtimeClient.disconnect();
  }

  const subscriptions = [
    realtimeClient.onConnect(refetchAfterReconnection),
    // GET /me tells a revoked token from a suspension or a pending deletion.
    realtimeClient.onHandshakeRefused(() => dispatch(meApi.endpoints.refreshMe.initiate(undefined, { track: false }))),
    () => realtimeClient.disconnect(),
  ];
  startListening({
    predicate: (_action, state, previousState) => selectIsAccountActive(state) !== selectIsAccountActive(previousState),
    effect: updateConnection,
  });
  updateConnection();
  return subscriptions;
};
