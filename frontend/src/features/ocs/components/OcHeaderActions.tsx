import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { buildBlockAction, buildReportAction } from '@/components/moderation/menuActions';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { useDismissToScreen } from '@/hooks/useDismissToScreen';
import type { OcResponse } from '@/services/generated/schema';
import { useDeleteOcMutation } from '@/services/ocs';

type Props = { oc: OcResponse; variant: 'overlay' | 'plain' };

export function OwnerActions({ oc: { id, name }, variant }: Props) {
  const { t } = useTranslation();
  const dismissToScreen = useDismissToScreen();
  const { requestConfirmation, showActionMenu } = useDialogs();
  const { showToast, showErrorToast } = useToast();
  const [deleteOc, { isLoading: isDeleting }] = useDeleteOcMutation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('ocs.detail.deleteTitle', { name }),
      message: t('ocs.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await deleteOc(id);
    if (error) return showErrorToast(error);
    showToast(t('ocs.detail.deleted', { name }));
    // The previous screen can be the chat or the post of the deleted OC.
    dismissToScreen('/characters');
  }

  function showMenu(): void {
    showActionMenu({
      title: name,
      actions: [
        { label: t('ocs.makeCard'), icon: 'id-card-outline', onPress: () => router.navigate(`/cards/new?ocId=${id}`) },
        { label: t('common.delete'), icon: 'trash-outline', isDestructive: true, onPress: confirmDeletion },
      ],
    });
  }

  return (
    <>
      <IconButton
        icon="create-outline"
        accessibilityLabel={t('ocs.editor.editTitle')}
        variant={variant}
        onPress={() => router.navigate(`/oc/${id}/edit`)}
      />
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t('common.moreOptions')}
        variant={variant}
        isBusy={isDeleting}
        onPress={showMenu}
      />
    </>
  );
}

export function VisitorActions({ oc: { id, name, owner }, variant }: Props) {
  const { t } = useTranslation();
  const { showActionMenu } = useDialogs();

  function showMenu(): void {
    showActionMenu({
      title: name,
      actions: [
        {
          label: t('ocs.detail.viewCreator'),
          icon: 'person-outline',
          onPress: () => router.navigate(`/users/${owner.id}`),
        },
        buildReportAction('oc', id, owner),
        buildBlockAction(owner),
      ],
    });
  }

  return (
    <IconButton
      icon="ellipsis-horizontal"
      accessibilityLabel={t('common.moreOptions')}
      variant={variant}
      onPress={showMenu}
    />
  );
}
