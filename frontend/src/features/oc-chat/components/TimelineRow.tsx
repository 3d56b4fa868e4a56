import { View } from 'react-native';

import { OutboxBubble } from '@/components/chat/OutboxBubble';
import { GenJobCard } from '@/components/genJobs/GenJobCard';
import { SupportCard } from '@/components/SupportCard';
import { useAppDispatch } from '@/hooks/useAppStore';
import type { OcMessageResponse } from '@/services/generated/schema';
import { draftChanged } from '@/store/outbox/composerDrafts';

import type { ChatRow } from '../chatTimeline';
import { ReplyBubble } from './ReplyBubble';
import { StarterPrompts } from './StarterPrompts';
import { UserBubble } from './UserBubble';

type Props = { ocId: string; row: ChatRow; onRemember: (message: OcMessageResponse) => void };

export function TimelineRow({ ocId, row, onRemember }: Props) {
  const dispatch = useAppDispatch();

  switch (row.type) {
    case 'userMessage':
      return (
        <UserBubble
          message={row.message}
          isEditable={row.isEditable}
          isUnanswered={row.isUnanswered}
          onRemember={onRemember}
        />
      );
    case 'reply':
      return (
        <ReplyBubble
          // The key keeps a recycled row from inheriting the streamed text of another.
          key={row.id}
          message={row.message}
          activeRequestId={row.activeRequestId}
          canRegenerate={row.canRegenerate}
          onRemember={onRemember}
        />
      );
    case 'outboxMessage':
      return <OutboxBubble message={row.message} />;
    case 'support':
      return (
        <View className="px-4 py-1">
          <SupportCard onDismiss={() => dispatch(draftChanged({ conversationId: ocId, refusal: undefined }))} />
        </View>
      );
    case 'genJob':
      return (
        <View className="px-4 py-1">
          <GenJobCard job={row.job} />
        </View>
      );
    case 'starters':
      return <StarterPrompts ocId={ocId} hasGreeting />;
  }
}
