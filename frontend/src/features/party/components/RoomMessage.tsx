import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { buildMessagePreview } from '@/components/chat/buildMessagePreview';
import { MessageBubble } from '@/components/chat/MessageBubble';
import { useCopyAction } from '@/components/chat/useCopyAction';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { PartyMessageResponse } from '@/services/generated/schema';

import { MemberSpeakerLabel, OwnPersonaLabel } from './SpeakerLabels';
import type { BuildMemberActions } from '../hooks/useMemberActions';

const AVATAR_SIZE = 34;

function SpeakerAvatar({ message: { author, persona } }: { message: PartyMessageResponse }) {
  const { t } = useTranslation();
  const { name, image } = persona ?? { name: author.displayName, image: author.avatar };

  return (
    <Pressable
      role="link"
      aria-label={t('party.room.profileOf', { handle: author.handle })}
      hitSlop={5}
      onPress={() => router.navigate(`/users/${author.id}`)}
      className="active:opacity-70"
    >
      <Avatar name={name} media={image} size={AVATAR_SIZE} />
    </Pressable>
  );
}

type Props = { message: PartyMessageResponse; showsSpeaker: boolean; buildMemberActions: BuildMemberActions };

export const RoomMessage = memo(function RoomMessage({ message, showsSpeaker, buildMemberActions }: Props) {
  const { id, author, persona, body } = message;
  const { showActionMenu } = useDialogs();
  const copyAction = useCopyAction(body);
  const isOwn = useCurrentUser().id === author.id;

  function showMenu(): void {
    const memberActions = isOwn ? [] : buildMemberActions(author, { targetType: 'room_message', targetId: id });
    showActionMenu({ preview: buildMessagePreview(message), actions: [copyAction, ...memberActions] });
  }

  if (isOwn)
    return <MessageBubble body={body} isOwn label={<OwnPersonaLabel persona={persona} />} onLongPress={showMenu} />;
  return (
    <MessageBubble
      body={body}
      isOwn={false}
      avatar={showsSpeaker ? <SpeakerAvatar message={message} /> : <View style={{ width: AVATAR_SIZE }} />}
      label={showsSpeaker && <MemberSpeakerLabel author={author} persona={persona} />}
      onLongPress={showMenu}
    />
  );
});
