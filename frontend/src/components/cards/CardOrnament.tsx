import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import type { IconName } from '../Icon';

type Props = { icon: IconName; size: number; color: string; className?: string };

/** An icon in a template's own color. */
export function CardOrnament({ icon, size, color, className }: Props) {
  return (
    <View className={className}>
      <Ionicons name={icon} size={size} color={color} />
    </View>
  );
}
