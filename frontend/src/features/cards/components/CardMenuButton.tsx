import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useDeleteCardMutation, useSetCardPublishedMutation } from '@/services/cards';
import type { CardResponse } from '@/services/generated/schema';

import { getCardStatus } from '../getCardStatus';

type Props = {
  card: CardResponse;
  /** Called before the screen closes. */
  onDeleted: () => void;
};

export function CardMenuButton({ card, onDeleted }: Props) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { showActionMenu, requestConfirmation } = useDialogs();
  const { showToast, showErrorToast } = useToast();
  const [setCardPublished, { isLoading: isUnpublishing }] = useSetCardPublishedMutation();
  const [deleteCard, { isLoading: isDeleting }] = useDeleteCardMutation();
  const isPublished = getCardStatus(card) === 'published';

  async function unpublishCard(): Promise<void> {
    const { error } = await setCardPublished({ cardId: card.id, isPublished: false });
    if (error) return showErrorToast(error);
    showToast(t('cards.unpublished'));
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('cards.deleteTitle', { title: card.fields.title }),
      message: t(isPublished ? 'cards.deletePublishedMessage' : 'cards.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await deleteCard(card.id);
    if (error) return showErrorToast(error);
    onDeleted();
    showToast(t('cards.deleted'));
    closeScreen();
  }

  return (
    <IconButton
      icon="ellipsis-horizontal"
      variant="filled"
      accessibilityLabel={t('common.moreOptions')}
      isBusy={isUnpublishing || isDeleting}
      onPress={() =>
        showActionMenu({
          title: card.fields.title,
          actions: [
            isPublished && { label: t('common.unpublish'), icon: 'lock-closed-outline', onPress: unpublishCard },
            { label: t('cards.delete'), icon: 'trash-outline', isDestructive: true, onPress: confirmDeletion },
          ],
        })
      }
    />
  );
}
