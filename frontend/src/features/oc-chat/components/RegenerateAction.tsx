import { useTranslation } from 'react-i18next';

import { MessageAction } from '@/components/chat/MessageAction';
import { useToast } from '@/components/overlays/useToast';
import { useAppDispatch } from '@/hooks/useAppStore';
import type { OcMessageResponse } from '@/services/generated/schema';
import { regenerateOcReply } from '@/store/oc-chat/ocChatRequests';

/** `message` is the latest of its chat: a reply to regenerate, or a message of the user that has no reply. */
export function RegenerateAction({ message }: { message: OcMessageResponse }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showErrorToast } = useToast();
  const isReply = message.sender === 'oc';

  return (
    <MessageAction
      label={isReply ? t('chat.reply.regenerate') : t('chat.reply.request')}
      icon={isReply ? 'refresh' : 'chatbubble-ellipses-outline'}
      onPress={() => dispatch(regenerateOcReply(message)).catch(showErrorToast)}
    />
  );
}
