import { createPortableIntegrations } from './createPortableIntegrations';
import { RichTextEditorView } from './EditorView';
import type { Integrations } from './Integrations';
import { systemMediaPicker } from './mediaPicker';
import { createNetworkMonitor } from './networkMonitor';
import { devicePhotoLibrary } from './photoLibrary';
import { createPushService } from './pushService';
import { systemShareSheet } from './shareSheet';
import { secureTokenStorage } from './tokenStorage';
import { nativeViewCapturer } from './viewCapturer';

export function createDeviceIntegrations(apiUrl: string): Integrations {
  const portableIntegrations = createPortableIntegrations(apiUrl);
  return {
    ...portableIntegrations,
    // The app includes no billing library.
    billingService: null,
    EditorView: RichTextEditorView,
    mediaPicker: systemMediaPicker,
    networkMonitor: createNetworkMonitor(apiUrl),
    photoLibrary: devicePhotoLibrary,
    pushService: createPushService(portableIntegrations.realtimeClient),
    shareSheet: systemShareSheet,
    tokenStorage: secureTokenStorage,
    viewCapturer: nativeViewCapturer,
  };
}
