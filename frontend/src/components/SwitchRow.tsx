import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const THUMB_TRAVEL = 20;

type Props = {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

export function SwitchRow({ label, description, icon, value, onChange, isDisabled = false }: Props) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: TRANSITION_DURATION_MS }) }],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className={clsx(
        'min-h-[52px] flex-row items-center gap-3 px-4 py-3 active:opacity-70',
        isDisabled && 'opacity-50',
      )}
    >
      {icon && <Icon name={icon} color="muted" />}
      <View className="flex-1">
        <AppText font="semibold">{label}</AppText>
        {description ? (
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        ) : null}
      </View>
      <View className={clsx('h-7 w-12 items-start rounded-full p-[3px]', value ? 'bg-brand-fill' : 'bg-muted/40')}>
        <Animated.View style={thumbStyle}>
          <View className="h-[22px] w-[22px] rounded-full bg-white" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
