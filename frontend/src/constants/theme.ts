const DARK_COLORS = {
  background: '#150D1F',
  'card-background': '#20152E',
  'control-background': '#2C1E3E',
  border: '#3A2A50',
  foreground: '#F8F2FF',
  muted: '#B8A8CC',
  brand: '#FF5FA8',
  'brand-fill': '#D81B78',
  'ai-accent': '#BBA3FF',
  success: '#5BE3A8',
  warning: '#FBBF55',
  'warning-tint': '#FBBF55',
  danger: '#FF8F8F',
  info: '#6CB6FF',
  white: '#FFFFFF',
  scrim: '#0C0713',
};

export type ColorToken = keyof typeof DARK_COLORS;
export type ThemeColors = Record<ColorToken, string>;
export type ColorScheme = 'dark' | 'light';

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  dark: DARK_COLORS,
  light: {
    background: '#FCF8FF',
    'card-background': '#FFFFFF',
    'control-background': '#F1E9F9',
    border: '#E4D9F0',
    foreground: '#231433',
    muted: '#6A5880',
    brand: '#C2186B',
    'brand-fill': '#C2186B',
    'ai-accent': '#6B3FD9',
    success: '#0B7048',
    warning: '#8A5200',
    'warning-tint': '#F59E0B',
    danger: '#B3261E',
    info: '#1A5FB4',
    white: '#FFFFFF',
    scrim: '#0C0713',
  },
};

export type GradientColors = readonly [string, string, ...string[]];

export const BRAND_GRADIENT: GradientColors = ['#D81B78', '#7C45E6'];
export const BRAND_GLOW = '0 6px 18px rgba(216, 27, 120, 0.35)';
export const FLOATING_SHADOW = '0 8px 24px rgba(12, 7, 19, 0.25)';

/** Backgrounds for white text where an image is absent. */
export const FALLBACK_GRADIENTS: readonly GradientColors[] = [
  BRAND_GRADIENT,
  ['#2F6FD6', '#5B34C4'],
  ['#0B7F62', '#1F5FA8'],
  ['#C2501B', '#B3186B'],
  ['#7C45E6', '#2B2A8F'],
];

/** Each weight is a separate family, because Android ignores fontWeight on a bundled font. */
export const FONT_FAMILIES = {
  regular: 'BeVietnamPro_400Regular',
  italic: 'BeVietnamPro_400Regular_Italic',
  semibold: 'BeVietnamPro_600SemiBold',
  bold: 'BeVietnamPro_700Bold',
  story: 'Lora_400Regular',
  storyItalic: 'Lora_400Regular_Italic',
  storyBold: 'Lora_700Bold',
  storyBoldItalic: 'Lora_700Bold_Italic',
} as const;

export type FontToken = keyof typeof FONT_FAMILIES;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 36, lineHeight: 46, letterSpacing: -0.6 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.4 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 28 },
  subheading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONT_FAMILIES.semibold, fontSize: 11, lineHeight: 16 },
  story: { fontFamily: FONT_FAMILIES.story, fontSize: 17, lineHeight: 29 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

export const GUTTER = 16;
export const TAB_BAR_HEIGHT = 64;
export const TRANSITION_DURATION_MS = 200;
