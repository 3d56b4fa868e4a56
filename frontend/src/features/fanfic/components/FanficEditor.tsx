import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Button } from '@/components/Button';
import { StoryTextSkeleton } from '@/components/fanfic/StoryTextSkeleton';
import { BackButton } from '@/components/screen/BackButton';
import { OfflineBanner } from '@/components/screen/OfflineBanner';
import { SupportSheet } from '@/components/SupportCard';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useIntegrations } from '@/hooks/useIntegrations';
import { useTheme } from '@/hooks/useTheme';
import { draftEdited, type FanficDraft } from '@/store/fanfic/fanficDrafts';

import { useContinuation } from '../useContinuation';
import { useEditorPage } from '../useEditorPage';
import { useKeyboardTarget } from '../useKeyboardTarget';
import { ConflictNotice } from './ConflictNotice';
import { ContinuationPanel } from './ContinuationPanel';
import { FormatToolbar } from './FormatToolbar';
import { PublishButton } from './PublishButton';
import { SaveStatus } from './SaveStatus';
import { TagField } from './TagField';
import { TitleField } from './TitleField';

// The window height, at a font scale of 1, below which the title and tags leave too few lines to review a continuation.
const MIN_HEIGHT_FOR_TITLE = 700;

type Props = { draft: FanficDraft; onReloadRequired: () => void };

export function FanficEditor({ draft, onReloadRequired }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { EditorView } = useIntegrations();
  const dispatch = useAppDispatch();
  const bottomInset = useBottomInset();
  const { height, fontScale } = useWindowDimensions();
  const page = useEditorPage(draft, onReloadRequired);
  const continuation = useContinuation(draft, page.channel);
  const { keyboardTarget, setFocusedInput } = useKeyboardTarget(page.channel);
  const [isTitleRequired, setIsTitleRequired] = useState(false);
  const hasContinuation = continuation.isPending || continuation.isRequestActive;
  const hasSpaceForTitle = !hasContinuation || height >= MIN_HEIGHT_FOR_TITLE * fontScale;
  const isTitleVisible = keyboardTarget ? keyboardTarget === 'title' : hasSpaceForTitle || isTitleRequired;

  function dismissKeyboard(): void {
    // Keyboard.dismiss reaches only native inputs.
    page.editor.blur();
    Keyboard.dismiss();
  }

  return (
    // The negative offset lets the keyboard cover the bottom inset.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={{ flex: 1 }}>
      <View className="min-h-14 flex-row items-center gap-1 pl-2 pr-4">
        <BackButton />
        <SaveStatus draft={draft} hasUnreportedChange={page.hasUnreportedChange} />
        {keyboardTarget ? (
          <Button label={t('common.done')} variant="secondary" size="small" onPress={dismissKeyboard} />
        ) : (
          <PublishButton
            draft={draft}
            page={page}
            continuation={continuation}
            onTitleMissing={() => setIsTitleRequired(true)}
          />
        )}
      </View>

      {isTitleVisible && (
        <View className="pb-2">
          <OfflineBanner />
          <ConflictNotice draft={draft} />
          <TitleField
            title={draft.title}
            isRequired={isTitleRequired}
            onChange={(title) => dispatch(draftEdited(draft.id, { title }))}
            onFocus={() => setFocusedInput('title')}
          />
          <TagField tags={draft.tags} onChange={(tags) => dispatch(draftEdited(draft.id, { tags }))} />
        </View>
      )}

      <View className="flex-1">
        <EditorView
          editor={page.editor}
          backgroundColor={colors.background}
          onLoadStart={page.handleLoadStart}
          onProcessTerminated={onReloadRequired}
        />
        {!page.isReady && (
          <View className="absolute inset-0 overflow-hidden bg-background px-5 pt-2">
            <StoryTextSkeleton />
          </View>
        )}
      </View>

      <View style={{ paddingBottom: bottomInset }}>
        <ContinuationPanel
          continuation={continuation}
          isDisabled={!page.isReady}
          keyboardTarget={keyboardTarget}
          onInstructionFocus={() => setFocusedInput('instruction')}
        />
        {(!keyboardTarget || keyboardTarget === 'body') && (
          <FormatToolbar editor={page.editor} isDisabled={!page.isReady || continuation.isRequestActive} />
        )}
      </View>

      <SupportSheet isOpen={continuation.error?.code === 'self_harm_support'} onClose={continuation.dismissError} />
    </KeyboardAvoidingView>
  );
}
