import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { FanficDraft } from '@/store/fanfic/fanficDrafts';
import { publishDraft } from '@/store/fanfic/fanficDraftThunks';

import type { Continuation } from '../useContinuation';
import type { EditorPage } from '../useEditorPage';
import { usePublishedStoryActions } from '../usePublishedStoryActions';

type Props = { draft: FanficDraft; page: EditorPage; continuation: Continuation; onTitleMissing: () => void };

export function PublishButton({ draft, page, continuation, onTitleMissing }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { requestConfirmation, showActionMenu } = useDialogs();
  const { showToast, showErrorToast } = useToast();
  const publishedStoryActions = usePublishedStoryActions(draft);
  const [isPublishing, setIsPublishing] = useState(false);
  const { publication } = draft;

  async function publishStory(): Promise<void> {
    setIsPublishing(true);
    try {
      const { postId } = await dispatch(publishDraft(draft.id));
      showToast(t(publication ? 'fanfic.publishing.updated' : 'fanfic.publishing.published'));
      if (!publication) router.push(`/posts/${postId}`);
    } catch (error) {
      showErrorToast(error);
    }
    setIsPublishing(false);
  }

  async function publishAfterResolving(resolveContinuation: () => void): Promise<void> {
    resolveContinuation();
    const { payload } = await page.channel.waitForEvent('story-changed');
    if (payload.wordCount === 0) showToast(t('fanfic.publishing.bodyRequired'), 'danger');
    else await publishStory();
  }

  function showPendingContinuationMenu(): void {
    showActionMenu({
      title: t('fanfic.publishing.pendingTitle'),
      actions: [
        {
          label: t('fanfic.publishing.acceptAndPublish'),
          icon: 'checkmark',
          onPress: () => publishAfterResolving(continuation.acceptAttempt),
        },
        {
          label: t('fanfic.publishing.undoAndPublish'),
          icon: 'arrow-undo-outline',
          onPress: () => publishAfterResolving(continuation.undoAttempt),
        },
      ],
    });
  }

  async function confirmPublish(): Promise<void> {
    if (!draft.title.trim()) return onTitleMissing();
    if (draft.wordCount === 0) return showToast(t('fanfic.publishing.bodyRequired'), 'danger');
    if (continuation.isPending) return showPendingContinuationMenu();
    // An update was already chosen from a menu.
    if (publication) return publishStory();
    const isConfirmed = await requestConfirmation({
      title: t('fanfic.publishing.confirmTitle', { title: draft.title.trim() }),
      message: t('fanfic.publishing.confirmMessage'),
      confirmLabel: t('fanfic.publishing.confirm'),
    });
    if (isConfirmed) await publishStory();
  }

  const sharedProps = {
    size: 'small',
    isBusy: isPublishing,
    isDisabled: !isOnline || !page.isReady || continuation.isRequestActive,
  } as const;

  if (!publication) {
    return <Button {...sharedProps} label={t('common.publish')} variant="secondary" onPress={confirmPublish} />;
  }
  const { hasUnpublishedChanges } = publication;
  return (
    <Button
      {...sharedProps}
      label={t(hasUnpublishedChanges ? 'fanfic.publishing.update' : 'fanfic.status.published')}
      variant={hasUnpublishedChanges ? 'primary' : 'secondary'}
      onPress={() =>
        showActionMenu({
          title: t(hasUnpublishedChanges ? 'fanfic.publishing.editsArePrivate' : 'fanfic.publishing.upToDate'),
          actions: [
            hasUnpublishedChanges && {
              label: t('fanfic.publishing.publishEdits'),
              icon: 'paper-plane-outline',
              onPress: confirmPublish,
            },
            ...publishedStoryActions,
          ],
        })
      }
    />
  );
}
