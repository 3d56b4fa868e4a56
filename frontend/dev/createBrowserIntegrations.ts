import { createPortableIntegrations } from '@/integrations/createPortableIntegrations';
import type { Integrations } from '@/integrations/Integrations';

import { browserMediaPicker } from './standIns/browserMediaPicker';
import { browserNetworkMonitor } from './standIns/browserNetworkMonitor';
import { browserPhotoLibrary } from './standIns/browserPhotoLibrary';
import { browserShareSheet } from './standIns/browserShareSheet';
import { browserTokenStorage } from './standIns/browserTokenStorage';
import { browserViewCapturer } from './standIns/browserViewCapturer';
import { createConsolePushService } from './standIns/consolePushService';
import { IframeEditorView } from './standIns/IframeEditorView';
import { enableMouseSwipes } from './standIns/mouseSwipes';
import { createStubBillingService } from './standIns/stubBillingService';

export function createBrowserIntegrations(apiUrl: string): Integrations {
  const portableIntegrations = createPortableIntegrations(apiUrl);
  enableMouseSwipes();
  return {
    ...portableIntegrations,
    billingService: createStubBillingService(),
    EditorView: IframeEditorView,
    mediaPicker: browserMediaPicker,
    networkMonitor: browserNetworkMonitor,
    photoLibrary: browserPhotoLibrary,
    pushService: createConsolePushService(portableIntegrations.realtimeClient),
    shareSheet: browserShareSheet,
    tokenStorage: browserTokenStorage,
    viewCapturer: browserViewCapturer,
  };
}
