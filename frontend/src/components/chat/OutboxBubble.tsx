import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch } from '@/hooks/useAppStore';
import { getErrorMessage } from '@/services/errorMessages';
import { returnToComposer } from '@/store/outbox/composerCommands';
import { conversationRetried, messageDequeued, type OutboxMessage } from '@/store/outbox/outbox';

import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { Icon, type IconName } from '../Icon';
import { MessageBubble } from './MessageBubble';
import { useCopyAction } from './useCopyAction';
import { useDialogs } from '../overlays/useDialogs';

function DeliveryStatus({ icon, color, text }: { icon: IconName; color: 'muted' | 'danger'; text: string }) {
  return (
    <View
      role={color === 'danger' ? 'alert' : 'status'}
      className="mt-1 max-w-[86%] flex-row items-center gap-1.5 rounded-xl bg-background/90 px-2 py-1"
    >
      <Icon name={icon} size={14} color={color} />
      <AppText variant="caption" color={color} className="shrink">
        {text}
      </AppText>
    </View>
  );
}

type Props = { message: OutboxMessage; label?: ReactNode };

/** An unconfirmed message, with its delivery status and the actions that resolve a failure. */
export function OutboxBubble({ message, label }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showActionMenu } = useDialogs();
  const { conversationId, clientRequestId, body, status, error } = message;
  const copyAction = useCopyAction(body);
  const editAction = {
    label: t('common.edit'),
    icon: 'create-outline' as const,
    onPress: () => dispatch(returnToComposer(clientRequestId)),
  };
  const discardAction = {
    label: t('common.discard'),
    icon: 'trash-outline' as const,
    onPress: () => dispatch(messageDequeued(clientRequestId)),
  };

  function showMenu(): void {
    showActionMenu({ actions: status === 'sending' ? [copyAction] : [copyAction, editAction, discardAction] });
  }

  function renderFooter(): ReactNode {
    if (status === 'sending') return null;
    if (status === 'pending' || status === 'backoff') {
      return <DeliveryStatus icon="time-outline" color="muted" text={t('chat.message.pending')} />;
    }
    // The conversation shows a support card for self_harm_support.
    const reason = error?.code === 'self_harm_support' ? t('chat.message.notSent') : getErrorMessage(error);
    return (
      <>
        <DeliveryStatus icon="alert-circle" color="danger" text={reason} />
        <View className="flex-row flex-wrap justify-end gap-2 py-1">
          {status === 'failed' && (
            <Chip
              label={t('common.retry')}
              icon="refresh"
              onPress={() => dispatch(conversationRetried(conversationId))}
            />
          )}
          <Chip {...editAction} />
          <Chip {...discardAction} />
        </View>
      </>
    );
  }

  return <MessageBubble body={body} isOwn label={label} footer={renderFooter()} onLongPress={showMenu} />;
}
