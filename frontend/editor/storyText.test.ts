/** @jest-environment jsdom */
import { mountEditorPage } from '@test/editorPage';
import { buildDocument, buildList, buildParagraph, buildText } from '@test/factories/storyDocuments';

import { measureNode } from './storyText';

test.each([
  ['a partly formatted word', buildParagraph('un', buildText('believ', 'italic'), 'able'), 1],
  ['list items', buildList('She left', 'early'), 3],
  ['Japanese text', buildParagraph('雨が降った。'), 5],
])('counts the words of %s as the server does', (_, block, expectedCount) => {
  const { view } = mountEditorPage(buildDocument(block));

  expect(measureNode(view.state.doc).wordCount).toBe(expectedCount);
});

test('counts characters as code points, without line breaks', () => {
  const { view } = mountEditorPage(buildDocument('雨が降った。', '🎤'));

  expect(measureNode(view.state.doc).characterCount).toBe(7);
});
