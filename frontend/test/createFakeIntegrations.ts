import { FakeBillingService } from './fakes/FakeBillingService';
import { createFakeEditorPage } from './fakes/FakeEditorPage';
import { FakeHttpClient } from './fakes/FakeHttpClient';
import { FakeMediaPicker } from './fakes/FakeMediaPicker';
import { FakeNetworkMonitor } from './fakes/FakeNetworkMonitor';
import { FakePhotoLibrary } from './fakes/FakePhotoLibrary';
import { FakePushService } from './fakes/FakePushService';
import { FakeRealtimeServer } from './fakes/FakeRealtimeServer';
import { FakeShareSheet } from './fakes/FakeShareSheet';
import { fakeViewCapturer } from './fakes/fakeViewCapturer';
import { createInMemoryKeyValueStorage, createInMemoryTokenStorage } from './fakes/inMemoryStorage';

export function createFakeIntegrations() {
  return {
    ...createFakeEditorPage(),
    apiUrl: 'https://api.test',
    billingService: new FakeBillingService(),
    httpClient: new FakeHttpClient(),
    keyValueStorage: createInMemoryKeyValueStorage(),
    mediaPicker: new FakeMediaPicker(),
    networkMonitor: new FakeNetworkMonitor(),
    photoLibrary: new FakePhotoLibrary(),
    pushService: new FakePushService(),
    realtimeClient: new FakeRealtimeServer(),
    shareSheet: new FakeShareSheet(),
    tokenStorage: createInMemoryTokenStorage(),
    viewCapturer: fakeViewCapturer,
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
