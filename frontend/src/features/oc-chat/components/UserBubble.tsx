import { memo } from 'react';

import { MessageBubble } from '@/components/chat/MessageBubble';
import type { OcMessageResponse } from '@/services/generated/schema';

import { RegenerateAction } from './RegenerateAction';
import { useMessageMenu } from '../hooks/useMessageMenu';

type Props = {
  message: OcMessageResponse;
  isEditable: boolean;
  isUnanswered: boolean;
  onRemember: (message: OcMessageResponse) => void;
};

export const UserBubble = memo(function UserBubble({ message, isEditable, isUnanswered, onRemember }: Props) {
  const showMenu = useMessageMenu(message, { isEditable, onRemember });

  return (
    <MessageBubble
      body={message.body}
      isOwn
      footer={isUnanswered && <RegenerateAction message={message} />}
      onLongPress={showMenu}
    />
  );
});
