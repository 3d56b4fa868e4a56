/** Tracks the pending continuation through every edit, and highlights it. */
import {
  Decoration,
  DecorationSet,
  Plugin,
  PluginKey,
  type EditorState,
  type Transaction,
} from '@10play/tentap-editor/web';

import type { PendingContinuation } from '@/services/generated/schema';

import { getRangeText, type DocumentNode, type TextRange } from './storyText';

export type Continuation = TextRange & {
  /** Set while a request runs. A cancelled request restores this state. */
  stateBeforeRequest?: EditorState;
};

const continuationKey = new PluginKey<Continuation | null>('continuation');

export function getContinuation(state: EditorState): Continuation | null {
  return continuationKey.getState(state) ?? null;
}

/** A pending continuation has its own Undo, so its transactions stay out of the edit history. */
export function setContinuation(transaction: Transaction, continuation: Continuation | null): Transaction {
  return transaction.setMeta(continuationKey, continuation).setMeta('addToHistory', false);
}

export function createContinuationPlugin(saved: PendingContinuation | null): Plugin {
  return new Plugin<Continuation | null>({
    key: continuationKey,
    state: {
      init: (_, { doc }) => (saved && isSavedRangeValid(doc, saved) ? { from: saved.from, to: saved.to } : null),
      apply(transaction, continuation) {
        const assigned: Continuation | null | undefined = transaction.getMeta(continuationKey);
        if (assigned !== undefined) return assigned;
        return continuation && transaction.docChanged ? mapContinuation(continuation, transaction) : continuation;
      },
    },
    props: {
      // Text that is inserted beside an active IME composition duplicates the composed text.
      editable: (state) => !getContinuation(state)?.stateBeforeRequest,
      decorations: createDecorations,
    },
  });
}

function isSavedRangeValid(doc: DocumentNode, saved: PendingContinuation): boolean {
  return saved.to < doc.content.size && getRangeText(doc, saved) === saved.text;
}

/** Returns null, which makes the continuation ordinary text, if transaction edits inside it. */
function mapContinuation(continuation: Continuation, { before, doc, mapping }: Transaction): Continuation | null {
  // The opposite biases keep text that is typed at either edge outside the range.
  const to = mapping.map(continuation.to, -1);
  const from = mapping.map(continuation.from, 1);
  if (from >= to) return null;

  const size = continuation.to - continuation.from;
  // ProseMirror derives an edit from a DOM diff, which can position it on the wrong side of an identical edge character.
  const candidates = [
    { from, to },
    { from: Math.max(to - size, 0), to },
    { from, to: Math.min(from + size, doc.content.size) },
  ];
  const expectedContent = serializeInlineContent(before, continuation);
  const range = candidates.find((candidate) => serializeInlineContent(doc, candidate) === expectedContent);
  return range ? { ...continuation, ...range } : null;
}

/** Omits block types, because an edit outside range can change the type of a block that range is part of. */
function serializeInlineContent(doc: DocumentNode, range: TextRange): string {
  const inlineNodes: DocumentNode[] = [];
  doc.slice(range.from, range.to).content.descendants((node) => {
    if (node.isInline) inlineNodes.push(node);
  });
  return JSON.stringify([getRangeText(doc, range), inlineNodes]);
}

function createDecorations(state: EditorState): DecorationSet | null {
  const continuation = getContinuation(state);
  if (!continuation) return null;
  const decorations = [Decoration.inline(continuation.from, continuation.to, { class: 'continuation' })];
  if (continuation.stateBeforeRequest) {
    decorations.push(Decoration.widget(continuation.to, createStreamCursor, { key: 'stream-cursor' }));
  }
  return DecorationSet.create(state.doc, decorations);
}

function createStreamCursor(): HTMLElement {
  const element = document.createElement('span');
  element.className = 'stream-cursor';
  return element;
}
