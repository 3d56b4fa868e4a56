import NetInfo from '@react-native-community/netinfo';

import type { Unsubscribe } from '@/utils/subscriptions';

export interface NetworkMonitor {
  /** Calls `handler` with the current state, then on each change. */
  onConnectivityChange(handler: (isConnected: boolean) => void): Unsubscribe;
}

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // The default reachability URL belongs to a third party.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });

  return {
    onConnectivityChange: (handler) => NetInfo.addEventListener(({ isConnected }) => handler(isConnected !== false)),
  };
}
