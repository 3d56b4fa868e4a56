import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SubmitFooter } from '@/components/forms/SubmitFooter';
import { Panel } from '@/components/Panel';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { hasErrorCode } from '@/integrations/apiResult';
import { getErrorMessage } from '@/services/errorMessages';
import { useAcceptInviteMutation, usePreviewInviteQuery } from '@/services/partyRooms';

import { MemberRow } from './components/MemberRow';
import { RoomOverview, RoomOverviewSkeleton } from './components/RoomOverview';

export function AcceptInviteScreen() {
  const { t } = useTranslation();
  const { code } = useLocalSearchParams<{ code: string }>();
  const previewQuery = usePreviewInviteQuery(code);
  const [acceptInvite, { isLoading: isJoining, error: joinError }] = useAcceptInviteMutation();
  const isRefused =
    hasErrorCode(previewQuery.error, 'invalid_invite_code') || hasErrorCode(previewQuery.error, 'room_access_denied');

  async function joinAndOpenRoom(): Promise<void> {
    const { data: room } = await acceptInvite(code);
    if (room) router.replace(`/rooms/${room.id}`);
  }

  return (
    <Screen>
      <ScreenHeader title={isRefused ? undefined : t('party.invite.acceptTitle')} backKind="close" />
      {isRefused ? (
        <EmptyState
          icon="key-outline"
          iconColor="warning"
          title={t('party.invite.unusable')}
          description={getErrorMessage(previewQuery.error)}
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
