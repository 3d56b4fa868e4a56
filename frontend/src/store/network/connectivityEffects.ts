import { connectivityChanged } from '@/services/actions';
import { refetchMountedQueries } from '@/services/api';
import { healthApi } from '@/services/health';
import { startInterval } from '@/utils/subscriptions';

import { hasComeOnline, selectIsOnline } from './connectivity';
import type { StoreEffect } from '../types';

const HEALTH_POLL_INTERVAL_MS = 4000;

export const monitorConnectivity: StoreEffect = ({ dispatch, getState, startListening, integrations }) => {
  // A timeout marks the app offline while the network stays connected, so only a response can reverse it.
  function pollWhileOffline(): void {
    if (!selectIsOnline(getState()))
      void dispatch(healthApi.endpoints.checkHealth.initiate(undefined, { track: false }));
  }

  startListening({
    predicate: hasComeOnline,
    effect: () => void dispatch(refetchMountedQueries()),
  });
  return [
    integrations.networkMonitor.onConnectivityChange((isConnected) => dispatch(connectivityChanged(isConnected))),
    startInterval(pollWhileOffline, HEALTH_POLL_INTERVAL_MS),
  ];
};
