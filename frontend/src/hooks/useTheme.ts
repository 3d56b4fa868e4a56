import { createContext, use } from 'react';

import { THEME_COLORS, type ColorScheme, type ThemeColors } from '@/constants/theme';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useTheme(): { colorScheme: ColorScheme; colors: ThemeColors } {
  const colorScheme = use(ColorSchemeContext);
  return { colorScheme, colors: THEME_COLORS[colorScheme] };
}
