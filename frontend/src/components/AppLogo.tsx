import { Image } from 'expo-image';

import { THEME_COLORS } from '@/constants/theme';

const LOGO_STYLE = { width: 64, height: 64, borderRadius: 18, borderWidth: 1, borderColor: THEME_COLORS.dark.border };

export function AppLogo() {
  return <Image source={require('@assets/brand/logo.webp')} style={LOGO_STYLE} />;
}
