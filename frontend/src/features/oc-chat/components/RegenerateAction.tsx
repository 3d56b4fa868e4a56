import { useTranslation } from 'react-i18next';

import { MessageAction } from '@/components/chat/MessageAction';
import { useToast } from '@/components/overlays/useToast';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';
import type { OcMessageResponse } from '@/services/generated/schema';
import { regenerateOcReply } from '@/store/oc-chat/ocChatRequests';

// In a narrower window, the label and a VersionSwitcher do not fit in one row of actions.
const LABEL_MIN_WIDTH = 385;

/** `message` is the latest of its chat: a reply to regenerate, or a message of the user that has no reply. */
export function RegenerateAction({ message }: { message: OcMessageResponse }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showErrorToast } = useToast();
  const isCompact = useIsCompactWidth(LABEL_MIN_WIDTH);
  const isReply = message.sender === 'oc';

  return (
    <MessageAction
      label={isReply ? t('chat.reply.regenerate') : t('chat.reply.request')}
      icon={isReply ? 'refresh' : 'chatbubble-ellipses-outline'}
      isLabelHidden={isCompact && message.versions.length > 1}
      onPress={() => dispatch(regenerateOcReply(message)).catch(showErrorToast)}
    />
  );
}
