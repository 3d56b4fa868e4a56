import { AppState } from 'react-native';

export type Unsubscribe = () => void;

export function onAppForeground(handler: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') handler();
  });
  return () => subscription.remove();
}

export function startInterval(handler: () => void, intervalMs: number): Unsubscribe {
  const intervalId = setInterval(handler, intervalMs);
  return () => clearInterval(intervalId);
}
