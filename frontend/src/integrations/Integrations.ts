import type { HttpClient } from './httpClient';
import type { KeyValueStorage } from './keyValueStorage';
import type { NetworkMonitor } from './networkMonitor';
import type { RealtimeClient } from './realtimeClient';
import type { TokenStorage } from './tokenStorage';

/** Every external system that the app uses. An entry point selects the adapters and passes them to AppRoot. */
export type Integrations = {
  apiUrl: string;
  httpClient: HttpClient;
  keyValueStorage: KeyValueStorage;
  networkMonitor: NetworkMonitor;
  realtimeClient: RealtimeClient;
  tokenStorage: TokenStorage;
};
