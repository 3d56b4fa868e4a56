import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { Panel } from '@/components/Panel';
import { RoomCover } from '@/components/party/RoomCover';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { useIntegrations } from '@/hooks/useIntegrations';
import type { PartyRoomResponse } from '@/services/generated/schema';
import { useGetRoomInviteQuery, useResetRoomInviteMutation } from '@/services/partyRooms';

import { RoomOverviewSkeleton } from './components/RoomOverview';
import { RoomSubscreen } from './components/RoomSubscreen';
import { buildInviteUrl, formatInviteCode } from './inviteCodes';

export function ShareInviteScreen() {
  const { t } = useTranslation();

  return <RoomSubscreen title={t('party.invite.title')}>{(room) => <RoomInvite room={room} />}</RoomSubscreen>;
}

function RoomInvite({ room }: { room: PartyRoomResponse }) {
  const { t } = useTranslation();
  const { shareSheet } = useIntegrations();
  const { requestConfirmation } = useDialogs();
  const { showToast, showErrorToast } = useToast();
  const inviteQuery = useGetRoomInviteQuery(room.id);
  const [resetRoomInvite, { isLoading: isResetting }] = useResetRoomInviteMutation();

  function shareInvite(code: string): void {
    const message = t('party.invite.shareMessage', { name: room.name, url: buildInviteUrl(code), code });
    shareSheet.shareText(message).catch(showErrorToast);
  }

  function copyCode(code: string): void {
    setStringAsync(code).then(() => showToast(t('party.invite.copied')), showErrorToast);
  }

  async function confirmReset(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('party.invite.resetTitle'),
      message: t('party.invite.resetMessage'),
      confirmLabel: t('party.invite.resetConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await resetRoomInvite(room.id);
    if (error) showErrorToast(error);
    else showToast(t('party.invite.resetDone'));
  }

  return (
    <QueryBoundary query={inviteQuery} skeleton={<RoomOverviewSkeleton />}>
      {({ code }) => (
        <ScreenScrollView
          footer={<Button label={t('party.invite.share')} icon="share-outline" onPress={() => shareInvite(code)} />}
        >
          <Panel>
            <RoomCover cover={room.cover} className="h-40" />
            <View className="items-center gap-4 p-5">
              <AppText variant="heading" className="text-center">
                {room.name}
              </AppText>
              <View className="items-center self-stretch rounded-tile border border-dashed border-brand px-2 py-3">
                <AppText variant="caption" color="muted">
                  {t('party.invite.code')}
                </AppText>
                <AppText
                  variant="title"
                  color="brand"
                  maxFontSizeMultiplier={1.2}
                  style={{ letterSpacing: 2 }}
                  selectable
                >
                  {formatInviteCode(code)}
                </AppText>
              </View>
              <Button
                label={t('party.invite.copy')}
                icon="copy-outline"
                variant="secondary"
                size="small"
                onPress={() => copyCode(code)}
              />
            </View>
          </Panel>
          <View className="items-center gap-1 px-4">
            <AppText variant="caption" color="muted" className="text-center">
              {t('party.invite.explanation')}
            </AppText>
            <Button
              label={t('party.invite.reset')}
              icon="refresh"
              variant="text"
              size="small"
              isBusy={isResetting}
              onPress={confirmReset}
            />
          </View>
        </ScreenScrollView>
      )}
    </QueryBoundary>
  );
}
