import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { MenuRowProps } from '@/components/MenuRow';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { useUnpublishFanficMutation } from '@/services/fanfics';
import type { FanficListItem } from '@/services/generated/schema';

/** Returns the menu actions of a published story, or none for an unpublished one. */
export function usePublishedStoryActions({ id, publication }: FanficListItem): MenuRowProps[] {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialogs();
  const { showToast, showErrorToast } = useToast();
  const [unpublishFanfic] = useUnpublishFanficMutation();

  async function confirmUnpublish(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('fanfic.publishing.unpublishTitle'),
      message: t('fanfic.publishing.unpublishMessage'),
      confirmLabel: t('common.unpublish'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await unpublishFanfic(id);
    if (error) showErrorToast(error);
    else showToast(t('fanfic.publishing.unpublished'));
  }

  if (!publication) return [];
  return [
    {
      label: t('fanfic.publishing.viewPost'),
      icon: 'book-outline',
      onPress: () => router.push(`/posts/${publication.postId}`),
    },
    { label: t('common.unpublish'), icon: 'lock-closed-outline', onPress: confirmUnpublish },
  ];
}
