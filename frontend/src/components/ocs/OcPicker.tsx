import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OcSummary } from '@/services/generated/schema';
import { useGetOcQuery, useListOcsInfiniteQuery } from '@/services/ocs';
import { flattenPages } from '@/services/pagination';

import { AvatarOption, AvatarOptionList, PickerOption, PickerSkeleton } from '../AvatarPickerParts';
import { Icon } from '../Icon';
import { SectionHeader } from '../SectionHeader';
import { ErrorNotice } from '../states/ErrorNotice';

function CreateOption() {
  const { t } = useTranslation();

  return (
    <PickerOption
      role="button"
      aria-label={t('ocs.newCharacter')}
      caption={t('ocs.picker.create')}
      onPress={() => router.navigate('/oc/new')}
    >
      <View className="m-1 h-[52px] w-[52px] items-center justify-center rounded-full border border-dashed border-muted">
        <Icon name="add" size={22} color="muted" />
      </View>
    </PickerOption>
  );
}

type Props = {
  label: string;
  selectedOcId: string | null | undefined;
  onChange: (oc: OcSummary | null) => void;
  /** Pressing the selected OC clears the selection. */
  isOptional?: boolean;
};

/** A row of the user's OCs, followed by a button that creates one. */
export function OcPicker({ label, selectedOcId, onChange, isOptional = false }: Props) {
  const { t } = useTranslation();
  const { data, error, hasNextPage, fetchNextPage, refetch } = useListOcsInfiniteQuery();
  const listedOcs = flattenPages<OcSummary>(data);
  // A preselected OC can be on a page that has not loaded.
  const isSelectionUnlisted = hasNextPage && !listedOcs.some((oc) => oc.id === selectedOcId);
  const unlistedOc = useGetOcQuery(selectedOcId && isSelectionUnlisted ? selectedOcId : skipToken).currentData;

  return (
    <View className="gap-2">
      <SectionHeader title={label} detail={isOptional ? t('common.optional') : undefined} />
      {data && (
        <AvatarOptionList
          aria-label={label}
          data={unlistedOc ? [unlistedOc, ...listedOcs] : listedOcs}
          renderItem={({ item: oc }) => (
            <AvatarOption
              name={oc.name}
              media={oc.image}
              isSelected={oc.id === selectedOcId}
              onPress={() => onChange(oc.id === selectedOcId && isOptional ? null : oc)}
            />
          )}
          ListFooterComponent={CreateOption}
          onEndReached={hasNextPage ? () => fetchNextPage() : undefined}
        />
      )}
      {!data && (error ? <ErrorNotice error={error} onRetry={refetch} /> : <PickerSkeleton />)}
    </View>
  );
}
