import { router } from 'expo-router';

/** Returns to the previous screen, or to the start screen if there is none. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/start');
}
