import { router, useNavigation, type Href } from 'expo-router';

/** Returns a function that closes the screens above `href`. It has no effect if the user has left the caller's screen. */
export function useDismissToScreen(): (href: Href) => void {
  const navigation = useNavigation();

  return (href) => {
    if (navigation.isFocused()) router.dismissTo(href);
  };
}
