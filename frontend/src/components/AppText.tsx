import { Text, type TextProps } from 'react-native';

import { FONT_FAMILIES, TEXT_STYLES, type ColorToken, type FontToken, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorToken;
  /** Overrides the font of `variant`. */
  font?: FontToken;
};

export function AppText({ variant = 'body', color = 'foreground', font, style, ...textProps }: AppTextProps) {
  const { colors } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[TEXT_STYLES[variant], { color: colors[color] }, font && { fontFamily: FONT_FAMILIES[font] }, style]}
      {...textProps}
    />
  );
}
