import { useTranslation } from 'react-i18next';

import { buildBlockAction, buildReportAction } from '@/components/moderation/menuActions';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useDeleteCommentMutation } from '@/services/comments';
import type { CommentResponse } from '@/services/generated/schema';

/** Returns the function that opens the action menu of `comment`. */
export function useCommentMenu(comment: CommentResponse): () => void {
  const { t } = useTranslation();
  const { showActionMenu, requestConfirmation } = useDialogs();
  const { showErrorToast } = useToast();
  const [deleteComment] = useDeleteCommentMutation();
  const isOwnComment = useCurrentUser().id === comment.author.id;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('posts.comments.deleteTitle'),
      message: t('posts.comments.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteComment(comment).unwrap().catch(showErrorToast);
  }

  return () =>
    showActionMenu({
      actions: isOwnComment
        ? [{ label: t('common.delete'), icon: 'trash-outline', isDestructive: true, onPress: confirmDeletion }]
        : [buildReportAction('comment', comment.id, comment.author), buildBlockAction(comment.author)],
    });
}
