import type { ErrorBoundaryProps } from 'expo-router';

import { Screen } from '@/components/screen/Screen';
import { ErrorState } from '@/components/states/ErrorState';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <Screen>
      <ErrorState error={error} onRetry={retry} />
    </Screen>
  );
}
