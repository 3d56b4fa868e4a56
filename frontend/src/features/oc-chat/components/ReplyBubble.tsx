import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessageAction } from '@/components/chat/MessageAction';
import { MessageBubble } from '@/components/chat/MessageBubble';
import { AwayLabel } from '@/components/ocs/AwayLabel';
import type { OcMessageResponse } from '@/services/generated/schema';

import { RegenerateAction } from './RegenerateAction';
import { VersionSwitcher } from './VersionSwitcher';
import { useMessageMenu } from '../hooks/useMessageMenu';
import { useReplyText } from '../hooks/useReplyText';
import { openGenerateScreen } from '../openGenerateScreen';

function ReplyActions({ message }: { message: OcMessageResponse }) {
  const { t } = useTranslation();

  return (
    <View className="max-w-full flex-row flex-wrap gap-x-1.5">
      {message.versions.length > 1 && <VersionSwitcher message={message} />}
      <RegenerateAction message={message} />
      <MessageAction
        label={t('chat.message.pictureThis')}
        icon="sparkles"
        onPress={() => openGenerateScreen(message.ocId, message.body)}
      />
    </View>
  );
}

type Props = {
  /** Undefined until the server has stored the reply. */
  message: OcMessageResponse | undefined;
  activeRequestId: string | null;
  canRegenerate: boolean;
  onRemember: (message: OcMessageResponse) => void;
};

export const ReplyBubble = memo(function ReplyBubble({ message, activeRequestId, canRegenerate, onRemember }: Props) {
  const { text, isStreaming } = useReplyText(message?.body ?? '', activeRequestId);
  const showMenu = useMessageMenu(message, { onRemember });

  return (
    <MessageBubble
      body={text}
      isOwn={false}
      isStreaming={isStreaming}
      badge={message?.proactive && <AwayLabel />}
      footer={message && canRegenerate && !isStreaming && <ReplyActions message={message} />}
      onLongPress={isStreaming ? undefined : showMenu}
    />
  );
});
