import { createPortableIntegrations } from '@/integrations/createPortableIntegrations';
import type { Integrations } from '@/integrations/Integrations';

import { browserNetworkMonitor } from './standIns/browserNetworkMonitor';
import { browserTokenStorage } from './standIns/browserTokenStorage';

export function createBrowserIntegrations(apiUrl: string): Integrations {
  const portableIntegrations = createPortableIntegrations(apiUrl);
  return {
    ...portableIntegrations,
    networkMonitor: browserNetworkMonitor,
    tokenStorage: browserTokenStorage,
  };
}
