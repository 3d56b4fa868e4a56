import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, TAB_BAR_HEIGHT } from '@/constants/theme';

/** The distance that a control keeps from the bottom edge of the display. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, GUTTER);
}

/** The padding with which scrolling content clears the home indicator and, on a tab screen, the floating tab bar. */
export function useScrollBottomPadding(): number {
  const isTabScreen = use(BottomTabBarHeightContext) !== undefined;
  return useBottomInset() + GUTTER + (isTabScreen ? TAB_BAR_HEIGHT : 0);
}
