import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { TextField } from '@/components/forms/TextField';
import { Notice } from '@/components/Notice';
import { OfflineNotice } from '@/components/states/OfflineNotice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/services/errorMessages';
import { API_CONSTRAINTS } from '@/services/generated/constraints';
import { buildTextSchema } from '@/utils/textValidation';

const TEXT_CONSTRAINTS = API_CONSTRAINTS.OcMemoryRequest.text;
const textSchema = buildTextSchema(TEXT_CONSTRAINTS);

type Props = {
  text: string;
  /** Whether the list has no room for a new memory. */
  isFull?: boolean;
  onChangeText: (text: string) => void;
  /** Rejects with the error to display. */
  onSubmit: () => Promise<void>;
  /** Present when the form edits an existing memory. */
  onCancel?: () => void;
};

export function MemoryForm({ text, isFull = false, onChangeText, onSubmit, onCancel }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [submitErrorMessage, setSubmitErrorMessage] = useState<string>();
  const validationMessage = textSchema.safeParse(text).error?.issues[0]?.message;

  function changeText(nextText: string): void {
    setSubmitErrorMessage(undefined);
    onChangeText(nextText);
  }

  async function submitText(): Promise<void> {
    setSubmitErrorMessage(undefined);
    setIsSubmitting(true);
    await onSubmit().catch((error) => setSubmitErrorMessage(getErrorMessage(error)));
    setIsSubmitting(false);
  }

  return (
    <View className="gap-2.5">
      <TextField
        multiline
        autoFocus={onCancel !== undefined}
        label={onCancel ? t('chat.memories.editLabel') : t('chat.memories.addLabel')}
        placeholder={t('chat.memories.placeholder')}
        characterLimit={TEXT_CONSTRAINTS.maxLength}
        value={text}
        onChangeText={changeText}
        errorMessage={text.trim() ? (validationMessage ?? submitErrorMessage) : undefined}
      />
      {isFull && <Notice tone="warning" message={t('errors.memory_limit')} />}
      <OfflineNotice message={t('chat.memories.offline')} />
      <View className="flex-row gap-2">
        {onCancel && (
          <Button label={t('common.cancel')} variant="secondary" size="small" className="flex-1" onPress={onCancel} />
        )}
        <Button
          label={onCancel ? t('common.save') : t('chat.memories.add')}
          size="small"
          className="flex-1"
          isBusy={isSubmitting}
          isDisabled={validationMessage !== undefined || isFull || !isOnline}
          onPress={submitText}
        />
      </View>
    </View>
  );
}
