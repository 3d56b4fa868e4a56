export const dates = {
  today: '今日',
  yesterday: '昨日',
  datePattern: 'yyyy年M月d日',
  monthDayPattern: 'M月d日',
  long: { now: 'たった今', minutes: '{{count}}分前', hours: '{{count}}時間前', weekdayPattern: 'EEEE' },
  short: { now: '今', minutes: '{{count}}分前', hours: '{{count}}時間前', weekdayPattern: 'EEEE' },
};
