import { Selection, type EditorState, type EditorView, type Transaction } from '@10play/tentap-editor/web';

import { API_CONSTRAINTS } from '@/services/generated/constraints';

import { getContinuation, setContinuation } from './continuationPlugin';
import { addJoiningSpaces } from './joiningSpaces';
import { getRangeText, type TextRange } from './storyText';

const MAX_CONTEXT_LENGTH = API_CONSTRAINTS.ContinuationRequest.precedingText.maxLength;

/** Returns the model's context: the text before the pending range, or before the cursor if there is none. */
export function getPrecedingText(state: EditorState): string {
  const text = getRangeText(state.doc, { from: 0, to: getTargetRange(state).from });
  // Slicing by code points cannot split a surrogate pair.
  return Array.from(text).slice(-MAX_CONTEXT_LENGTH).join('');
}

export function startContinuation(view: EditorView): void {
  // Closes the keyboard, which would cover the streamed text.
  blurEditor(view);
  const { state } = view;
  view.dispatch(setContinuation(state.tr, { stateBeforeRequest: state, ...getTargetRange(state) }));
}

export function streamContinuation(view: EditorView, text: string): void {
  const continuation = getContinuation(view.state);
  if (!continuation?.stateBeforeRequest) return;
  const transaction = view.state.tr;
  const range = replaceRange(transaction, continuation, text);
  view.dispatch(setContinuation(transaction, { ...continuation, ...range }));
}

export function finishContinuation(view: EditorView, text: string): void {
  commitComposition(view);
  const continuation = getContinuation(view.state);
  if (!continuation) return;
  const transaction = view.state.tr;
  const range = replaceRange(transaction, continuation, text);
  view.dispatch(setContinuation(transaction, range));
  // The request is still open only if the limits plugin rejected the transaction.
  cancelContinuation(view);
}

export function cancelContinuation(view: EditorView): void {
  const stateBeforeRequest = getContinuation(view.state)?.stateBeforeRequest;
  if (!stateBeforeRequest) return;
  view.dispatch(setContinuation(restoreState(view.state.tr, stateBeforeRequest), getContinuation(stateBeforeRequest)));
}

export function undoContinuation(view: EditorView): void {
  commitComposition(view);
  const continuation = getContinuation(view.state);
  if (!continuation) return;
  view.dispatch(setContinuation(view.state.tr.delete(continuation.from, continuation.to), null));
  moveHiddenCursor(view, continuation.from);
}

/** Removes the pending text and inserts it again as an ordinary edit, which the toolbar's undo can revert. */
export function acceptContinuation(view: EditorView): void {
  commitComposition(view);
  const acceptedState = view.state;
  const continuation = getContinuation(acceptedState);
  if (!continuation) return;
  undoContinuation(view);
  view.dispatch(restoreState(view.state.tr, acceptedState));
  moveHiddenCursor(view, continuation.to);
}

/** Without the focus the cursor is invisible, and the next continuation would start wherever the last edit was. */
function moveHiddenCursor(view: EditorView, position: number): void {
  if (view.hasFocus()) return;
  view.dispatch(view.state.tr.setSelection(Selection.near(view.state.doc.resolve(position))));
}

/** A document change beside an active IME composition duplicates the composed text. Losing the focus commits it. */
function commitComposition(view: EditorView): void {
  if (view.composing) blurEditor(view);
}

function blurEditor(view: EditorView): void {
  view.dom.blur();
  // blur() keeps the DOM selection, where a late commit from the IME would insert the composed text a second time.
  window.getSelection()?.removeAllRanges();
}

function getTargetRange(state: EditorState): TextRange {
  // After Select All, selection.to is outside any text block.
  const cursor = Selection.findFrom(state.selection.$to, -1, true) ?? Selection.atEnd(state.doc);
  return getContinuation(state) ?? { from: cursor.to, to: cursor.to };
}

/** Replaces range with text, one paragraph for each line, and returns the range of the result. */
function replaceRange(transaction: Transaction, range: TextRange, text: string): TextRange {
  transaction.delete(range.from, range.to);
  const { schema } = transaction.doc.type;
  const { parent, parentOffset, nodeBefore, nodeAfter } = transaction.doc.resolve(range.from);
  const textBefore = getRangeText(parent, { from: 0, to: parentOffset });
  const textAfter = getRangeText(parent, { from: parentOffset, to: parent.content.size });
  const surroundingMarks = nodeBefore?.marks.filter((mark) => mark.isInSet(nodeAfter?.marks ?? []));
  // Prose that follows a heading starts its own paragraph.
  const prefix = parent.type.name === 'heading' && !textAfter ? '\n' : '';
  const lines = addJoiningSpaces(textBefore, prefix + text, textAfter).split('\n');

  let to = range.from;
  lines.forEach((line, index) => {
    if (index > 0) {
      transaction.split(to, 1, [{ type: schema.node('paragraph').type }]);
      // A split adds a closing and an opening token.
      to += 2;
    }
    if (line) transaction.insert(to, schema.text(line, surroundingMarks));
    to += line.length;
  });
  return { from: range.from, to };
}

/** Restores the document and selection of target. Replaces only the difference, which keeps the edit history valid. */
function restoreState(transaction: Transaction, target: EditorState): Transaction {
  const start = transaction.doc.content.findDiffStart(target.doc.content);
  const end = transaction.doc.content.findDiffEnd(target.doc.content);
  if (start !== null && end !== null) {
    // Repeated characters can make the common prefix and the common suffix overlap.
    const overlap = Math.max(0, start - Math.min(end.a, end.b));
    transaction.replace(start, end.a + overlap, target.doc.slice(start, end.b + overlap));
  }
  return transaction.setSelection(Selection.fromJSON(transaction.doc, target.selection.toJSON()));
}
