import AsyncStorage from '@react-native-async-storage/async-storage';

import { createHttpClient } from './httpClient';
import type { Integrations } from './Integrations';
import { createRealtimeClient } from './realtimeClient';

type PortableIntegrations = Pick<Integrations, 'apiUrl' | 'httpClient' | 'keyValueStorage' | 'realtimeClient'>;

/** The adapters that every entry point shares. */
export function createPortableIntegrations(apiUrl: string): PortableIntegrations {
  return {
    apiUrl,
    httpClient: createHttpClient(apiUrl),
    keyValueStorage: AsyncStorage,
    realtimeClient: createRealtimeClient(apiUrl),
  };
}
