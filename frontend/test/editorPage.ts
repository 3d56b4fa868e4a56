/** Mounts the real editor page. Requires the jsdom environment. */
import { TextSelection, type EditorView } from '@10play/tentap-editor/web';
import { act } from 'react';

import type { PendingContinuation } from '@/services/generated/schema';
import type { StoryDocument } from '@/utils/storyDocuments';
import { finishContinuation, startContinuation } from '@editor/continuationCommands';
import { mountEditor } from '@editor/mountEditor';
import type { PageEvent } from '@editor/protocol';

import { buildPageConfig } from './factories/storyDocuments';

export function mountEditorPage(bodyJson: StoryDocument, pendingContinuation: PendingContinuation | null = null) {
  const events: PageEvent[] = [];
  window.ReactNativeWebView = { postMessage: (data) => events.push(JSON.parse(data)) };
  const container = document.createElement('main');
  act(() => mountEditor(container, buildPageConfig(bodyJson, pendingContinuation)));
  const view = container.querySelector<HTMLElement & { editor: { view: EditorView } }>('.ProseMirror')!.editor.view;

  return {
    view,
    events,
    getText: () => view.state.doc.textBetween(0, view.state.doc.content.size, '\n'),
    getHighlightedTexts: () => Array.from(container.querySelectorAll('.continuation'), (span) => span.textContent),
    insertText: (position: number, text: string) => view.dispatch(view.state.tr.insertText(text, position)),
    moveCursor: (position: number) =>
      view.dispatch(view.state.tr.setSelection(TextSelection.create(view.state.doc, position))),
    continueStory(text: string) {
      startContinuation(view);
      finishContinuation(view, text);
    },
  };
}
