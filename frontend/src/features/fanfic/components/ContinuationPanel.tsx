import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Spinner } from '@/components/Spinner';
import { useIsOnline } from '@/hooks/useIsOnline';

import type { Continuation } from '../useContinuation';
import type { EditorInput } from '../useKeyboardTarget';
import { AttemptPager } from './AttemptPager';
import { ContinuationActions } from './ContinuationActions';
import { ContinuationNotice } from './ContinuationNotice';
import { InstructionField } from './InstructionField';

const CARD_CLASS_NAME = 'mx-3 my-2 gap-2.5 rounded-card border border-ai-accent/40 bg-card-background p-3';

type Props = {
  continuation: Continuation;
  isDisabled: boolean;
  /** While the keyboard is open, the panel shrinks to leave space for the story. */
  keyboardTarget: EditorInput | null;
  onInstructionFocus: () => void;
};

export function ContinuationPanel(props: Props) {
  const { isRequestActive, isPending } = props.continuation;
  if (isRequestActive) return <WritingPanel {...props} />;
  return isPending ? <PendingPanel {...props} /> : <IdlePanel {...props} />;
}

function IdlePanel({ continuation, isDisabled, keyboardTarget, onInstructionFocus }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isCompact = keyboardTarget !== null;
  const needsContext = continuation.error?.code === 'missing_context';
  const [isInstructionOpen, setIsInstructionOpen] = useState(false);
  const isInstructionVisible = isInstructionOpen || needsContext || continuation.instruction !== '';

  function handleInstructionFocus(): void {
    setIsInstructionOpen(true);
    onInstructionFocus();
  }

  function closeInstruction(): void {
    setIsInstructionOpen(false);
    continuation.setInstruction('');
    continuation.dismissError();
  }

  return (
    <View className="gap-2 px-4 py-2.5">
      {!isCompact && <ContinuationNotice error={continuation.error} />}
      {isInstructionVisible && (
        <InstructionField
          label={t(needsContext ? 'fanfic.continuation.openingInstruction' : 'fanfic.continuation.instruction')}
          autoFocus={isInstructionOpen}
          value={continuation.instruction}
          onChangeText={continuation.setInstruction}
          onFocus={handleInstructionFocus}
          onSubmitEditing={isOnline ? continuation.requestAttempt : undefined}
        />
      )}
      <View className="flex-row items-center gap-2">
        <Button
          label={t(isCompact && !isOnline ? 'fanfic.continuation.offlineShort' : 'fanfic.continuation.continue')}
          icon="sparkles"
          size={isCompact ? 'small' : 'large'}
          isDisabled={isDisabled || !isOnline}
          onPress={continuation.requestAttempt}
          className="flex-1"
        />
        <IconButton
          icon={isInstructionVisible ? 'close' : 'compass-outline'}
          accessibilityLabel={t(`fanfic.continuation.${isInstructionVisible ? 'removeInstruction' : 'addInstruction'}`)}
          variant="filled"
          color="ai-accent"
          isDisabled={isDisabled}
          onPress={isInstructionVisible ? closeInstruction : () => setIsInstructionOpen(true)}
        />
      </View>
    </View>
  );
}

function WritingPanel({ continuation }: Props) {
  const { t } = useTranslation();

  return (
    <View className={CARD_CLASS_NAME}>
      <View className="flex-row items-center gap-2.5 pl-1.5">
        <Spinner color="ai-accent" />
        <AppText aria-live="polite" variant="label" color="ai-accent" className="flex-1">
          {t('fanfic.continuation.writing')}
        </AppText>
        <Button
          label={t('fanfic.continuation.stop')}
          icon="stop"
          variant="secondary"
          size="small"
          isBusy={continuation.isStopping}
          onPress={continuation.stopRequest}
        />
      </View>
    </View>
  );
}

function PendingPanel({ continuation, isDisabled, keyboardTarget, onInstructionFocus }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <View className={CARD_CLASS_NAME}>
      {(!keyboardTarget || keyboardTarget === 'instruction') && (
        <>
          <View className="min-h-6 flex-row items-center gap-1.5 pl-1">
            <Icon name="sparkles" size={14} color="ai-accent" />
            <AppText variant="caption" font="semibold" color="ai-accent" className="flex-1">
              {t('fanfic.continuation.title')}
            </AppText>
            <AttemptPager
              index={continuation.attemptIndex}
              count={continuation.attemptCount}
              onSelect={continuation.selectAttempt}
            />
          </View>
          <ContinuationNotice error={continuation.error} />
          {isOnline && (
            <InstructionField
              label={t('fanfic.continuation.anotherInstruction')}
              editable={!isDisabled}
              value={continuation.instruction}
              onChangeText={continuation.setInstruction}
              onFocus={onInstructionFocus}
              onSubmitEditing={continuation.requestAttempt}
            />
          )}
        </>
      )}
      <ContinuationActions continuation={continuation} isDisabled={isDisabled} />
    </View>
  );
}
