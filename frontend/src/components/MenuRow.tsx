import { Pressable } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type MenuRowProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  value?: string;
  trailingIcon?: IconName;
  isDestructive?: boolean;
};

export function MenuRow({ label, onPress, icon, value, trailingIcon, isDestructive = false }: MenuRowProps) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-[52px] flex-row items-center gap-3 px-4 py-2 active:opacity-60"
    >
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'muted'} />}
      <AppText font="semibold" color={isDestructive ? 'danger' : 'foreground'} className="flex-1">
        {label}
      </AppText>
      {value ? <AppText color="muted">{value}</AppText> : null}
      {trailingIcon && <Icon name={trailingIcon} size={18} color="muted" />}
    </Pressable>
  );
}
