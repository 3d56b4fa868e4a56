import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ToastProvider } from '@/components/overlays/ToastProvider';
import { ThemeScope } from '@/components/ThemeScope';
import { useAppSelector } from '@/hooks/useAppStore';
import { IntegrationsContext } from '@/hooks/useIntegrations';
import type { Integrations } from '@/integrations/Integrations';
import { selectPreferences } from '@/store/preferences';
import type { AppStore } from '@/store/types';

function PreferredThemeScope({ children }: { children: ReactNode }) {
  const { appearance } = useAppSelector(selectPreferences);
  const systemColorScheme = useColorScheme() === 'light' ? 'light' : 'dark';

  return <ThemeScope colorScheme={appearance === 'system' ? systemColorScheme : appearance}>{children}</ThemeScope>;
}

type Props = { integrations: Integrations; store: AppStore; children: ReactNode };

export function AppProviders({ integrations, store, children }: Props) {
  return (
    <IntegrationsContext value={integrations}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <PreferredThemeScope>
                <ToastProvider>{children}</ToastProvider>
              </PreferredThemeScope>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </IntegrationsContext>
  );
}
