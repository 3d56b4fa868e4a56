import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';

export type SelectionProps<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

type Props<Value> = SelectionProps<Value> & { accessibilityLabel: string };

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} className="flex-row rounded-full bg-control-background p-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-9 min-w-11 grow basis-0 items-center justify-center rounded-full px-2 active:opacity-70',
              isSelected ? 'bg-brand-fill' : 'bg-control-background',
            )}
          >
            <AppText variant="label" color={isSelected ? 'white' : 'muted'} className="text-center">
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
