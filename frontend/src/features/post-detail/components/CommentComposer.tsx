import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { ComposerInput } from '@/components/forms/ComposerInput';
import { useDiscardConfirmation } from '@/components/forms/useDiscardConfirmation';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { ScreenFooter } from '@/components/screen/ScreenFooter';
import { ErrorNotice } from '@/components/states/ErrorNotice';
import { OfflineNotice } from '@/components/states/OfflineNotice';
import { SupportSheet } from '@/components/SupportCard';
import { useIsOnline } from '@/hooks/useIsOnline';
import { hasErrorCode } from '@/integrations/apiResult';
import { useCreateCommentMutation } from '@/services/comments';
import { API_CONSTRAINTS } from '@/services/generated/constraints';
import { playLightHaptic } from '@/utils/haptics';
import { countCharacters } from '@/utils/textValidation';

const { maxLength } = API_CONSTRAINTS.CommentRequest.body;

/** Each text has its own request id, so that a retry cannot post it twice. */
function createDraft(body = '') {
  return { body, clientRequestId: randomUUID() };
}

type Props = { postId: string; onSent: () => void };

export function CommentComposer({ postId, onSent }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [draft, setDraft] = useState(createDraft);
  const [createComment, { error, isLoading, reset: clearError }] = useCreateCommentMutation();
  const characterCount = countCharacters(draft.body);
  const isTooLong = characterCount > maxLength;
  const canSend = isOnline && characterCount > 0 && !isTooLong;
  const showsSupportCard = hasErrorCode(error, 'self_harm_support');
  useDiscardConfirmation(characterCount > 0);

  async function sendComment(): Promise<void> {
    playLightHaptic();
    const { data: comment } = await createComment({ postId, ...draft });
    if (!comment) return;
    // Text typed during the request is kept.
    setDraft((currentDraft) => (currentDraft === draft ? createDraft() : currentDraft));
    Keyboard.dismiss();
    onSent();
  }

  return (
    <ScreenFooter>
      <OfflineNotice message={t('posts.comments.offline')} />
      {isOnline && error && !showsSupportCard && <ErrorNotice error={error} />}
      {isTooLong && <Notice message={t('common.tooLong', { maxLength })} />}
      <View className="flex-row items-end gap-2">
        <ComposerInput
          placeholder={t('posts.comments.placeholder')}
          value={draft.body}
          onChangeText={(body) => setDraft(createDraft(body))}
          isInvalid={isTooLong}
        />
        <IconButton
          icon="arrow-up"
          variant={canSend ? 'primary' : 'filled'}
          accessibilityLabel={t('posts.comments.send')}
          isBusy={isLoading}
          isDisabled={!canSend}
          onPress={sendComment}
        />
      </View>
      <SupportSheet isOpen={showsSupportCard} onClose={clearError} />
    </ScreenFooter>
  );
}
