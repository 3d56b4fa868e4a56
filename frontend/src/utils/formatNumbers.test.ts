import { i18n } from '@/i18n';

import { formatCompactNumber } from './formatNumbers';

test.each([
  ['en', 999, '999'],
  ['en', 12_480, '12.4K'],
  ['en', 999_999, '999.9K'],
  ['en', 2_000_000, '2M'],
  ['ja', 9_999, '9999'],
  ['ja', 12_480, '1.2万'],
])('formatCompactNumber in %s formats %d as %s', async (language, value, expected) => {
  await i18n.changeLanguage(language);

  expect(formatCompactNumber(value)).toBe(expected);
});
