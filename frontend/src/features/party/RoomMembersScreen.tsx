import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/MenuRow';
import { buildReportAction } from '@/components/moderation/menuActions';
import { Panel } from '@/components/Panel';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { PartyRoomResponse } from '@/services/generated/schema';

import { MemberList } from './components/MemberList';
import { RoomExitActions } from './components/RoomExitActions';
import { RoomOverview } from './components/RoomOverview';
import { RoomSubscreen } from './components/RoomSubscreen';

export function RoomMembersScreen() {
  const { t } = useTranslation();

  return <RoomSubscreen title={t('party.members.title')}>{(room) => <RoomDetails room={room} />}</RoomSubscreen>;
}

function RoomDetails({ room }: { room: PartyRoomResponse }) {
  const { t } = useTranslation();
  const isHost = useCurrentUser().id === room.hostId;

  return (
    <ScreenScrollView>
      <RoomOverview room={room} />
      {isHost && (
        <Panel>
          <MenuRow
            label={t('party.invite.title')}
            icon="person-add-outline"
            trailingIcon="chevron-forward"
            onPress={() => router.navigate(`/rooms/${room.id}/invite`)}
          />
          <MenuRow
            label={t('party.form.editTitle')}
            icon="create-outline"
            trailingIcon="chevron-forward"
            onPress={() => router.navigate(`/rooms/${room.id}/edit`)}
          />
        </Panel>
      )}
      <MemberList room={room} />
      {!isHost && (
        <Panel>
          <MenuRow
            {...buildReportAction('room', room.id)}
            label={t('party.members.reportRoom')}
            trailingIcon="chevron-forward"
          />
        </Panel>
      )}
      <RoomExitActions room={room} isHost={isHost} />
    </ScreenScrollView>
  );
}
