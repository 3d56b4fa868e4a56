import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OcPicker } from '@/components/ocs/OcPicker';
import { Sheet } from '@/components/overlays/Sheet';
import { useToast } from '@/components/overlays/useToast';
import type { OcSummary } from '@/services/generated/schema';
import { useUpdateOcMutation } from '@/services/ocs';

import { ActionTile } from './ActionTile';

/** Sets the main image of `jobOc`, or of an OC that the user picks if the job has none. */
export function SetOcImageTile({ jobOc, mediaId }: { jobOc: OcSummary | null; mediaId: string }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { showToast, showErrorToast } = useToast();
  const [updateOc, { isLoading }] = useUpdateOcMutation();
  const [picker, setPicker] = useState<{ isOpen: boolean; selectedOc?: OcSummary | null }>({ isOpen: false });
  const isCurrentImage = jobOc?.image?.id === mediaId;

  async function setOcImage(oc: OcSummary): Promise<void> {
    const { error } = await updateOc({ ocId: oc.id, changes: { mainMediaId: mediaId } });
    if (error) showErrorToast(error);
    else showToast(t('ocs.gallery.mainImageSet', { name: oc.name }));
  }

  return (
    <>
      <ActionTile
        label={t(isCurrentImage ? 'ocs.gallery.isMainImage' : 'ocs.gallery.setAsMainImage')}
        icon="person-circle-outline"
        isBusy={isLoading}
        isCompleted={isCurrentImage}
        onPress={() => (jobOc ? setOcImage(jobOc) : setPicker({ isOpen: true }))}
      />
      <Sheet
        title={t('generation.results.chooseOc')}
        // The picker can open the OC Editor, which a visible sheet would cover.
        isOpen={picker.isOpen && isFocused}
        onClose={() => setPicker({ isOpen: false })}
        onDismissed={() => picker.selectedOc && setOcImage(picker.selectedOc)}
      >
        <OcPicker
          label={t('generation.form.character')}
          selectedOcId={picker.selectedOc?.id}
          onChange={(selectedOc) => setPicker({ isOpen: false, selectedOc })}
        />
      </Sheet>
    </>
  );
}
