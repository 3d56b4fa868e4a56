import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';

type Props = {
  label: string;
  icon: IconName;
  onPress: () => void;
  isBusy?: boolean;
  /** Shows a check mark and ignores presses. */
  isCompleted?: boolean;
};

export function ActionTile({ label, icon, onPress, isBusy = false, isCompleted = false }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isCompleted}
      onPress={() => onPress()}
      className="flex-1 items-center gap-1.5 rounded-card border border-border bg-card-background px-0.5 py-3.5 active:opacity-70"
    >
      <View className="h-6 justify-center">
        {isBusy ? (
          <Spinner />
        ) : (
          <Icon
            name={isCompleted ? 'checkmark-circle' : icon}
            size={22}
            color={isCompleted ? 'success' : 'foreground'}
          />
        )}
      </View>
      <AppText variant="caption" font="semibold" className="text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
