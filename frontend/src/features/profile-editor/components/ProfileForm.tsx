import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DraftRestoredNotice } from '@/components/forms/DraftRestoredNotice';
import { FormTextField } from '@/components/forms/FormTextField';
import { SubmitFooter } from '@/components/forms/SubmitFooter';
import { useDiscardConfirmation } from '@/components/forms/useDiscardConfirmation';
import { AvatarField } from '@/components/media/AvatarField';
import { UploadIncompleteNotice } from '@/components/media/UploadIncompleteNotice';
import { useMediaUploads } from '@/components/media/useMediaUploads';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useFormDraft } from '@/hooks/useFormDraft';
import { hasErrorCode } from '@/integrations/apiResult';
import { getErrorMessage } from '@/services/errorMessages';
import { useUpdateMeMutation } from '@/services/me';

import { PROFILE_CONSTRAINTS, profileSchema, type ProfileValues } from '../profileSchema';

type Props = {
  defaultValues: ProfileValues;
  submitLabel: string;
  onSaved?: () => void;
  header?: ReactNode;
};

export function ProfileForm({ defaultValues, submitLabel, onSaved, header }: Props) {
  const { t } = useTranslation();
  const [updateMe, { error: updateError }] = useUpdateMeMutation();
  const form = useForm({ resolver: zodResolver(profileSchema), defaultValues });
  const { control, handleSubmit, setError, setFocus, formState } = form;
  const { isRestored, deleteDraft } = useFormDraft('profile', form);
  const displayName = useWatch({ control, name: 'displayName' });
  const { avatar } = useCurrentUser();
  const avatarUploads = useMediaUploads({ maxCount: 1, initialMedia: avatar ? [avatar] : [] });
  const { allowNavigation } = useDiscardConfirmation(formState.isDirty || avatarUploads.isDirty, deleteDraft);

  const saveProfile = handleSubmit(async (values) => {
    const { error } = await updateMe({ ...values, avatarMediaId: avatarUploads.mediaIds[0] ?? null });
    if (hasErrorCode(error, 'handle_taken'))
      setError('handle', { message: getErrorMessage(error) }, { shouldFocus: true });
    if (error) return;
    deleteDraft();
    allowNavigation();
    onSaved?.();
  });

  return (
    <ScreenScrollView
      footer={
        <>
          {!avatarUploads.isComplete && <UploadIncompleteNotice />}
          <SubmitFooter
            label={submitLabel}
            offlineMessage={t('profileEditor.offline')}
            error={hasErrorCode(updateError, 'handle_taken') ? undefined : updateError}
            isBusy={formState.isSubmitting}
            isDisabled={!avatarUploads.isComplete}
            onPress={saveProfile}
          />
        </>
      }
    >
      {header}
      {isRestored && <DraftRestoredNotice />}
      <AvatarField name={displayName} uploads={avatarUploads} />
      <FormTextField
        control={control}
        name="displayName"
        label={t('profileEditor.displayName')}
        placeholder={t('profileEditor.displayNamePlaceholder')}
        characterLimit={PROFILE_CONSTRAINTS.displayName.maxLength}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('handle')}
      />
      <FormTextField
        control={control}
        name="handle"
        label={t('profileEditor.handle')}
        placeholder={t('profileEditor.handlePlaceholder')}
        hint={t('profileEditor.handleHint', PROFILE_CONSTRAINTS.handle)}
        icon="at"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('bio')}
      />
      <FormTextField
        control={control}
        name="bio"
        label={t('profileEditor.bio')}
        placeholder={t('profileEditor.bioPlaceholder')}
        hint={t('profileEditor.bioHint')}
        characterLimit={PROFILE_CONSTRAINTS.bio.maxLength}
        multiline
      />
    </ScreenScrollView>
  );
}
