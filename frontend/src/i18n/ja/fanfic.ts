export const fanfic = {
  wordCount_other: '{{count, number}}語',
  keepReading: '続きを読む',
};
