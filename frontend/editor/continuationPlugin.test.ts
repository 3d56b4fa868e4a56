/** @jest-environment jsdom */
import type { EditorState, Transaction } from '@10play/tentap-editor/web';

import { mountEditorPage } from '@test/editorPage';
import {
  buildDocument,
  buildHeading,
  buildList,
  buildParagraph,
  buildQuote,
  buildText,
} from '@test/factories/storyDocuments';

import { undoContinuation } from './continuationCommands';
import { getContinuation } from './continuationPlugin';

const SEEDS = Array.from({ length: 200 }, (_, index) => index + 1);
const EDIT_COUNT = 12;

const STORY = buildDocument(
  buildHeading('Encore'),
  buildParagraph('She ', buildText('left the', 'bold'), ' stage.'),
  buildList('Lights', 'Sound'),
  buildParagraph(),
  buildQuote('彼女は笑った'),
  'He stayed.',
);
const CONTINUATIONS = ['It rained.', 'One.\n\nTwo.', 'One.\nTwo.\nThree.', '雨が降った。'];

const EDITS: ((state: EditorState, from: number, to: number) => Transaction)[] = [
  ({ tr, schema }, from) => tr.insert(from, schema.text('Oh. ')),
  ({ tr, schema }, _, to) => tr.insert(to, schema.text('!', [schema.mark('underline')])),
  ({ tr, schema }, from) => tr.insert(from, schema.node('hardBreak')),
  ({ tr, schema }, from, to) => tr.addMark(from, to, schema.mark('italic')),
  ({ tr }, from, to) => tr.removeMark(from, to),
  ({ tr, schema }, from) => tr.split(from, 1, [{ type: schema.node('paragraph').type }]),
  ({ tr }, from, to) => tr.delete(from, to),
];

/** Returns a function that picks array elements with a Lehmer generator. */
function createPicker(seed: number) {
  let randomState = seed;
  return <T>(items: T[]) => {
    randomState = (randomState * 48_271) % 2_147_483_647;
    return items[randomState % items.length]!;
  };
}

function listTextPositions({ doc }: EditorState, from = 0, to = doc.content.size) {
  const positions = Array.from({ length: to - from + 1 }, (_, index) => from + index);
  return positions.filter((position) => doc.resolve(position).parent.isTextblock);
}

test.each(SEEDS)('edits outside the range followed by Undo equal those edits alone (seed %i)', (seed) => {
  const pickItem = createPicker(seed);
  const { view, moveCursor, continueStory } = mountEditorPage(STORY);
  let expectedState = view.state;
  moveCursor(pickItem(listTextPositions(view.state)));
  continueStory(pickItem(CONTINUATIONS));

  for (let editIndex = 0; editIndex < EDIT_COUNT; editIndex++) {
    const range = getContinuation(view.state)!;
    const { positions, offset } = pickItem([
      { positions: listTextPositions(view.state, 0, range.from), offset: 0 },
      {
        positions: listTextPositions(view.state, range.to),
        offset: view.state.doc.content.size - expectedState.doc.content.size,
      },
    ]);
    const from = pickItem(positions);
    const to = pickItem(positions.filter((position) => position >= from && position <= from + 10));
    const createEdit = pickItem(EDITS);
    view.dispatch(createEdit(view.state, from, to));
    expectedState = expectedState.apply(createEdit(expectedState, from - offset, to - offset));
  }
  undoContinuation(view);

  expect(view.state.doc.toJSON()).toEqual(expectedState.doc.toJSON());
});
