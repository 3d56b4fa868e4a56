import type { ReactNode } from 'react';
import { FlatList, Pressable, type FlatListProps, type PressableProps } from 'react-native';

import { GUTTER } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { MediaResponse } from '@/services/generated/schema';

import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Skeleton, SkeletonBlock } from './states/Skeleton';

type PickerOptionProps = Omit<PressableProps, 'children'> & { caption: string; children: ReactNode };

export function PickerOption({ caption, children, ...pressableProps }: PickerOptionProps) {
  return (
    <Pressable className="w-[60px] items-center gap-1 active:opacity-70" {...pressableProps}>
      {children}
      <AppText variant="badge" color={pressableProps['aria-checked'] ? 'foreground' : 'muted'} numberOfLines={1}>
        {caption}
      </AppText>
    </Pressable>
  );
}

type AvatarOptionProps = { name: string; media: MediaResponse | null; isSelected: boolean; onPress: () => void };

export function AvatarOption({ name, media, isSelected, onPress }: AvatarOptionProps) {
  const { colors } = useTheme();

  return (
    <PickerOption role="radio" aria-label={name} aria-checked={isSelected} caption={name} onPress={() => onPress()}>
      <Avatar name={name} media={media} size={60} ringColor={isSelected ? colors.brand : 'transparent'} />
    </PickerOption>
  );
}

/** A row of options that scrolls into the gutters of the screen. */
export function AvatarOptionList<Item extends { id: string }>(listProps: FlatListProps<Item>) {
  return (
    <FlatList
      horizontal
      role="radiogroup"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -GUTTER }}
      contentContainerStyle={{ gap: GUTTER / 2, paddingHorizontal: GUTTER }}
      {...listProps}
    />
  );
}

export function PickerSkeleton() {
  return (
    <Skeleton className="h-20 flex-row gap-4 p-1">
      {Array.from({ length: 4 }, (_, index) => (
        <SkeletonBlock key={index} className="h-[52px] w-[52px] rounded-full" />
      ))}
    </Skeleton>
  );
}
