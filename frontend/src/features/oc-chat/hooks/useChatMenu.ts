import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { useAppDispatch } from '@/hooks/useAppStore';
import type { OcSummary } from '@/services/generated/schema';
import { clearOcChat } from '@/store/oc-chat/ocChatRequests';
import { conversationDiscarded } from '@/store/outbox/outbox';

/** Returns the function that opens the header's menu. */
export function useChatMenu({ id, name }: OcSummary): () => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { requestConfirmation, showActionMenu } = useDialogs();
  const { showToast, showErrorToast } = useToast();

  async function confirmClearChat(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('chat.clear.title', { name }),
      message: t('chat.clear.message'),
      confirmLabel: t('chat.clear.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await dispatch(clearOcChat(id));
      dispatch(conversationDiscarded(id));
      showToast(t('chat.clear.done'));
    } catch (error) {
      showErrorToast(error);
    }
  }

  return () =>
    showActionMenu({
      title: name,
      actions: [
        { label: t('chat.viewProfile'), icon: 'person-outline', onPress: () => router.navigate(`/oc/${id}`) },
        { label: t('ocs.gallery.title'), icon: 'images-outline', onPress: () => router.navigate(`/oc/${id}/gallery`) },
        { label: t('ocs.editor.editTitle'), icon: 'create-outline', onPress: () => router.navigate(`/oc/${id}/edit`) },
        { label: t('chat.clear.action'), icon: 'trash-outline', isDestructive: true, onPress: confirmClearChat },
      ],
    });
}
