import { FakeHttpClient } from './fakes/FakeHttpClient';
import { FakeNetworkMonitor } from './fakes/FakeNetworkMonitor';
import { FakeRealtimeServer } from './fakes/FakeRealtimeServer';
import { createInMemoryKeyValueStorage, createInMemoryTokenStorage } from './fakes/inMemoryStorage';

export function createFakeIntegrations() {
  return {
    apiUrl: 'https://api.test',
    httpClient: new FakeHttpClient(),
    keyValueStorage: createInMemoryKeyValueStorage(),
    networkMonitor: new FakeNetworkMonitor(),
    realtimeClient: new FakeRealtimeServer(),
    tokenStorage: createInMemoryTokenStorage(),
  };
}

export type FakeIntegrations = ReturnType<typeof createFakeIntegrations>;

/** Switches HTTP, the socket and the network monitor together, as airplane mode does. */
export function setOnline({ httpClient, realtimeClient, networkMonitor }: FakeIntegrations, isOnline: boolean) {
  httpClient.isReachable = isOnline;
  networkMonitor.setConnected(isOnline);
  if (isOnline) realtimeClient.connect();
  else realtimeClient.disconnect();
}
