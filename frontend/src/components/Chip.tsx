import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = {
  label: string;
  /** Without onPress, the chip is a static tag. */
  onPress?: () => void;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  leading?: ReactNode;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  trailingIcon,
  leading,
  accessibilityLabel = label,
}: Props) {
  const color = isSelected ? 'white' : 'foreground';
  const className = clsx(
    'min-h-9 max-w-full flex-row items-center gap-1.5 rounded-full py-1 pr-3.5',
    leading ? 'pl-2' : 'pl-3.5',
    isSelected ? 'bg-brand-fill' : 'bg-control-background',
  );
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} size={15} color={color} />}
      <AppText variant="caption" font="semibold" color={color} numberOfLines={1} className="shrink">
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
    </>
  );

  if (!onPress) return <View className={className}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      hitSlop={4}
      onPress={() => onPress()}
      className={clsx(className, 'active:opacity-70')}
    >
      {content}
    </Pressable>
  );
}
