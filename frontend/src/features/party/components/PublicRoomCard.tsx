import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { GradientFill } from '@/components/GradientFill';
import { IconButton } from '@/components/IconButton';
import { buildReportAction } from '@/components/moderation/menuActions';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { RoomCover } from '@/components/party/RoomCover';
import { OverlayBadge } from '@/components/posts/OverlayBadge';
import { useTheme } from '@/hooks/useTheme';
import type { PartyRoomResponse } from '@/services/generated/schema';
import { useJoinRoomMutation } from '@/services/partyRooms';

export const PublicRoomCard = memo(function PublicRoomCard({ room }: { room: PartyRoomResponse }) {
  const { t } = useTranslation();
  const { scrim } = useTheme().colors;
  const { showActionMenu } = useDialogs();
  const { showErrorToast } = useToast();
  const [joinRoom, { isLoading, originalArgs }] = useJoinRoomMutation();
  const isFull = room.memberCount >= room.memberCap;
  const occupancy = `${room.memberCount}/${room.memberCap}`;

  async function joinAndOpenRoom(): Promise<void> {
    const { error } = await joinRoom(room.id);
    if (error) showErrorToast(error);
    else router.navigate(`/rooms/${room.id}`);
  }

  return (
    <RoomCover cover={room.cover} className="mx-4 mb-3 min-h-40 justify-end rounded-card p-3.5 pt-14">
      <GradientFill colors={[`${scrim}00`, `${scrim}A6`, `${scrim}E6`]} locations={[0.25, 0.62, 1]} />
      <OverlayBadge corner="left" icon="people" label={isFull ? `${occupancy} · ${t('party.list.full')}` : occupancy} />
      <View className="absolute right-2 top-2">
        <IconButton
          icon="ellipsis-horizontal"
          variant="overlay"
          accessibilityLabel={t('party.optionsFor', { name: room.name })}
          onPress={() => showActionMenu({ title: room.name, actions: [buildReportAction('room', room.id)] })}
        />
      </View>
      <View className="flex-row items-end gap-3">
        <View className="flex-1">
          <AppText variant="subheading" color="white" numberOfLines={2}>
            {room.name}
          </AppText>
          {room.topic ? (
            <AppText variant="caption" color="white" numberOfLines={2}>
              {room.topic}
            </AppText>
          ) : null}
        </View>
        {/* The button stays enabled on a full room, because a member may have left since the list loaded. */}
        <Button
          label={t('party.list.join')}
          accessibilityLabel={t('party.list.joinNamed', { name: room.name })}
          variant={isFull ? 'secondary' : 'primary'}
          size="small"
          className="min-w-[70px]"
          // FlashList recycles the card, so the running mutation may belong to another room.
          isBusy={isLoading && originalArgs === room.id}
          onPress={joinAndOpenRoom}
        />
      </View>
    </RoomCover>
  );
});
