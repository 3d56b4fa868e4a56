export const dates = {
  today: 'Today',
  yesterday: 'Yesterday',
  datePattern: 'MMM d, yyyy',
  monthDayPattern: 'MMM d',
  long: { now: 'just now', minutes: '{{count}} min ago', hours: '{{count}} hr ago', weekdayPattern: 'EEEE' },
  short: { now: 'now', minutes: '{{count}}m', hours: '{{count}}h', weekdayPattern: 'EEE' },
};
