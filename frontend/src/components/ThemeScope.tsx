import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { THEME_COLORS, type ColorScheme, type ThemeColors } from '@/constants/theme';
import { ColorSchemeContext } from '@/hooks/useTheme';

function convertHexToChannels(hexColor: string): string {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(' ');
}

function buildColorVariables(colors: ThemeColors) {
  return vars(
    Object.fromEntries(
      Object.entries(colors).map(([token, hexColor]) => [`--color-${token}`, convertHexToChannels(hexColor)]),
    ),
  );
}

const COLOR_VARIABLES = {
  dark: buildColorVariables(THEME_COLORS.dark),
  light: buildColorVariables(THEME_COLORS.light),
};

type Props = { colorScheme: ColorScheme; children: ReactNode };

/** Applies `colorScheme` to the class names and the useTheme calls of its descendants. */
export function ThemeScope({ colorScheme, children }: Props) {
  return (
    <ColorSchemeContext value={colorScheme}>
      <View className="flex-1" style={COLOR_VARIABLES[colorScheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
