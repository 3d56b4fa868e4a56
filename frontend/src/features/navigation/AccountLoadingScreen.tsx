import { useEffect } from 'react';

import { Screen } from '@/components/screen/Screen';
import { ErrorState } from '@/components/states/ErrorState';
import { RowListSkeleton } from '@/components/states/Skeleton';
import { useRefreshMeMutation } from '@/services/me';

/** Shown when a token is stored without its user, as after a reinstall on iOS, which keeps the keychain. */
export function AccountLoadingScreen() {
  const [refreshMe, { error }] = useRefreshMeMutation();

  useEffect(() => {
    void refreshMe();
  }, [refreshMe]);

  return <Screen>{error ? <ErrorState error={error} onRetry={refreshMe} /> : <RowListSkeleton />}</Screen>;
}
