import { useEffect } from 'react';
import { View } from 'react-native';

import { AppLogo } from '@/components/AppLogo';
import { Screen } from '@/components/screen/Screen';
import { ErrorState } from '@/components/states/ErrorState';
import { Skeleton } from '@/components/states/Skeleton';
import { useRefreshMeMutation } from '@/services/me';

/** Shown when a token is stored without its user, as after a reinstall on iOS, which keeps the keychain. */
export function AccountLoadingScreen() {
  const [refreshMe, { error }] = useRefreshMeMutation();

  useEffect(() => {
    void refreshMe();
  }, [refreshMe]);

  return (
    <Screen>
      {error ? (
        <ErrorState error={error} onRetry={refreshMe} />
      ) : (
        <View className="flex-1 items-center justify-center">
          <Skeleton>
            <AppLogo />
          </Skeleton>
        </View>
      )}
    </Screen>
  );
}
