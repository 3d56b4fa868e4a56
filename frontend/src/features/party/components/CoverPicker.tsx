import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { RoomCover } from '@/components/party/RoomCover';
import { ROOM_COVERS } from '@/constants/roomCovers';
import type { PartyRoomCover } from '@/services/generated/schema';

type Props = { value: PartyRoomCover; onChange: (cover: PartyRoomCover) => void };

export function CoverPicker({ value, onChange }: Props) {
  const { t } = useTranslation();

  return (
    <View className="gap-1">
      <RoomCover cover={value} className="h-28 rounded-card" />
      <View role="radiogroup" aria-label={t('party.form.cover')} className="-mx-1 flex-row flex-wrap">
        {ROOM_COVERS.map((cover) => (
          <Pressable
            key={cover}
            role="radio"
            aria-label={t(`party.covers.${cover}`)}
            aria-checked={cover === value}
            onPress={() => onChange(cover)}
            className={clsx(
              'w-1/4 rounded-thumbnail border-2 p-0.5 active:opacity-70',
              cover === value ? 'border-brand' : 'border-transparent',
            )}
          >
            <RoomCover cover={cover} className="h-10 rounded-xl" />
          </Pressable>
        ))}
      </View>
    </View>
  );
}
