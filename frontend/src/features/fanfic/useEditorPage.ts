import {
  BlockquoteBridge,
  BoldBridge,
  BulletListBridge,
  CoreBridge,
  HeadingBridge,
  HistoryBridge,
  ItalicBridge,
  UnderlineBridge,
  useEditorBridge,
  type EditorBridge,
} from '@10play/tentap-editor';
import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useToast } from '@/components/overlays/useToast';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useTheme } from '@/hooks/useTheme';
import { draftEdited, type FanficDraft } from '@/store/fanfic/fanficDrafts';
import { buildEditorHtml } from '@editor/buildEditorHtml';
import { STORY_LIMITS, type PageTheme } from '@editor/protocol';

import { createPageChannel, type PageChannel } from './pageChannel';

const TOOLBAR_BRIDGES = [
  CoreBridge,
  BoldBridge,
  ItalicBridge,
  UnderlineBridge,
  HeadingBridge,
  BlockquoteBridge,
  BulletListBridge,
  HistoryBridge,
];
const HIGHLIGHT_ALPHA_HEX = '33';

export type EditorPage = {
  editor: EditorBridge;
  channel: PageChannel;
  isReady: boolean;
  /** True while the page has an edit that the draft does not have yet. */
  hasUnreportedChange: boolean;
  handleLoadStart(): void;
};

function usePageTheme(): PageTheme {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();

  return useMemo(() => {
    const { background, foreground, muted, brand, 'ai-accent': aiAccent } = colors;
    return { background, foreground, muted, brand, aiAccent, aiHighlight: aiAccent + HIGHLIGHT_ALPHA_HEX, fontScale };
  }, [colors, fontScale]);
}

/**
 * Loads the content that `draft` has on mount into the editor page, and stores the page's edits in the draft.
 * Calls `onReloadRequired` if another editor on the navigation stack has changed that content.
 */
export function useEditorPage(draft: FanficDraft, onReloadRequired: () => void): EditorPage {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const theme = usePageTheme();
  const isScreenFocused = useIsFocused();
  const pageBodyRef = useRef(draft.bodyJson);
  const [isReady, setIsReady] = useState(false);
  const [hasUnreportedChange, setHasUnreportedChange] = useState(false);
  const [channel] = useState(createPageChannel);
  const [bridgeOptions] = useState(() => ({
    bridgeExtensions: [...TOOLBAR_BRIDGES, channel.bridge],
    customSource: buildEditorHtml({
      bodyJson: draft.bodyJson,
      pendingContinuation: draft.pendingContinuation,
      theme,
      language: i18n.language,
      placeholder: t('fanfic.editor.bodyPlaceholder'),
      accessibilityLabel: t('fanfic.editor.body'),
    }),
  }));
  // useEditorBridge returns a new, equivalent object on each render, and RichText injects a script for each new one.
  const [editor] = useState(useEditorBridge(bridgeOptions));

  useEffect(
    () =>
      channel.onEvent((event) => {
        switch (event.type) {
          case 'page-ready':
            return setIsReady(true);
          case 'story-change-scheduled':
            return setHasUnreportedChange(true);
          case 'story-changed':
            pageBodyRef.current = event.payload.bodyJson;
            dispatch(draftEdited(draft.id, event.payload));
            return setHasUnreportedChange(false);
          case 'story-limit-reached':
            return showToast(t('fanfic.editor.limitReached', { maxLength: STORY_LIMITS.maxLength }), 'danger');
        }
      }),
    [channel, dispatch, draft.id, showToast, t],
  );

  useEffect(() => {
    if (isReady) channel.sendCommand({ type: 'set-theme', payload: theme });
  }, [channel, isReady, theme]);

  const reloadStalePage = useEffectEvent(() => {
    if (draft.bodyJson !== pageBodyRef.current) onReloadRequired();
  });
  useEffect(() => {
    if (isScreenFocused) reloadStalePage();
  }, [isScreenFocused]);

  // Leaving destroys the page, so it waits for the report of the last keystrokes.
  usePreventRemove(hasUnreportedChange, async ({ data }) => {
    await channel.waitForEvent('story-changed');
    navigation.dispatch(data.action);
  });

  return { editor, channel, isReady, hasUnreportedChange, handleLoadStart: () => setIsReady(false) };
}
