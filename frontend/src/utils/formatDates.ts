import {
  differenceInCalendarDays,
  differenceInHours,
  differenceInMinutes,
  format,
  isThisYear,
  isToday,
  isYesterday,
} from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';

import { getLanguage, i18n } from '@/i18n';

/** A Date, or an ISO 8601 string from the API. */
type Timestamp = Date | string;

const DATE_LOCALES = { en: enUS, ja };

function formatPattern(timestamp: Timestamp, pattern: string): string {
  return format(timestamp, pattern, { locale: DATE_LOCALES[getLanguage()] });
}

/** 3:05 PM */
export function formatTimeOfDay(timestamp: Timestamp): string {
  return formatPattern(timestamp, 'p');
}

/** Jan 9, 2027 */
export function formatDate(timestamp: Timestamp): string {
  return formatPattern(timestamp, i18n.t('dates.datePattern'));
}

/** Today, Yesterday or Jan 9 */
export function formatDay(timestamp: Timestamp): string {
  if (isToday(timestamp)) return i18n.t('dates.today');
  if (isYesterday(timestamp)) return i18n.t('dates.yesterday');
  return isThisYear(timestamp) ? formatPattern(timestamp, i18n.t('dates.monthDayPattern')) : formatDate(timestamp);
}

/** The long style gives "just now" and "12 min ago", the short style "now" and "12m". Older times give the day. */
export function formatRelativeTime(timestamp: Timestamp, style: 'long' | 'short' = 'long'): string {
  const now = new Date();
  const minuteCount = differenceInMinutes(now, timestamp);
  const hourCount = differenceInHours(now, timestamp);
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (minuteCount < 1) return i18n.t(`dates.${style}.now`);
  if (hourCount < 1) return i18n.t(`dates.${style}.minutes`, { count: minuteCount });
  if (hourCount < 24) return i18n.t(`dates.${style}.hours`, { count: hourCount });
  return dayCount > 1 && dayCount < 7
    ? formatPattern(timestamp, i18n.t(`dates.${style}.weekdayPattern`))
    : formatDay(timestamp);
}

/** 1:05 */
export function formatDuration(totalSeconds: number): string {
  const wholeSeconds = Math.max(0, Math.round(totalSeconds));
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
