import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { RoomCover } from '@/components/party/RoomCover';
import { ROOM_COVERS } from '@/constants/roomCovers';
import type { PartyRoomCover } from '@/services/generated/schema';

type Props = { value: PartyRoomCover; onChange: (cover: PartyRoomCover) => void };

export function CoverPicker({ value, onChange }: Props) {
  const { t } = useTranslation();

  return (
    <View className="gap-2.5">
      <RoomCover cover={value} className="h-32 rounded-card" />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('party.form.cover')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-4"
        contentContainerClassName="gap-1 px-4"
      >
        {ROOM_COVERS.map((cover) => (
          <Pressable
            key={cover}
            role="radio"
            aria-label={t(`party.covers.${cover}`)}
            aria-checked={cover === value}
            onPress={() => onChange(cover)}
            className={clsx(
              'rounded-tile border-2 p-0.5 active:opacity-70',
              cover === value ? 'border-brand' : 'border-transparent',
            )}
          >
            <RoomCover cover={cover} className="h-14 w-14 rounded-thumbnail" />
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}
