import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DraftRestoredNotice } from '@/components/forms/DraftRestoredNotice';
import { FormTraitsField } from '@/components/forms/FormTraitsField';
import { SubmitFooter } from '@/components/forms/SubmitFooter';
import { useDiscardConfirmation } from '@/components/forms/useDiscardConfirmation';
import { AvatarField } from '@/components/media/AvatarField';
import { MediaField } from '@/components/media/MediaField';
import { UploadIncompleteNotice } from '@/components/media/UploadIncompleteNotice';
import { useMediaUploads } from '@/components/media/useMediaUploads';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { useFormDraft } from '@/hooks/useFormDraft';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { OcCreateRequest, OcResponse } from '@/services/generated/schema';
import { resolveTraits } from '@/utils/traits';

import { buildOcValues, OC_CONSTRAINTS, ocSchema } from '../ocSchema';
import { OcSettingsFields } from './OcSettingsFields';
import { OcTextField } from './OcTextField';

type Props = {
  /** The OC to edit. Without it, the form starts empty. */
  oc?: OcResponse;
  saveOc: (request: OcCreateRequest) => Promise<OcResponse>;
  onSaved: (oc: OcResponse) => void;
};

export function OcForm({ oc, saveOc, onSaved }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const form = useForm({ resolver: zodResolver(ocSchema), defaultValues: buildOcValues(oc) });
  const { control, formState } = form;
  const { isRestored, deleteDraft } = useFormDraft(oc?.id ?? 'new-oc', form);
  const [saveError, setSaveError] = useState<unknown>();
  const name = useWatch({ control, name: 'name' });
  const mainImage = useMediaUploads({ maxCount: 1, initialMedia: oc?.mainImage ? [oc.mainImage] : [] });
  const referenceImages = useMediaUploads({
    maxCount: OC_CONSTRAINTS.referenceMediaIds.maxItems,
    initialMedia: oc?.referenceImages,
  });
  const hasUnsavedChanges = formState.isDirty || mainImage.isDirty || referenceImages.isDirty;
  const { allowNavigation } = useDiscardConfirmation(hasUnsavedChanges, deleteDraft);
  const areUploadsComplete = mainImage.isComplete && referenceImages.isComplete;

  const submitForm = form.handleSubmit(async ({ personality, ...values }) => {
    setSaveError(undefined);
    try {
      const savedOc = await saveOc({
        ...values,
        traits: resolveTraits(personality),
        mainMediaId: mainImage.mediaIds[0] ?? null,
        referenceMediaIds: referenceImages.mediaIds,
      });
      deleteDraft();
      allowNavigation();
      onSaved(savedOc);
    } catch (error) {
      setSaveError(error);
    }
  });

  return (
    <ScreenScrollView
      footer={
        <>
          {isOnline && !areUploadsComplete && <UploadIncompleteNotice />}
          <SubmitFooter
            label={t('ocs.editor.save')}
            offlineMessage={t('ocs.editor.offline')}
            error={saveError}
            isBusy={formState.isSubmitting}
            isDisabled={!areUploadsComplete}
            onPress={submitForm}
          />
        </>
      }
    >
      {isRestored && <DraftRestoredNotice />}
      <AvatarField label={t('ocs.fields.mainImage')} name={name} uploads={mainImage} />
      <MediaField label={t('ocs.fields.referenceImages')} uploads={referenceImages} />
      <OcTextField control={control} name="name" autoCapitalize="words" autoCorrect={false} />
      <OcTextField control={control} name="appearance" multiline />
      <FormTraitsField
        control={control}
        name="personality"
        label={t('ocs.fields.traits')}
        constraints={OC_CONSTRAINTS.traits}
        suggestions={Object.values(t('ocs.traits.suggestions', { returnObjects: true }))}
      />
      <OcTextField control={control} name="backstory" multiline minLineCount={4} />
      <OcTextField control={control} name="speakingStyle" multiline />
      <OcTextField control={control} name="greeting" multiline hint={t('ocs.editor.greetingHint')} />
      <OcSettingsFields control={control} isHidden={oc?.isHidden ?? false} />
    </ScreenScrollView>
  );
}
