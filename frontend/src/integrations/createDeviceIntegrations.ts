import { createPortableIntegrations } from './createPortableIntegrations';
import type { Integrations } from './Integrations';
import { createNetworkMonitor } from './networkMonitor';
import { secureTokenStorage } from './tokenStorage';

export function createDeviceIntegrations(apiUrl: string): Integrations {
  const portableIntegrations = createPortableIntegrations(apiUrl);
  return {
    ...portableIntegrations,
    networkMonitor: createNetworkMonitor(apiUrl),
    tokenStorage: secureTokenStorage,
  };
}
