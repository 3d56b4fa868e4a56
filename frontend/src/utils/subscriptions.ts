import { AppState, type AppStateStatus } from 'react-native';

export type Unsubscribe = () => void;

function onAppState(expectedState: AppStateStatus, handler: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === expectedState) handler();
  });
  return () => subscription.remove();
}

export function onAppForeground(handler: () => void): Unsubscribe {
  return onAppState('active', handler);
}

export function onAppBackground(handler: () => void): Unsubscribe {
  return onAppState('background', handler);
}

export function startInterval(handler: () => void, intervalMs: number): Unsubscribe {
  const intervalId = setInterval(handler, intervalMs);
  return () => clearInterval(intervalId);
}
