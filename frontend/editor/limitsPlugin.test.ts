/** @jest-environment jsdom */
import { mountEditorPage } from '@test/editorPage';
import { buildDocument } from '@test/factories/storyDocuments';

import { STORY_LIMITS } from './protocol';

const LONG_TEXT = 'a'.repeat(STORY_LIMITS.maxLength - 1);

test('counts an emoji as one character', () => {
  const page = mountEditorPage(buildDocument(LONG_TEXT));

  page.insertText(1, '🎤');

  expect(page.getText()).toBe(`🎤${LONG_TEXT}`);
});

test('rejects an edit that exceeds the length limit, and reports it', () => {
  const page = mountEditorPage(buildDocument(LONG_TEXT));

  page.insertText(1, 'ab');

  expect(page.getText()).toBe(LONG_TEXT);
  expect(page.events).toContainEqual({ type: 'story-limit-reached' });
});

test('leaves the story editable after a continuation that exceeds the length limit', () => {
  const page = mountEditorPage(buildDocument(LONG_TEXT));

  page.continueStory('It rained.');

  expect([page.getText(), page.view.editable]).toEqual([LONG_TEXT, true]);
});
