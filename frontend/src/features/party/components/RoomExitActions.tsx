import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useDialogs, type Confirmation } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { useDismissToScreen } from '@/hooks/useDismissToScreen';
import type { PartyRoomResponse } from '@/services/generated/schema';
import { useDeleteRoomMutation, useLeaveRoomMutation } from '@/services/partyRooms';

type Props = { room: PartyRoomResponse; isHost: boolean };

function getLeaveMessageKey({ room, isHost }: Props) {
  if (room.memberCount === 1) return 'lastMember';
  if (isHost) return 'host';
  return room.isPublic ? 'publicRoom' : 'privateRoom';
}

export function RoomExitActions({ room, isHost }: Props) {
  const { t } = useTranslation();
  const dismissToScreen = useDismissToScreen();
  const { requestConfirmation } = useDialogs();
  const { showErrorToast } = useToast();
  const [leaveRoom, { isLoading: isLeaving }] = useLeaveRoomMutation();
  const [deleteRoom, { isLoading: isDeleting }] = useDeleteRoomMutation();

  async function confirmExit(exitRoom: typeof leaveRoom, confirmation: Confirmation): Promise<void> {
    if (!(await requestConfirmation({ ...confirmation, isDestructive: true }))) return;
    const { error } = await exitRoom(room.id);
    if (error) showErrorToast(error);
    else dismissToScreen('/party');
  }

  return (
    <View className="gap-2.5">
      <Button
        label={t('party.members.leave')}
        icon="exit-outline"
        variant="secondary"
        isBusy={isLeaving}
        onPress={() =>
          confirmExit(leaveRoom, {
            title: t('party.members.leaveTitle', { name: room.name }),
            message: t(`party.members.leaveMessages.${getLeaveMessageKey({ room, isHost })}`),
            confirmLabel: t('party.members.leaveConfirm'),
          })
        }
      />
      {isHost && (
        <Button
          label={t('party.members.delete')}
          icon="trash-outline"
          variant="danger"
          isBusy={isDeleting}
          onPress={() =>
            confirmExit(deleteRoom, {
              title: t('party.members.deleteTitle', { name: room.name }),
              message: t('party.members.deleteMessage'),
              confirmLabel: t('common.delete'),
            })
          }
        />
      )}
    </View>
  );
}
