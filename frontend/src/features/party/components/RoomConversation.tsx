import { router } from 'expo-router';
import { useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/Button';
import { ConversationLayout } from '@/components/chat/ConversationLayout';
import { MessageList, type MessageListHandle } from '@/components/chat/MessageList';
import { OutboxBubble } from '@/components/chat/OutboxBubble';
import { EmptyState } from '@/components/states/EmptyState';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { PartyRoomResponse } from '@/services/generated/schema';

import { NewMessagesDivider } from './NewMessagesDivider';
import { RoomComposer } from './RoomComposer';
import { RoomMessage } from './RoomMessage';
import { RoomSupportCard } from './RoomSupportCard';
import { OwnPersonaLabel } from './SpeakerLabels';
import { TypingIndicator } from './TypingIndicator';
import { useMemberActions } from '../hooks/useMemberActions';
import { useRoomTimeline } from '../hooks/useRoomTimeline';
import type { RoomRow } from '../roomTimeline';

export function RoomConversation({ room }: { room: PartyRoomResponse }) {
  const { t } = useTranslation();
  const listRef = useRef<MessageListHandle>(null);
  const isHost = useCurrentUser().id === room.hostId;
  const { query, rows, initialRowId } = useRoomTimeline(room.id);
  const buildMemberActions = useMemberActions(room);
  const inviteAction: ButtonProps = {
    label: t('party.invite.title'),
    icon: 'person-add-outline',
    onPress: () => router.navigate(`/rooms/${room.id}/invite`),
  };

  const renderRow = useCallback(
    (row: RoomRow): ReactElement => {
      switch (row.kind) {
        case 'divider':
          return <NewMessagesDivider />;
        case 'support':
          return <RoomSupportCard roomId={room.id} />;
        case 'confirmed':
          return (
            <RoomMessage
              message={row.message}
              showsSpeaker={row.showsSpeaker}
              buildMemberActions={buildMemberActions}
            />
          );
        case 'outbox':
          return <OutboxBubble message={row.message} label={<OwnPersonaLabel persona={row.message.persona} />} />;
      }
    },
    [buildMemberActions, room.id],
  );

  return (
    <ConversationLayout>
      <MessageList
        // Cached messages show before the position of the divider is known, and the list reads initialRowId on mount.
        key={initialRowId}
        ref={listRef}
        query={query}
        rows={rows}
        renderRow={renderRow}
        initialRowId={initialRowId}
        emptyState={
          <EmptyState
            icon="chatbubbles-outline"
            title={t('party.room.empty')}
            description={t('party.room.emptyDetail')}
            action={isHost ? inviteAction : undefined}
          />
        }
      />
      <TypingIndicator roomId={room.id} />
      <RoomComposer room={room} onSubmit={() => listRef.current?.scrollToLatest()} />
    </ConversationLayout>
  );
}
