import { Pressable, View } from 'react-native';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

type Props = { label: string; icon: IconName; isLabelHidden?: boolean; onPress: () => void };

/** A compact button next to a bubble. Its touch target is taller than its background. */
export function MessageAction({ label, icon, isLabelHidden = false, onPress }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-11 justify-center active:opacity-60"
    >
      <View className="min-h-8 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border border-border bg-background/90 px-3">
        <Icon name={icon} size={14} color="ai-accent" />
        {!isLabelHidden && (
          <AppText variant="caption" font="semibold" color="muted">
            {label}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}
