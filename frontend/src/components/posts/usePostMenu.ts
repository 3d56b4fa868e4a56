import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { PostResponse } from '@/services/generated/schema';
import { useDeletePostMutation } from '@/services/posts';

import type { MenuRowProps } from '../MenuRow';
import { buildBlockAction, buildReportAction } from '../moderation/menuActions';
import { useDialogs } from '../overlays/useDialogs';
import { useToast } from '../overlays/useToast';

/** Returns the function that opens the action menu of a post. `onRemove` runs when the user confirms its removal. */
export function usePostMenu(onRemove?: () => void): (post: PostResponse) => void {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const { showActionMenu, requestConfirmation } = useDialogs();
  const { showToast, showErrorToast } = useToast();
  const [deletePost] = useDeletePostMutation();

  async function removePost(postId: string, removal: 'delete' | 'unpublish'): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`posts.${removal}.title`),
      message: t(`posts.${removal}.message`),
      confirmLabel: t(`common.${removal}`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onRemove?.();
    await deletePost(postId)
      .unwrap()
      .then(() => showToast(t(`posts.${removal}.done`)), showErrorToast);
  }

  function buildRemoveAction({ id, kind }: PostResponse): MenuRowProps {
    const removal = kind === 'fan_art' || kind === 'idol_post' ? 'delete' : 'unpublish';
    return {
      label: t(`common.${removal}`),
      icon: removal === 'delete' ? 'trash-outline' : 'eye-off-outline',
      isDestructive: true,
      onPress: () => removePost(id, removal),
    };
  }

  return (post) => {
    const canRemove = post.author ? post.author.id === currentUser.id : currentUser.role === 'idol_operator';
    showActionMenu({
      actions: canRemove
        ? [buildRemoveAction(post)]
        : [buildReportAction('post', post.id, post.author), post.author !== null && buildBlockAction(post.author)],
    });
  };
}
