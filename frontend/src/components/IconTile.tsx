import { View } from 'react-native';

import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';

const TINT_ALPHA_HEX = '29';

type Props = { icon: IconName; color?: ColorToken; size?: number };

export function IconTile({ icon, color = 'ai-accent', size = 44 }: Props) {
  const { colors } = useTheme();
  const tint = colors[color === 'warning' ? 'warning-tint' : color];

  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.32, backgroundColor: tint + TINT_ALPHA_HEX }}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}
