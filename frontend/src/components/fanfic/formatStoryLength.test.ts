import { i18n } from '@/i18n';

import { formatStoryLength } from './formatStoryLength';

afterEach(() => i18n.changeLanguage('en'));

test.each([
  ['en', '1,200\u00a0words'],
  ['ja', '6,500文字'],
])('formats the length in the unit of language %s', async (language, expected) => {
  await i18n.changeLanguage(language);

  expect(formatStoryLength(i18n.t, { wordCount: 1200, characterCount: 6500 })).toBe(expected);
});

test('falls back to wordCount for a stored story without characterCount', async () => {
  await i18n.changeLanguage('ja');

  expect(formatStoryLength(i18n.t, { wordCount: 1200 })).toBe('1,200文字');
});
