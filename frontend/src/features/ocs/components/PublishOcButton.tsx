import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import type { OcResponse } from '@/services/generated/schema';
import { useUpdateOcMutation } from '@/services/ocs';

const TRANSITIONS = {
  private: { action: 'publish', icon: 'globe-outline', visibility: 'public' },
  public: { action: 'unpublish', icon: 'lock-closed-outline', visibility: 'private' },
} as const;

type Props = { oc: OcResponse; isDisabled: boolean };

/** Publishes a private OC, or unpublishes a public one. */
export function PublishOcButton({ oc, isDisabled }: Props) {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialogs();
  const { showToast, showErrorToast } = useToast();
  const [updateOc, { isLoading }] = useUpdateOcMutation();
  const { action, icon, visibility } = TRANSITIONS[oc.visibility];

  async function changeVisibility(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`ocs.detail.${action}Title`, { name: oc.name }),
      message: t(`ocs.detail.${action}Message`),
      confirmLabel: t(`common.${action}`),
    });
    if (!isConfirmed) return;
    const { error } = await updateOc({ ocId: oc.id, changes: { visibility } });
    if (error) return showErrorToast(error);
    showToast(t(`ocs.detail.${action}Done`, { name: oc.name }));
  }

  return (
    <Button
      label={t(`common.${action}`)}
      icon={icon}
      variant="secondary"
      size="small"
      isBusy={isLoading}
      isDisabled={isDisabled}
      onPress={changeVisibility}
    />
  );
}
