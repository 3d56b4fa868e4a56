import { View } from 'react-native';

import type { ColorToken } from '@/constants/theme';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';

type Props = { icon: IconName; color: ColorToken; message: string; closeLabel: string; onClose: () => void };

export function ComposerNotice({ icon, color, message, closeLabel, onClose }: Props) {
  return (
    <View className="flex-row items-center gap-2.5 rounded-thumbnail border border-border bg-card-background pl-3.5">
      <Icon name={icon} size={18} color={color} />
      <AppText role="alert" variant="caption" font="semibold" color={color} className="flex-1 py-2">
        {message}
      </AppText>
      <IconButton icon="close" color="muted" accessibilityLabel={closeLabel} onPress={onClose} />
    </View>
  );
}
