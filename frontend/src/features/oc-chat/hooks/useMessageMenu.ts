import { useTranslation } from 'react-i18next';

import { buildMessagePreview } from '@/components/chat/buildMessagePreview';
import { useCopyAction } from '@/components/chat/useCopyAction';
import { buildReportAction } from '@/components/moderation/menuActions';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { useAppDispatch } from '@/hooks/useAppStore';
import type { OcMessageResponse } from '@/services/generated/schema';
import { deleteOcMessage } from '@/store/oc-chat/ocChatRequests';
import { editStarted } from '@/store/outbox/composerDrafts';

import { openGenerateScreen } from '../openGenerateScreen';

type Options = { isEditable?: boolean; onRemember: (message: OcMessageResponse) => void };

/** Returns the function that opens the menu of `message`. A reply that is not yet stored has none. */
export function useMessageMenu(
  message: OcMessageResponse | undefined,
  { isEditable = false, onRemember }: Options,
): (() => void) | undefined {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { requestConfirmation, showActionMenu } = useDialogs();
  const { showErrorToast } = useToast();
  const copyAction = useCopyAction(message?.body ?? '');
  if (!message) return undefined;
  const { id, ocId, body, sender } = message;

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('chat.message.deleteTitle'),
      message: t('chat.message.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(deleteOcMessage(message)).catch(showErrorToast);
  };

  return () =>
    showActionMenu({
      preview: buildMessagePreview(message),
      actions: [
        copyAction,
        isEditable && {
          label: t('chat.message.edit'),
          icon: 'create-outline',
          onPress: () => dispatch(editStarted({ conversationId: ocId, messageId: id, text: body })),
        },
        { label: t('chat.message.remember'), icon: 'bookmark-outline', onPress: () => onRemember(message) },
        {
          label: t('chat.message.pictureThis'),
          icon: 'sparkles-outline',
          onPress: () => openGenerateScreen(ocId, body),
        },
        sender === 'oc' && buildReportAction('oc_message', id),
        { label: t('common.delete'), icon: 'trash-outline', isDestructive: true, onPress: confirmDeletion },
      ],
    });
}
