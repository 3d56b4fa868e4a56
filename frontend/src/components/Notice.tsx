import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const BACKGROUND_CLASSES = {
  danger: 'bg-danger/10',
  warning: 'bg-warning-tint/10',
  success: 'bg-success/10',
  muted: 'bg-control-background',
};

type Props = { message: string; tone?: keyof typeof BACKGROUND_CLASSES; icon?: IconName; action?: ReactNode };

/** An inline message, such as a failed save or the reason for a disabled action. */
export function Notice({ message, tone = 'danger', icon = 'alert-circle-outline', action }: Props) {
  return (
    <View
      role="alert"
      className={clsx('flex-row items-center gap-2.5 rounded-thumbnail px-3.5 py-2.5', BACKGROUND_CLASSES[tone])}
    >
      <Icon name={icon} size={18} color={tone} />
      <AppText variant="caption" color={tone} className="flex-1">
        {message}
      </AppText>
      {action}
    </View>
  );
}
