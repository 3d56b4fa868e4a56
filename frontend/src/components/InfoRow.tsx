import { View } from 'react-native';

import type { ColorToken } from '@/constants/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

type Props = { icon: IconName; color?: ColorToken; title: string; description: string };

/** One entry of a list of rules or consequences. */
export function InfoRow({ icon, color, title, description }: Props) {
  return (
    <View accessible className="flex-row gap-3">
      <IconTile icon={icon} color={color} size={40} />
      <View className="flex-1">
        <AppText font="semibold">{title}</AppText>
        <AppText variant="caption" color="muted">
          {description}
        </AppText>
      </View>
    </View>
  );
}
