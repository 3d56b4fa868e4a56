import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/forms/FormTextField';
import { useDiscardConfirmation } from '@/components/forms/useDiscardConfirmation';
import { AvatarField } from '@/components/media/AvatarField';
import { UploadIncompleteNotice } from '@/components/media/UploadIncompleteNotice';
import { useMediaUploads } from '@/components/media/useMediaUploads';
import { Notice } from '@/components/Notice';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { hasErrorCode } from '@/integrations/apiResult';
import { getErrorMessage } from '@/services/errorMessages';
import { useUpdateMeMutation } from '@/services/me';

import { PROFILE_CONSTRAINTS, profileSchema, type ProfileValues } from '../profileSchema';

type Props = {
  defaultValues: ProfileValues;
  submitLabel: string;
  onSaved?: () => void;
  header?: ReactNode;
  secondaryAction?: ReactNode;
};

export function ProfileForm({ defaultValues, submitLabel, onSaved, header, secondaryAction }: Props) {
  const { t } = useTranslation();
  const [updateMe] = useUpdateMeMutation();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues,
  });
  const displayName = useWatch({ control, name: 'displayName' });
  const { avatar } = useCurrentUser();
  const avatarUploads = useMediaUploads({ maxCount: 1, initialMedia: avatar ? [avatar] : [] });
  const { allowNavigation } = useDiscardConfirmation(formState.isDirty || avatarUploads.isDirty);
  const submitErrorMessage = formState.errors.root?.message;

  const saveProfile = handleSubmit(async (values) => {
    const { error } = await updateMe({ ...values, avatarMediaId: avatarUploads.mediaIds[0] ?? null });
    if (error)
      return setError(hasErrorCode(error, 'handle_taken') ? 'handle' : 'root', { message: getErrorMessage(error) });
    allowNavigation();
    onSaved?.();
  });

  return (
    <ScreenScrollView
      footer={
        <>
          {submitErrorMessage ? <Notice message={submitErrorMessage} /> : null}
          {!avatarUploads.isComplete && <UploadIncompleteNotice />}
          <Button
            label={submitLabel}
            isBusy={formState.isSubmitting}
            isDisabled={!avatarUploads.isComplete}
            onPress={saveProfile}
          />
        </>
      }
    >
      {header}
      <AvatarField name={displayName} uploads={avatarUploads} />
      <FormTextField
        control={control}
        name="displayName"
        label={t('profileEditor.displayName')}
        placeholder={t('profileEditor.displayNamePlaceholder')}
        characterLimit={PROFILE_CONSTRAINTS.displayName.maxLength}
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
      />
      <FormTextField
        control={control}
        name="bio"
        label={t('profileEditor.bio')}
        placeholder={t('profileEditor.bioPlaceholder')}
        hint={t('profileEditor.bioHint')}
        characterLimit={PROFILE_CONSTRAINTS.bio.maxLength}
        multiline
        minLineCount={3}
      />
      {secondaryAction}
    </ScreenScrollView>
  );
}
