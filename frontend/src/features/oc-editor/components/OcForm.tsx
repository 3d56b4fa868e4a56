import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormTraitsField } from '@/components/forms/FormTraitsField';
import { useDiscardConfirmation } from '@/components/forms/useDiscardConfirmation';
import { AvatarField } from '@/components/media/AvatarField';
import { MediaField } from '@/components/media/MediaField';
import { UploadIncompleteNotice } from '@/components/media/UploadIncompleteNotice';
import { useMediaUploads } from '@/components/media/useMediaUploads';
import { Notice } from '@/components/Notice';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { OfflineNotice } from '@/components/states/OfflineNotice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/services/errorMessages';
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
  const name = useWatch({ control, name: 'name' });
  const mainImage = useMediaUploads({ maxCount: 1, initialMedia: oc?.mainImage ? [oc.mainImage] : [] });
  const referenceImages = useMediaUploads({
    maxCount: OC_CONSTRAINTS.referenceMediaIds.maxItems,
    initialMedia: oc?.referenceImages,
  });
  const { allowNavigation } = useDiscardConfirmation(formState.isDirty || mainImage.isDirty || referenceImages.isDirty);
  const areUploadsComplete = mainImage.isComplete && referenceImages.isComplete;
  const submitErrorMessage = formState.errors.root?.message;

  const submitForm = form.handleSubmit(async ({ personality, ...values }) => {
    try {
      const savedOc = await saveOc({
        ...values,
        traits: resolveTraits(personality),
        mainMediaId: mainImage.mediaIds[0] ?? null,
        referenceMediaIds: referenceImages.mediaIds,
      });
      allowNavigation();
      onSaved(savedOc);
    } catch (error) {
      form.setError('root', { message: getErrorMessage(error) });
    }
  });

  return (
    <ScreenScrollView
      footer={
        <>
          {submitErrorMessage && isOnline ? <Notice message={submitErrorMessage} /> : null}
          <OfflineNotice message={t('ocs.editor.offline')} />
          {isOnline && !areUploadsComplete && <UploadIncompleteNotice />}
          <Button
            label={t('ocs.editor.save')}
            isBusy={formState.isSubmitting}
            isDisabled={!isOnline || !areUploadsComplete}
            onPress={submitForm}
          />
        </>
      }
    >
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
      <OcSettingsFields control={control} />
    </ScreenScrollView>
  );
}
