import type { ComponentType } from 'react';

import type { BillingService } from './billingService';
import type { EditorViewProps } from './EditorView';
import type { HttpClient } from './httpClient';
import type { KeyValueStorage } from './keyValueStorage';
import type { MediaPicker } from './mediaPicker';
import type { NetworkMonitor } from './networkMonitor';
import type { PhotoLibrary } from './photoLibrary';
import type { PushService } from './pushService';
import type { RealtimeClient } from './realtimeClient';
import type { ShareSheet } from './shareSheet';
import type { TokenStorage } from './tokenStorage';
import type { ViewCapturer } from './viewCapturer';

/** Every external system that the app uses. An entry point selects the adapters and passes them to AppRoot. */
export type Integrations = {
  apiUrl: string;
  /** Null if purchases are unavailable. */
  billingService: BillingService | null;
  EditorView: ComponentType<EditorViewProps>;
  httpClient: HttpClient;
  keyValueStorage: KeyValueStorage;
  mediaPicker: MediaPicker;
  networkMonitor: NetworkMonitor;
  photoLibrary: PhotoLibrary;
  pushService: PushService;
  realtimeClient: RealtimeClient;
  shareSheet: ShareSheet;
  tokenStorage: TokenStorage;
  viewCapturer: ViewCapturer;
};
