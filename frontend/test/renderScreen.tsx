import { act, render, userEvent } from '@testing-library/react-native';
import { ExpoRoot, router, Stack, useGlobalSearchParams, usePathname } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { useEffect, type ComponentType } from 'react';

import { AppProviders } from '@/AppProviders';
import { DialogProvider } from '@/components/overlays/DialogProvider';
import type { MeResponse } from '@/services/generated/schema';

import { createFakeIntegrations, type FakeIntegrations } from './createFakeIntegrations';
import { openTestStore } from './openTestStore';

type Options = {
  integrations?: FakeIntegrations;
  /** null renders the screen signed out. */
  currentUser?: MeResponse | null;
  /** The values that useLocalSearchParams returns. */
  params?: Record<string, string>;
};

const EmptyScreen = () => null;

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Pushes `ScreenComponent` on top of an empty Home, inside the real providers, store and router. */
export async function renderScreen(
  ScreenComponent: ComponentType,
  { integrations = createFakeIntegrations(), currentUser, params }: Options = {},
) {
  const { store } = await openTestStore(integrations, currentUser);
  let location;
  function RootLayout() {
    const pathname = usePathname();
    const searchParams = useGlobalSearchParams();
    useEffect(() => {
      location = { pathname, searchParams };
    });
    return (
      <DialogProvider>
        <Stack screenOptions={{ headerShown: false }} />
      </DialogProvider>
    );
  }

  // renderRouter is not used because it installs a new fake clock, which drops the timers of the store.
  const routes = {
    _layout: RootLayout,
    index: EmptyScreen,
    'screen-under-test': ScreenComponent,
    '[...segments]': EmptyScreen,
  };
  render(
    <AppProviders integrations={integrations} store={store}>
      <ExpoRoot context={getMockContext(routes)} location="/" />
    </AppProviders>,
  );
  await act(async () => router.push({ pathname: '/screen-under-test', params }));
  // RTK Query notifies subscribers on the next animation frame.
  await advanceTime(20);

  return {
    ...integrations,
    store,
    user: userEvent.setup(),
    getPathname: () => location.pathname,
    getSearchParams: () => location.searchParams,
  };
}
