import { sub } from 'date-fns';

import { i18n } from '@/i18n';

import { formatRelativeTime } from './formatDates';

const SATURDAY_AFTERNOON = new Date(2027, 2, 13, 15);

test.each([
  ['en', { seconds: -30 }, 'just now'],
  ['en', { minutes: 12 }, '12 min ago'],
  ['en', { hours: 26 }, 'Yesterday'],
  ['en', { days: 4 }, 'Tuesday'],
  ['en', { days: 10 }, 'Mar 3'],
  ['en', { years: 1 }, 'Mar 13, 2026'],
  ['ja', { hours: 2 }, '2時間前'],
  ['ja', { days: 10 }, '3月3日'],
])('formatRelativeTime in %s formats an age of %o as %s', async (language, age, expected) => {
  jest.setSystemTime(SATURDAY_AFTERNOON);
  await i18n.changeLanguage(language);

  expect(formatRelativeTime(sub(SATURDAY_AFTERNOON, age))).toBe(expected);
});
