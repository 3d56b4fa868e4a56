import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorToken };

/** Decorative: the control that contains the icon carries the accessibility label. */
export function Icon({ name, size = 20, color = 'foreground' }: Props) {
  const { colors } = useTheme();

  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
