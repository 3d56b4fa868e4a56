import { Stack } from 'expo-router';

import { PushReceiver } from '@/features/notifications/PushReceiver';

// A deep link opens on top of the tabs, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout() {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
      <PushReceiver />
    </>
  );
}
