import { act, userEvent } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ComponentType } from 'react';

import { AppProviders } from '@/AppProviders';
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
const StackLayout = () => <Stack screenOptions={{ headerShown: false }} />;

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Pushes `ScreenComponent` on top of an empty Home, inside the real providers, store and router. */
export async function renderScreen(
  ScreenComponent: ComponentType,
  { integrations = createFakeIntegrations(), currentUser, params }: Options = {},
) {
  const { store } = await openTestStore(integrations, currentUser);
  const { getPathname, getSearchParams } = renderRouter(
    { _layout: StackLayout, index: EmptyScreen, 'screen-under-test': ScreenComponent, '[...segments]': EmptyScreen },
    {
      wrapper: ({ children }) => (
        <AppProviders integrations={integrations} store={store}>
          {children}
        </AppProviders>
      ),
    },
  );
  await act(async () => router.push({ pathname: '/screen-under-test', params }));
  // RTK Query notifies subscribers on the next animation frame.
  await advanceTime(20);

  return { ...integrations, store, user: userEvent.setup(), getPathname, getSearchParams };
}
