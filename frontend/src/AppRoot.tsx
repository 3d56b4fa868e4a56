import './global.css';

import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { FONT_ASSETS } from '@/constants/fontAssets';
import type { Integrations } from '@/integrations/Integrations';
import { runSessionLifecycle } from '@/store/account/sessionLifecycle';
import type { AppStore } from '@/store/types';

import { AppProviders } from './AppProviders';

// A constant element, because each render of ExpoRoot remounts the navigators, which discards a pending link.
const ROUTER_ELEMENT = <ExpoRoot context={require.context('./app')} />;

void SplashScreen.preventAutoHideAsync();

export function AppRoot({ integrations }: { integrations: Integrations }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [store, setStore] = useState<AppStore>();
  // After fontError, text falls back to the system font.
  const isReady = (areFontsLoaded || fontError !== null) && store !== undefined;

  useEffect(() => {
    const controller = new AbortController();
    void runSessionLifecycle(integrations, setStore, controller.signal);
    return () => controller.abort();
  }, [integrations]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders integrations={integrations} store={store}>
      {ROUTER_ELEMENT}
    </AppProviders>
  );
}
