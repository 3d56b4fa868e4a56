import * as Linking from 'expo-linking';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

function openLink(url: string): void {
  const { scheme, hostname, path, queryParams } = Linking.parse(url);
  // In penlight://invite/CODE, the first segment of the route is parsed as the hostname.
  const segments = [scheme === 'penlight' && hostname, path].filter(Boolean);
  if (segments.length > 0) router.navigate({ pathname: `/${segments.join('/')}`, params: queryParams ?? {} });
}

/** Keeps a link that arrives while the guards refuse it, and opens it when `hasFullAccess` becomes true. */
export function usePendingLink(hasFullAccess: boolean): void {
  const pendingUrlRef = useRef(hasFullAccess ? null : Linking.getLinkingURL());

  useEffect(() => {
    if (!hasFullAccess) {
      const subscription = Linking.addEventListener('url', ({ url }) => (pendingUrlRef.current = url));
      return () => subscription.remove();
    }
    if (pendingUrlRef.current) openLink(pendingUrlRef.current);
    pendingUrlRef.current = null;
  }, [hasFullAccess]);
}
