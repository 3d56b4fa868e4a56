/** Reports the story to the app, at most once in each interval of typing. */
import { Plugin, type EditorState, type EditorView } from '@10play/tentap-editor/web';

import { getContinuation } from './continuationPlugin';
import type { StoryChange } from './protocol';
import { sendPageEvent } from './sendPageEvent';
import { getRangeText, measureNode } from './storyText';

const REPORT_INTERVAL_MS = 300;
const EXCERPT_END_POSITION = 240;

/** Excludes the partial text of a running request, so that an interrupted request leaves the draft unchanged. */
function getCommittedState(state: EditorState): EditorState {
  return getContinuation(state)?.stateBeforeRequest ?? state;
}

function serializeStory(state: EditorState): StoryChange {
  const { doc } = state;
  const range = getContinuation(state);
  const excerpt = getRangeText(doc, { from: 0, to: Math.min(doc.content.size, EXCERPT_END_POSITION) });
  const { wordCount, characterCount } = measureNode(doc);
  return {
    bodyJson: doc.toJSON(),
    pendingContinuation: range && { from: range.from, to: range.to, text: getRangeText(doc, range) },
    wordCount,
    characterCount,
    excerpt: excerpt.replace(/\s+/g, ' ').trim(),
  };
}

export function reportStory({ state }: EditorView): void {
  sendPageEvent({ type: 'story-changed', payload: serializeStory(getCommittedState(state)) });
}

export function createChangeReportPlugin(): Plugin {
  let reportTimer: number | undefined;

  function sendReport(view: EditorView): void {
    window.clearTimeout(reportTimer);
    reportTimer = undefined;
    reportStory(view);
  }

  function scheduleReport(view: EditorView, delayMs: number): void {
    window.clearTimeout(reportTimer);
    reportTimer = window.setTimeout(() => sendReport(view), delayMs);
    sendPageEvent({ type: 'story-change-scheduled' });
  }

  function handleUpdate(view: EditorView, previousViewState: EditorState): void {
    const state = getCommittedState(view.state);
    const previousState = getCommittedState(previousViewState);
    if (state.doc.eq(previousState.doc) && getContinuation(state) === getContinuation(previousState)) return;

    const hasPendingStatusChanged = Boolean(getContinuation(state)) !== Boolean(getContinuation(previousState));
    const isTyping = view.hasFocus() && !hasPendingStatusChanged;
    if (!isTyping) scheduleReport(view, 0);
    else if (reportTimer === undefined) scheduleReport(view, REPORT_INTERVAL_MS);
  }

  return new Plugin({
    view: () => ({ update: handleUpdate }),
    props: {
      handleDOMEvents: {
        blur(view) {
          if (reportTimer !== undefined) sendReport(view);
        },
      },
    },
  });
}
