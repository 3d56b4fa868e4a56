/** @jest-environment jsdom */
import { AllSelection } from '@10play/tentap-editor/web';

import { mountEditorPage } from '@test/editorPage';
import {
  buildDocument,
  buildHeading,
  buildList,
  buildParagraph,
  buildQuote,
  buildText,
} from '@test/factories/storyDocuments';

import {
  acceptContinuation,
  cancelContinuation,
  getPrecedingText,
  streamContinuation,
  startContinuation,
  undoContinuation,
} from './continuationCommands';

const PENDING_CONTINUATION = { from: 10, to: 21, text: ' It rained.' };

function mountPendingStory() {
  return mountEditorPage(buildDocument('She left. It rained.'), PENDING_CONTINUATION);
}

describe('inserting', () => {
  test('highlights the continuation at the cursor', () => {
    const page = mountEditorPage(buildDocument('She left. He stayed.'));
    page.moveCursor(10);

    page.continueStory('It rained.');

    expect(page.getText()).toBe('She left. It rained. He stayed.');
    expect(page.getHighlightedTexts()).toEqual([' It rained.']);
  });

  test('keeps selected text', () => {
    const page = mountEditorPage(buildDocument('She left.'));
    page.view.dispatch(page.view.state.tr.setSelection(new AllSelection(page.view.state.doc)));

    page.continueStory('It rained.');

    expect(page.getText()).toBe('She left. It rained.');
  });

  test('starts a paragraph after a heading', () => {
    const page = mountEditorPage(buildDocument(buildHeading('One')));

    page.continueStory('It rained.');

    expect(page.view.state.doc.toJSON()).toEqual(buildDocument(buildHeading('One'), 'It rained.'));
  });

  test('replaces streamed text instead of appending to it', () => {
    const page = mountEditorPage(buildDocument('She left.'));
    startContinuation(page.view);

    ['It', 'It rained.', 'It rained.'].forEach((text) => streamContinuation(page.view, text));

    expect(page.getText()).toBe('She left. It rained.');
  });

  test('makes the editor read-only during a request', () => {
    const page = mountEditorPage(buildDocument('She left.'));

    startContinuation(page.view);

    expect(page.view.editable).toBe(false);
  });
});

describe('the context', () => {
  test('ends at the cursor', () => {
    const page = mountEditorPage(buildDocument('One.', 'Two. Three.'));
    page.moveCursor(11);

    expect(getPrecedingText(page.view.state)).toBe('One.\nTwo.');
  });

  test('excludes the rejected attempt', () => {
    expect(getPrecedingText(mountPendingStory().view.state)).toBe('She left.');
  });

  test('keeps an emoji at the 4,000-character boundary whole', () => {
    const expected = `🎤${'a'.repeat(3999)}`;
    const page = mountEditorPage(buildDocument(`Omitted${expected}`));

    expect(getPrecedingText(page.view.state)).toBe(expected);
  });

  test('is unchanged after a failed request', () => {
    const page = mountEditorPage(buildDocument('She left. She stayed.'));
    page.moveCursor(10);
    startContinuation(page.view);
    streamContinuation(page.view, 'She ran.');

    cancelContinuation(page.view);

    expect(getPrecedingText(page.view.state)).toBe('She left.');
  });
});

describe('Undo', () => {
  test('keeps text typed at the start of the story', () => {
    const page = mountPendingStory();
    page.insertText(1, 'Oh. ');

    undoContinuation(page.view);

    expect(page.getText()).toBe('Oh. She left.');
  });

  test.each([PENDING_CONTINUATION.from, PENDING_CONTINUATION.to])('keeps text typed at edge position %i', (edge) => {
    const page = mountPendingStory();
    page.insertText(edge, '!');

    undoContinuation(page.view);

    expect(page.getText()).toBe('She left.!');
  });

  test('keeps a typed space that the browser reports after the identical joining space', () => {
    const page = mountPendingStory();
    page.insertText(PENDING_CONTINUATION.from + 1, ' ');

    undoContinuation(page.view);

    expect(page.getText()).toBe('She left. ');
  });

  test.each([
    ['a bold sentence', buildParagraph(buildText('She left the stage.', 'bold'))],
    ['a list item', buildList('She left the stage.', 'He stayed.')],
    ['a quote', buildQuote('She left the stage.')],
    ['a heading', buildHeading('She left the stage.')],
  ])('of two paragraphs inside %s restores identical JSON', (_, block) => {
    const page = mountEditorPage(buildDocument(block));
    page.moveCursor(9);
    page.continueStory('One.\n\nTwo.');

    undoContinuation(page.view);

    expect(page.view.state.doc.toJSON()).toEqual(buildDocument(block));
  });
});

describe('the pending state', () => {
  test('ends with Accept', () => {
    const page = mountPendingStory();

    acceptContinuation(page.view);

    expect([page.getText(), page.getHighlightedTexts()]).toEqual(['She left. It rained.', []]);
  });

  test('ends with typing inside the range', () => {
    const page = mountPendingStory();

    page.insertText(14, 'never ');

    expect([page.getText(), page.getHighlightedTexts()]).toEqual(['She left. It never rained.', []]);
  });

  test('ends with formatting inside the range', () => {
    const { view, getHighlightedTexts } = mountPendingStory();

    view.dispatch(view.state.tr.addMark(14, 20, view.state.schema.mark('bold')));

    expect(getHighlightedTexts()).toEqual([]);
  });

  test('ends with deleting the range, even beside identical text', () => {
    const { view, getHighlightedTexts } = mountEditorPage(buildDocument('Go. Go. Go.'), {
      from: 8,
      to: 12,
      text: ' Go.',
    });

    view.dispatch(view.state.tr.delete(8, 12));

    expect(getHighlightedTexts()).toEqual([]);
  });

  test('is not restored from a range that holds other text', () => {
    const page = mountEditorPage(buildDocument('She left. He stayed behind.'), PENDING_CONTINUATION);

    expect(page.getHighlightedTexts()).toEqual([]);
  });
});

describe('the next continuation, after an edit elsewhere,', () => {
  test.each([
    ['follows the accepted text', acceptContinuation, 'She left. It rained. It snowed.'],
    ['replaces the undone text', undoContinuation, 'She left. It snowed.'],
  ])('%s', (_, resolveContinuation, expectedText) => {
    const page = mountPendingStory();
    page.moveCursor(2);
    resolveContinuation(page.view);

    page.continueStory('It snowed.');

    expect(page.getText()).toBe(expectedText);
  });
});

describe('Regenerate', () => {
  test('replaces the pending text', () => {
    const page = mountPendingStory();

    page.continueStory('It snowed.');

    expect(page.getText()).toBe('She left. It snowed.');
  });

  test('restores the previous attempt after a failure', () => {
    const page = mountPendingStory();
    startContinuation(page.view);
    streamContinuation(page.view, 'One.\nTwo.');

    cancelContinuation(page.view);

    expect([page.getText(), page.getHighlightedTexts()]).toEqual(['She left. It rained.', [' It rained.']]);
  });
});
