import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/forms/FormTextField';
import { Sheet } from '@/components/overlays/Sheet';
import { getErrorMessage } from '@/services/errorMessages';
import { useLazyPreviewInviteQuery } from '@/services/partyRooms';

import { getInviteRefusalMessage, parseInviteCode } from '../inviteCodes';

type Props = { isOpen: boolean; onClose: () => void };

/** Checks the code before it opens the invite, so that a typo can be corrected in the field. */
export function InviteCodeSheet({ isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const [previewInvite] = useLazyPreviewInviteQuery();
  const [validCode, setValidCode] = useState<string | null>(null);
  const { control, handleSubmit, setError, reset, formState } = useForm({ defaultValues: { text: '' } });

  const checkCode = handleSubmit(async ({ text }) => {
    const code = parseInviteCode(text);
    if (!code) return setError('text', { message: t(text.trim() ? 'errors.invalid_invite_code' : 'common.required') });
    const { error } = await previewInvite(code);
    if (error) return setError('text', { message: getInviteRefusalMessage(error) ?? getErrorMessage(error) });
    setValidCode(code);
    onClose();
  });

  function openValidInvite(): void {
    if (!validCode) return;
    setValidCode(null);
    reset();
    router.navigate(`/invite/${validCode}`);
  }

  return (
    <Sheet isOpen={isOpen} title={t('party.invite.enterCode')} onClose={onClose} onDismissed={openValidInvite}>
      <FormTextField
        control={control}
        name="text"
        label={t('party.invite.code')}
        placeholder="ABCD 2345"
        hint={t('party.invite.codeHint')}
        icon="key-outline"
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => checkCode()}
      />
      <Button label={t('party.invite.findRoom')} isBusy={formState.isSubmitting} onPress={checkCode} />
    </Sheet>
  );
}
