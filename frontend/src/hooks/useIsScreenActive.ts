import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Unsubscribe } from '@/utils/subscriptions';

function subscribeToAppState(onChange: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Returns whether the screen is focused and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
  return isFocused && isInForeground;
}
