import { flattenPages } from '@/services/pagination';
import { buildOcMessage } from '@test/factories/ocMessages';
import { buildPage } from '@test/factories/pages';

import { mergeNewestPage } from './ocMessageCache';

const buildMessages = (indexes) => indexes.map((index) => buildOcMessage(index));

test.each([
  { name: 'keeps the older messages', newestIndexes: [5, 4, 3], expectedIndexes: [5, 4, 3, 2, 1] },
  { name: 'drops a message that the server deleted', newestIndexes: [4, 2], expectedIndexes: [4, 2, 1] },
  { name: 'drops the older messages after a gap', newestIndexes: [9, 8], expectedIndexes: [9, 8] },
])('mergeNewestPage $name', ({ newestIndexes, expectedIndexes }) => {
  const cache = { pages: [{ items: buildMessages([4, 3, 2, 1]), nextCursor: null }], pageParams: [null] };

  mergeNewestPage(cache, buildPage(buildMessages(newestIndexes), 'cursor'));

  expect(flattenPages(cache)).toEqual(buildMessages(expectedIndexes));
});
