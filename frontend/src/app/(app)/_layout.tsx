import { Stack } from 'expo-router';

import { PushReceiver } from '@/features/notifications/PushReceiver';

// A deep link opens on top of the tabs, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };

const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export default function AppLayout() {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="block" options={SHEET_OPTIONS} />
        <Stack.Screen name="report" options={SHEET_OPTIONS} />
      </Stack>
      <PushReceiver />
    </>
  );
}
