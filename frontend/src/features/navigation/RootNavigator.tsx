import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { DialogProvider } from '@/components/overlays/DialogProvider';
import { THEME_COLORS } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { useTheme } from '@/hooks/useTheme';
import { selectCurrentUser } from '@/store/account/currentUser';

import { AccountLoadingScreen } from './AccountLoadingScreen';
import { selectAccessLevel } from './selectAccessLevel';
import { usePendingLink } from './usePendingLink';

const NAVIGATION_THEMES = {
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: THEME_COLORS.dark.background } },
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: THEME_COLORS.light.background } },
};

export function RootNavigator() {
  const { colorScheme } = useTheme();
  const accessLevel = useAppSelector(selectAccessLevel);
  const userId = useAppSelector((state) => selectCurrentUser(state)?.id);
  usePendingLink(accessLevel === 'full');

  if (accessLevel === 'unknown') return <AccountLoadingScreen />;
  return (
    <ThemeProvider value={NAVIGATION_THEMES[colorScheme]}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <Stack
        screenOptions={{ headerShown: false }}
        // A dialog is removed with its screen, so none stays open after a forced sign-out. The key remounts a screen
        // when the account's store is replaced, because RTK Query's hooks stay subscribed to their first store.
        screenLayout={({ children }) => <DialogProvider key={userId}>{children}</DialogProvider>}
      >
        <Stack.Protected guard={accessLevel === 'full'}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={accessLevel === 'signedOut'}>
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="verify-code" />
        </Stack.Protected>
        <Stack.Protected guard={accessLevel === 'profileIncomplete'}>
          <Stack.Screen name="profile-setup" />
        </Stack.Protected>
        <Stack.Protected guard={accessLevel === 'restricted'}>
          <Stack.Screen name="account-status" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
