import { createPortableIntegrations } from '@/integrations/createPortableIntegrations';
import type { Integrations } from '@/integrations/Integrations';

import { browserMediaPicker } from './standIns/browserMediaPicker';
import { browserNetworkMonitor } from './standIns/browserNetworkMonitor';
import { browserPhotoLibrary } from './standIns/browserPhotoLibrary';
import { browserTokenStorage } from './standIns/browserTokenStorage';

export function createBrowserIntegrations(apiUrl: string): Integrations {
  const portableIntegrations = createPortableIntegrations(apiUrl);
  return {
    ...portableIntegrations,
    mediaPicker: browserMediaPicker,
    networkMonitor: browserNetworkMonitor,
    photoLibrary: browserPhotoLibrary,
    tokenStorage: browserTokenStorage,
  };
}
