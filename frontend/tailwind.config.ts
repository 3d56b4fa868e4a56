import type { Config } from 'tailwindcss';

import { THEME_COLORS } from './src/constants/theme';

const colorTokens = Object.keys(THEME_COLORS.dark);

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  // ThemeScope switches the color variables; dark: variants are not used.
  darkMode: 'class',
  theme: {
    extend: {
      colors: Object.fromEntries(colorTokens.map((token) => [token, `rgb(var(--color-${token}) / <alpha-value>)`])),
      borderRadius: { card: '24px', tile: '20px', thumbnail: '16px' },
    },
  },
} satisfies Config;
