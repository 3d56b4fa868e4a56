export const fanfic = {
  wordCount_one: '{{count, number}} word',
  wordCount_other: '{{count, number}} words',
  keepReading: 'Keep reading',
};
