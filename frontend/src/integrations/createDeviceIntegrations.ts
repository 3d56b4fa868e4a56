import { createPortableIntegrations } from './createPortableIntegrations';
import type { Integrations } from './Integrations';
import { systemMediaPicker } from './mediaPicker';
import { createNetworkMonitor } from './networkMonitor';
import { devicePhotoLibrary } from './photoLibrary';
import { secureTokenStorage } from './tokenStorage';

export function createDeviceIntegrations(apiUrl: string): Integrations {
  const portableIntegrations = createPortableIntegrations(apiUrl);
  return {
    ...portableIntegrations,
    mediaPicker: systemMediaPicker,
    networkMonitor: createNetworkMonitor(apiUrl),
    photoLibrary: devicePhotoLibrary,
    tokenStorage: secureTokenStorage,
  };
}
