import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { RadioIndicator } from './RadioIndicator';

type Props = { label: string; description?: string; leading?: ReactNode; isSelected: boolean; onPress: () => void };

export function RadioRow({ label, description, leading, isSelected, onPress }: Props) {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className="flex-row items-center gap-3 px-4 py-2.5 active:opacity-60"
    >
      {leading}
      <View className="flex-1">
        <AppText font="semibold">{label}</AppText>
        {description ? (
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        ) : null}
      </View>
      <RadioIndicator isSelected={isSelected} />
    </Pressable>
  );
}
