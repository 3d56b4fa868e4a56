import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { useDialogs } from '@/components/overlays/useDialogs';
import { PanelSection } from '@/components/PanelSection';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { RowListSkeleton } from '@/components/states/Skeleton';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { PartyRoomResponse, UserSummary } from '@/services/generated/schema';
import { useListRoomMembersQuery } from '@/services/partyRooms';

import { MemberRow } from './MemberRow';
import { useMemberActions } from '../hooks/useMemberActions';

export function MemberList({ room }: { room: PartyRoomResponse }) {
  const { t } = useTranslation();
  const { showActionMenu } = useDialogs();
  const currentUserId = useCurrentUser().id;
  const membersQuery = useListRoomMembersQuery(room.id);
  const buildMemberActions = useMemberActions(room);

  function showMemberMenu(member: UserSummary): void {
    showActionMenu({
      title: member.displayName,
      actions: buildMemberActions(member, { targetType: 'user', targetId: member.id }),
    });
  }

  return (
    <PanelSection title={t('party.members.heading')} panelClassName="py-2">
      <QueryBoundary query={membersQuery} skeleton={<RowListSkeleton rowCount={2} />}>
        {({ items: members }) =>
          members.map((member) => (
            <MemberRow
              key={member.id}
              member={member}
              isHost={member.id === room.hostId}
              trailing={
                member.id === currentUserId ? (
                  <AppText variant="caption" color="muted" className="px-2.5">
                    {t('party.members.you')}
                  </AppText>
                ) : (
                  <IconButton
                    icon="ellipsis-horizontal"
                    color="muted"
                    accessibilityLabel={t('party.optionsFor', { name: member.displayName })}
                    onPress={() => showMemberMenu(member)}
                  />
                )
              }
            />
          ))
        }
      </QueryBoundary>
    </PanelSection>
  );
}
