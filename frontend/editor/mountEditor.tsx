import {
  BlockquoteBridge,
  BoldBridge,
  BulletListBridge,
  CoreBridge,
  HardBreakBridge,
  HeadingBridge,
  HistoryBridge,
  ItalicBridge,
  PlaceholderBridge,
  Selection,
  UnderlineBridge,
  useTenTap,
} from '@10play/tentap-editor/web';
import { useEffect } from 'react';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';

import { createChangeReportPlugin, reportStory } from './changeReportPlugin';
import { createContinuationPlugin, getContinuation } from './continuationPlugin';
import { createLimitsPlugin } from './limitsPlugin';
import type { PageConfig } from './protocol';
import { createScrollPlugin } from './scrollPlugin';
import { sendPageEvent } from './sendPageEvent';
import { applyTheme, StoryBridge } from './storyBridge';

// These define the document schema, which must match backend/app/schemas/story_documents.py.
const SCHEMA_BRIDGES = [
  CoreBridge,
  HardBreakBridge,
  BoldBridge,
  ItalicBridge,
  UnderlineBridge,
  HeadingBridge,
  BlockquoteBridge,
  BulletListBridge,
];
const BRIDGES = [...SCHEMA_BRIDGES, HistoryBridge, PlaceholderBridge, StoryBridge];

type Props = { container: HTMLElement; config: PageConfig };

function StoryEditor({ container, config }: Props) {
  const editor = useTenTap({
    bridges: BRIDGES,
    tiptapOptions: {
      element: container,
      content: config.bodyJson,
      editable: true,
      shouldRerenderOnTransaction: false,
      onFocus: () => sendPageEvent({ type: 'page-focused' }),
      editorProps: {
        attributes: { role: 'textbox', 'aria-multiline': 'true', 'aria-label': config.accessibilityLabel },
      },
    },
  });

  useEffect(() => {
    if (!editor) return;
    editor.registerPlugin(createContinuationPlugin(config.pendingContinuation));
    editor.registerPlugin(createLimitsPlugin());
    editor.registerPlugin(createScrollPlugin(container));
    editor.registerPlugin(createChangeReportPlugin());
    // The transaction also makes tentap send its first state update.
    editor.view.dispatch(editor.state.tr.setSelection(Selection.atEnd(editor.state.doc)));
    // Otherwise the app would offer Accept and Undo for a saved range that the page has discarded as invalid.
    if (config.pendingContinuation && !getContinuation(editor.state)) reportStory(editor.view);
    sendPageEvent({ type: 'page-ready' });
  }, [editor, container, config]);

  return null;
}

export function mountEditor(container: HTMLElement, config: PageConfig): void {
  applyTheme(config.theme);
  document.documentElement.lang = config.language;

  // useTenTap omits any bridge that is absent from this map, and RichText's own injection of it is unreliable.
  window.bridgeExtensionConfigMap = JSON.stringify({
    ...Object.fromEntries(BRIDGES.map(({ name }) => [name, {}])),
    [PlaceholderBridge.name]: { optionsConfig: { placeholder: config.placeholder } },
  });
  window.disableColorHighlight = true;

  // A synchronous render reads the map before a late injection can overwrite it.
  const root = createRoot(document.createElement('div'));
  flushSync(() => root.render(<StoryEditor container={container} config={config} />));
}
