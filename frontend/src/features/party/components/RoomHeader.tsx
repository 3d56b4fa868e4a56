import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { RoomCover } from '@/components/party/RoomCover';
import { BackButton } from '@/components/screen/BackButton';
import { OfflineBanner } from '@/components/screen/OfflineBanner';
import type { PartyRoomResponse } from '@/services/generated/schema';

export function RoomHeader({ room }: { room: PartyRoomResponse }) {
  const { t } = useTranslation();

  return (
    <>
      <View className="mb-2 min-h-16 flex-row items-center gap-2 border-b border-border pl-2 pr-4">
        <BackButton />
        <RoomCover cover={room.cover} className="h-10 w-10 rounded-xl" />
        <View className="flex-1">
          <AppText role="heading" variant="subheading" numberOfLines={1}>
            {room.name}
          </AppText>
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {t('party.memberCount', { count: room.memberCount })}
          </AppText>
        </View>
        <IconButton
          icon="people-outline"
          variant="filled"
          accessibilityLabel={t('party.members.heading')}
          onPress={() => router.navigate(`/rooms/${room.id}/members`)}
        />
      </View>
      <OfflineBanner />
    </>
  );
}
