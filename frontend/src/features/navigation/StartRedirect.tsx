import { Redirect } from 'expo-router';

import { useAppSelector } from '@/hooks/useAppStore';

import { selectAccessLevel } from './selectAccessLevel';

const START_PATHS = {
  signedOut: '/sign-in',
  unknown: '/',
  restricted: '/account-status',
  profileIncomplete: '/profile-setup',
  full: '/',
};

/** Opens the first screen that the guards of RootNavigator allow. */
export function StartRedirect() {
  return <Redirect href={START_PATHS[useAppSelector(selectAccessLevel)]} />;
}
