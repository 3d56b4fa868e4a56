import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SubmitFooter } from '@/components/forms/SubmitFooter';
import { Panel } from '@/components/Panel';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { useReplaceScreen } from '@/hooks/useReplaceScreen';
import { useAcceptInviteMutation, usePreviewInviteQuery } from '@/services/partyRooms';

import { MemberRow } from './components/MemberRow';
import { RoomOverview, RoomOverviewSkeleton } from './components/RoomOverview';
import { getInviteRefusalMessage } from './inviteCodes';

export function AcceptInviteScreen() {
  const { t } = useTranslation();
  const { code } = useLocalSearchParams<{ code: string }>();
  const replaceScreen = useReplaceScreen();
  const previewQuery = usePreviewInviteQuery(code);
  const [acceptInvite, { isLoading: isJoining, error: joinError }] = useAcceptInviteMutation();
  const refusalMessage = getInviteRefusalMessage(previewQuery.error);

  async function joinAndOpenRoom(): Promise<void> {
    const { data: room } = await acceptInvite(code);
    if (room) replaceScreen(`/rooms/${room.id}`);
  }

  return (
    <Screen>
      <ScreenHeader title={refusalMessage ? undefined : t('party.invite.acceptTitle')} backKind="close" />
      {refusalMessage ? (
        <EmptyState
          icon="key-outline"
          iconColor="warning"
          title={t('party.invite.unusable')}
          description={refusalMessage}
          action={{ label: t('party.invite.browseRooms'), onPress: () => router.dismissTo('/party') }}
        />
      ) : (
        <QueryBoundary query={previewQuery} skeleton={<RoomOverviewSkeleton />}>
          {({ room, host, isMember }) => (
            <ScreenScrollView
              footer={
                <SubmitFooter
                  label={t(isMember ? 'party.invite.open' : 'party.invite.join')}
                  offlineMessage={t('party.needsConnection')}
                  error={joinError}
                  isBusy={isJoining}
                  onPress={joinAndOpenRoom}
                />
              }
            >
              <RoomOverview room={room} />
              <Panel className="py-2">
                <MemberRow member={host} isHost />
              </Panel>
            </ScreenScrollView>
          )}
        </QueryBoundary>
      )}
    </Screen>
  );
}
