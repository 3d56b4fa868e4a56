import { ActivityIndicator } from 'react-native';

import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export function Spinner({ color = 'brand' }: { color?: ColorToken }) {
  const { colors } = useTheme();

  return <ActivityIndicator color={colors[color]} />;
}
