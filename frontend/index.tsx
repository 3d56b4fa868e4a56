import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { createDeviceIntegrations } from '@/integrations/createDeviceIntegrations';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

const integrations = createDeviceIntegrations(apiUrl);

registerRootComponent(() => <AppRoot integrations={integrations} />);
