import { millisecondsInMinute } from 'date-fns/constants';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CountBadge } from '@/components/CountBadge';
import { RoomCover } from '@/components/party/RoomCover';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { JoinedPartyRoom, PartyMessagePreview } from '@/services/generated/schema';
import { formatRelativeTime } from '@/utils/formatDates';
import { stripMarkup } from '@/utils/messageMarkup';

export const JoinedRoomRow = memo(function JoinedRoomRow({ room }: { room: JoinedPartyRoom }) {
  const { t } = useTranslation();
  const currentUserId = useCurrentUser().id;
  const { lastMessage } = room;
  // A tab stays mounted, so the relative time needs a periodic render.
  useCurrentTime(millisecondsInMinute);

  function formatPreview({ userId, speakerName, body }: PartyMessagePreview): string {
    const name = userId === currentUserId ? t('party.list.you') : speakerName;
    return t('party.list.lastMessage', { name, body: stripMarkup(body) });
  }

  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(`/rooms/${room.id}`)}
      className="flex-row items-center gap-3 px-4 py-2.5 active:opacity-60"
    >
      <RoomCover cover={room.cover} className="h-14 w-14 rounded-thumbnail" />
      <View className="flex-1 gap-0.5">
        <AppText font="semibold" numberOfLines={1}>
          {room.name}
        </AppText>
        <AppText variant="label" font="regular" color={room.unreadCount > 0 ? 'foreground' : 'muted'} numberOfLines={1}>
          {lastMessage ? formatPreview(lastMessage) : t('party.list.noMessages')}
        </AppText>
      </View>
      {lastMessage && (
        <View className="items-end gap-1">
          <AppText variant="caption" color="muted">
            {formatRelativeTime(lastMessage.createdAt, 'short')}
          </AppText>
          <CountBadge count={room.unreadCount} />
        </View>
      )}
    </Pressable>
  );
});
