import { router } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { buildBlockAction, buildReportAction } from '@/components/moderation/menuActions';
import { useDialogs, type ActionMenu } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { PartyRoomResponse, ReportTargetType, UserSummary } from '@/services/generated/schema';
import { useRemoveRoomMemberMutation } from '@/services/partyRooms';

type ReportTarget = { targetType: ReportTargetType; targetId: string };
export type BuildMemberActions = (member: UserSummary, reportTarget: ReportTarget) => ActionMenu['actions'];

/** Returns a function that builds the menu entries for another member of the room. */
export function useMemberActions({ id: roomId, hostId }: PartyRoomResponse): BuildMemberActions {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialogs();
  const { showToast, showErrorToast } = useToast();
  const [removeRoomMember] = useRemoveRoomMemberMutation();
  const isHost = useCurrentUser().id === hostId;

  const confirmRemoval = useCallback(
    async ({ id: userId, displayName: name }: UserSummary) => {
      const isConfirmed = await requestConfirmation({
        title: t('party.members.removeTitle', { name }),
        message: t('party.members.removeMessage'),
        confirmLabel: t('party.members.removeConfirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      const { error } = await removeRoomMember({ roomId, userId });
      if (error) showErrorToast(error);
      else showToast(t('party.members.removed', { name }));
    },
    [removeRoomMember, requestConfirmation, roomId, showErrorToast, showToast, t],
  );

  return useCallback<BuildMemberActions>(
    (member, { targetType, targetId }) => [
      {
        label: t('party.members.viewProfile'),
        icon: 'person-outline',
        onPress: () => router.navigate(`/users/${member.id}`),
      },
      buildReportAction(targetType, targetId, member),
      buildBlockAction(member),
      isHost && {
        label: t('party.members.remove'),
        icon: 'person-remove-outline',
        isDestructive: true,
        onPress: () => confirmRemoval(member),
      },
    ],
    [confirmRemoval, isHost, t],
  );
}
