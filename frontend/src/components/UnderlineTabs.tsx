import { clsx } from 'clsx';
import { Pressable, ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import type { SelectionProps } from './SegmentedControl';

export function UnderlineTabs<Value extends string>({ options, value, onChange }: SelectionProps<Value>) {
  return (
    <View role="tablist" className="border-b border-border">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="px-1">
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              className="min-h-11 justify-end gap-2 px-3 active:opacity-70"
            >
              <AppText font="semibold" color={isSelected ? 'foreground' : 'muted'}>
                {option.label}
              </AppText>
              <View className={clsx('h-[3px] rounded-full bg-brand', !isSelected && 'opacity-0')} />
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}
