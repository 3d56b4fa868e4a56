import { fitText } from './fitText';

const BOX = { width: 300, height: 60, maxFontSize: 40 };

test('keeps the maximum font size for short text', () => {
  expect(fitText('Mira', BOX)).toMatchObject({ fontSize: 40, maxLineCount: 1 });
});

test('wraps a long name onto two smaller lines', () => {
  expect(fitText('Lady Seraphina Moonwhisper of the Valley', BOX).maxLineCount).toBe(2);
});

test('shrinks wide glyphs more than narrow glyphs', () => {
  expect(fitText('W'.repeat(12), BOX).fontSize).toBeLessThan(fitText('i'.repeat(12), BOX).fontSize);
});

test.each(['星', '🎤', 'W'])('leaves one em for each of 80 repetitions of %s', (glyph) => {
  const { fontSize, maxLineCount } = fitText(glyph.repeat(80), BOX);

  expect(Math.floor(BOX.width / fontSize) * maxLineCount).toBeGreaterThanOrEqual(80);
});

test('limits the lines to the height of the box when the text cannot fit', () => {
  const { lineHeight, maxLineCount } = fitText('W'.repeat(5000), BOX);

  expect(lineHeight * maxLineCount).toBeLessThanOrEqual(BOX.height);
});
