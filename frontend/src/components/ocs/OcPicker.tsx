import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, View, type PressableProps } from 'react-native';

import { GUTTER } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { OcSummary } from '@/services/generated/schema';
import { useGetOcQuery, useListOcsInfiniteQuery } from '@/services/ocs';
import { flattenPages } from '@/services/pagination';

import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';
import { SectionHeader } from '../SectionHeader';
import { ErrorNotice } from '../states/ErrorNotice';
import { Skeleton, SkeletonBlock } from '../states/Skeleton';

const AVATAR_SIZE = 60;

type OptionProps = Omit<PressableProps, 'children'> & { caption: string; children: ReactNode };

function PickerOption({ caption, children, ...pressableProps }: OptionProps) {
  return (
    <Pressable className="w-[60px] items-center gap-1 active:opacity-70" {...pressableProps}>
      {children}
      <AppText variant="badge" color={pressableProps['aria-checked'] ? 'foreground' : 'muted'} numberOfLines={1}>
        {caption}
      </AppText>
    </Pressable>
  );
}

function CreateOption() {
  const { t } = useTranslation();

  return (
    <PickerOption
      role="button"
      aria-label={t('ocs.newCharacter')}
      caption={t('ocs.picker.create')}
      onPress={() => router.push('/oc/new')}
    >
      <View className="m-1 h-[52px] w-[52px] items-center justify-center rounded-full border border-dashed border-muted">
        <Icon name="add" size={22} color="muted" />
      </View>
    </PickerOption>
  );
}

function PickerSkeleton() {
  return (
    <Skeleton className="h-20 flex-row gap-4 p-1">
      {Array.from({ length: 4 }, (_, index) => (
        <SkeletonBlock key={index} className="h-[52px] w-[52px] rounded-full" />
      ))}
    </Skeleton>
  );
}

type Props = {
  label: string;
  selectedOcId: string | null | undefined;
  onChange: (oc: OcSummary | null) => void;
  /** Pressing the selected OC clears the selection. */
  isOptional?: boolean;
};

/** A row of the user's OCs. It scrolls into the gutters of the screen. */
export function OcPicker({ label, selectedOcId, onChange, isOptional = false }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data, error, hasNextPage, fetchNextPage, refetch } = useListOcsInfiniteQuery();
  const listedOcs = flattenPages<OcSummary>(data);
  // A preselected OC can be on a page that has not loaded.
  const isSelectionUnlisted = hasNextPage && !listedOcs.some((oc) => oc.id === selectedOcId);
  const unlistedOc = useGetOcQuery(selectedOcId && isSelectionUnlisted ? selectedOcId : skipToken).currentData;

  function renderOption(oc: OcSummary) {
    const isSelected = oc.id === selectedOcId;
    return (
      <PickerOption
        role="radio"
        aria-label={oc.name}
        aria-checked={isSelected}
        caption={oc.name}
        onPress={() => onChange(isSelected && isOptional ? null : oc)}
      >
        <Avatar
          name={oc.name}
          media={oc.image}
          size={AVATAR_SIZE}
          ringColor={isSelected ? colors.brand : 'transparent'}
        />
      </PickerOption>
    );
  }

  return (
    <View className="gap-2">
      <SectionHeader title={label} detail={isOptional ? t('common.optional') : undefined} />
      {data && (
        <FlatList
          horizontal
          role="radiogroup"
          aria-label={label}
          data={unlistedOc ? [unlistedOc, ...listedOcs] : listedOcs}
          renderItem={({ item }) => renderOption(item)}
          ListFooterComponent={CreateOption}
          onEndReached={hasNextPage ? () => fetchNextPage() : undefined}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={{ marginHorizontal: -GUTTER }}
          contentContainerStyle={{ gap: GUTTER / 2, paddingHorizontal: GUTTER }}
        />
      )}
      {!data && (error ? <ErrorNotice error={error} onRetry={refetch} /> : <PickerSkeleton />)}
    </View>
  );
}
