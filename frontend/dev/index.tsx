import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Suspense, use } from 'react';
import { Platform } from 'react-native';

import { AppRoot } from '@/AppRoot';
import type { Integrations } from '@/integrations/Integrations';

import { PushBanner } from './standIns/PushBanner';

// A phone reaches the API on the machine that serves the bundle.
const devServerHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${devServerHost}:8000`;

// The imports are dynamic because some native modules throw when a browser imports them.
async function loadIntegrations(): Promise<Integrations> {
  return Platform.OS === 'web'
    ? (await import('./createBrowserIntegrations')).createBrowserIntegrations(apiUrl)
    : (await import('./createPhoneIntegrations')).createPhoneIntegrations(apiUrl);
}

const integrationsPromise = loadIntegrations();

function DevApp() {
  return <AppRoot integrations={use(integrationsPromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
    <PushBanner />
  </Suspense>
));
