import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { RoomCover } from '@/components/party/RoomCover';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import type { PartyRoomResponse } from '@/services/generated/schema';

export function RoomOverview({ room }: { room: PartyRoomResponse }) {
  const { t } = useTranslation();

  return (
    <View className="gap-3">
      <RoomCover cover={room.cover} className="h-40 rounded-card" />
      <View className="gap-1">
        <AppText variant="heading">{room.name}</AppText>
        {room.topic ? <AppText color="muted">{room.topic}</AppText> : null}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Chip icon="people-outline" label={`${room.memberCount}/${room.memberCap}`} />
        {room.isPublic ? (
          <Chip icon="earth-outline" label={t('party.tags.public')} />
        ) : (
          <Chip icon="lock-closed-outline" label={t('party.tags.private')} />
        )}
        <Chip
          icon="sparkles-outline"
          label={t(room.allowsPersonas ? 'party.tags.personas' : 'party.tags.noPersonas')}
        />
      </View>
    </View>
  );
}

export function RoomOverviewSkeleton() {
  return (
    <Skeleton className="gap-4 px-4 pt-2">
      <SkeletonBlock className="h-40 rounded-card" />
      <SkeletonBlock className="h-6 w-1/2 rounded-full" />
      <SkeletonBlock className="h-4 w-5/6 rounded-full" />
      <SkeletonBlock className="h-9 w-2/3 rounded-full" />
    </Skeleton>
  );
}
