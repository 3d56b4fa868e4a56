import { useIsOnline } from '@/hooks/useIsOnline';

import { Notice } from '../Notice';

/** Gives the reason for an action that is disabled offline. Renders nothing while online. */
export function OfflineNotice({ message }: { message: string }) {
  return useIsOnline() ? null : <Notice tone="warning" icon="cloud-offline-outline" message={message} />;
}
