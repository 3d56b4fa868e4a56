import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getErrorMessage } from '@/services/errorMessages';
import { API_CONSTRAINTS } from '@/services/generated/constraints';
import { submitDraft } from '@/store/outbox/composerCommands';
import { draftChanged, editCancelled, selectComposerDraft } from '@/store/outbox/composerDrafts';
import type { MessageDestination } from '@/store/outbox/outbox';
import { playLightHaptic } from '@/utils/haptics';
import { countCharacters } from '@/utils/textValidation';

import { ComposerInput } from '../forms/ComposerInput';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { ComposerNotice } from './ComposerNotice';

const BODY_CONSTRAINTS = { oc: API_CONSTRAINTS.OcMessageRequest.body, room: API_CONSTRAINTS.PartyMessageRequest.body };

type Props = {
  destination: MessageDestination;
  placeholder: string;
  leading?: ReactNode;
  onChangeText?: (text: string) => void;
  /** Called after the draft has moved to the outbox. */
  onSubmit: () => void;
  /** Shows the Stop button. */
  onStop?: () => void;
};

/** Edits the persisted draft of a conversation. Only this component subscribes to the text. */
export function MessageComposer({ destination, placeholder, leading, onChangeText, onSubmit, onStop }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const inputRef = useRef<TextInput>(null);
  const { conversationId, kind } = destination;
  const { text, edit, refusal } = useAppSelector((state) => selectComposerDraft(state, conversationId));
  const { maxLength } = BODY_CONSTRAINTS[kind];
  const characterCount = countCharacters(text);
  const isTooLong = characterCount > maxLength;
  const canSend = characterCount > 0 && !isTooLong;

  useEffect(() => {
    if (edit) inputRef.current?.focus();
  }, [edit]);

  function changeText(nextText: string): void {
    dispatch(draftChanged({ conversationId, text: nextText }));
    onChangeText?.(nextText);
  }

  function sendMessage(): void {
    playLightHaptic();
    dispatch(submitDraft(destination));
    onSubmit();
  }

  return (
    <View className="gap-2 px-4 pt-2">
      {/* The conversation shows a support card for self_harm_support. */}
      {refusal && refusal.code !== 'self_harm_support' && (
        <ComposerNotice
          icon="alert-circle-outline"
          color="danger"
          message={getErrorMessage(refusal)}
          closeLabel={t('common.dismiss')}
          onClose={() => dispatch(draftChanged({ conversationId, refusal: undefined }))}
        />
      )}
      {edit && (
        <ComposerNotice
          icon="create-outline"
          color="ai-accent"
          message={t('chat.composer.editing')}
          closeLabel={t('chat.composer.cancelEdit')}
          onClose={() => dispatch(editCancelled(conversationId))}
        />
      )}
      {isTooLong && <Notice message={t('chat.composer.tooLong', { characterCount, maxLength })} />}
      <View className="flex-row items-end gap-2">
        {leading}
        <ComposerInput
          ref={inputRef}
          placeholder={placeholder}
          value={text}
          onChangeText={changeText}
          isInvalid={isTooLong}
        />
        {onStop && (
          <IconButton
            icon="stop"
            variant={canSend ? 'filled' : 'primary'}
            accessibilityLabel={t('chat.composer.stop')}
            onPress={onStop}
          />
        )}
        {(!onStop || canSend) && (
          <IconButton
            icon="arrow-up"
            variant={canSend ? 'primary' : 'filled'}
            accessibilityLabel={t('chat.composer.send')}
            isDisabled={!canSend}
            onPress={sendMessage}
          />
        )}
      </View>
    </View>
  );
}
