import { router, useNavigation, type Href } from 'expo-router';

/** Returns a function that replaces the caller's screen. It has no effect if the user has already left that screen. */
export function useReplaceScreen(): (href: Href) => void {
  const navigation = useNavigation();

  return (href) => {
    if (navigation.isFocused()) router.replace(href);
  };
}
