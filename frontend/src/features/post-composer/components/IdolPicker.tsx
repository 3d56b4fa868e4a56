import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { AvatarOption, AvatarOptionList, PickerSkeleton } from '@/components/AvatarPickerParts';
import { SectionHeader } from '@/components/SectionHeader';
import { ErrorNotice } from '@/components/states/ErrorNotice';
import type { IdolResponse } from '@/services/generated/schema';
import { useListIdolsQuery } from '@/services/idols';

type Props = {
  label: string;
  detail?: string;
  selectedIdolId: string | null | undefined;
  onSelect: (idol: IdolResponse) => void;
};

export function IdolPicker({ label, detail, selectedIdolId, onSelect }: Props) {
  const { t } = useTranslation();
  const { data: idols, error, refetch } = useListIdolsQuery();
  // A preselected idol is listed first, so that it is visible without scrolling.
  const [preselectedIdolId] = useState(selectedIdolId);
  const isPreselected = (idol: IdolResponse) => idol.id === preselectedIdolId;

  return (
    <View className="gap-2">
      <SectionHeader title={label} detail={detail} />
      {idols && (
        <AvatarOptionList
          aria-label={label}
          data={[...idols.filter(isPreselected), ...idols.filter((idol) => !isPreselected(idol))]}
          renderItem={({ item: idol }) => (
            <AvatarOption
              name={idol.name}
              media={idol.avatar}
              isSelected={idol.id === selectedIdolId}
              onPress={() => onSelect(idol)}
            />
          )}
          ListEmptyComponent={<AppText color="muted">{t('composers.noIdols')}</AppText>}
        />
      )}
      {!idols && (error ? <ErrorNotice error={error} onRetry={refetch} /> : <PickerSkeleton />)}
    </View>
  );
}
