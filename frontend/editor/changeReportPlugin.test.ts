/** @jest-environment jsdom */
import { mountEditorPage } from '@test/editorPage';
import { buildDocument } from '@test/factories/storyDocuments';

import { acceptContinuation, cancelContinuation, streamContinuation, startContinuation } from './continuationCommands';
import type { PageEvent } from './protocol';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function flushReports(events: PageEvent[]) {
  jest.runAllTimers();
  return events.flatMap((event) => (event.type === 'story-changed' ? [event.payload] : []));
}

test('reports nothing for a story that is only opened', () => {
  const page = mountEditorPage(buildDocument('She left.'));

  expect(flushReports(page.events)).toEqual([]);
});

test('reports that a saved range which holds other text is no longer pending', () => {
  const page = mountEditorPage(buildDocument('She left.'), { from: 4, to: 10, text: ' sang.' });

  expect(flushReports(page.events)).toMatchObject([{ excerpt: 'She left.', pendingContinuation: null }]);
});

test('reports a finished continuation with its range', () => {
  const page = mountEditorPage(buildDocument('She left.'));

  page.continueStory('It rained.');

  expect(flushReports(page.events)).toEqual([
    {
      bodyJson: buildDocument('She left. It rained.'),
      pendingContinuation: { from: 10, to: 21, text: ' It rained.' },
      wordCount: 4,
      characterCount: 20,
      excerpt: 'She left. It rained.',
    },
  ]);
});

test('reports nothing for a cancelled request', () => {
  const page = mountEditorPage(buildDocument('She left.'));
  startContinuation(page.view);
  streamContinuation(page.view, 'It rained.');
  jest.runAllTimers();

  cancelContinuation(page.view);

  expect(flushReports(page.events)).toEqual([]);
});

test('reports Accept as one change that contains the accepted text', () => {
  const page = mountEditorPage(buildDocument('She left.'), { from: 4, to: 10, text: ' left.' });

  acceptContinuation(page.view);

  expect(flushReports(page.events)).toMatchObject([{ excerpt: 'She left.', pendingContinuation: null }]);
});
