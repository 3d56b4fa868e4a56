import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

/** Keeps the status bar's content light while a screen with dark artwork at its top is focused. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
