import { useNavigation } from 'expo-router';

import { navigateBack } from '@/utils/navigation';

/** Returns a function that closes the caller's screen. It has no effect if the user has already left that screen. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();

  return () => {
    if (navigation.isFocused()) navigateBack();
  };
}
