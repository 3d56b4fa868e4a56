const MIN_FONT_SIZE = 5;
const LINE_HEIGHT_RATIO = 1.3;
const SPACE_WIDTH_EM = 0.28;

// Upper estimates of glyph advances in the bundled fonts. The first matching pattern applies.
const GLYPH_WIDTHS_EM: [RegExp, number][] = [
  [/[iljI.,'’!:;·|]/, 0.34],
  [/[frt“”"()-]/, 0.46],
  [/[mwMW@%&]/, 1.06],
  [/[A-Z]/, 0.78],
  [/[a-z]/, 0.62],
  [/[!-ɏ]/, 0.72],
  [/[\u3000-\u9fff\uac00-\ud7af\uff00-\uffef]/, 1.04],
];
// Emoji and other scripts.
const FALLBACK_GLYPH_WIDTH_EM = 1.36;

export type TextBox = { width: number; height: number; maxFontSize: number };
type TextFit = { fontSize: number; lineHeight: number; maxLineCount: number };

/** Returns the largest font size at which `text` fits `box`. It needs no layout pass, so a card renders in one frame. */
export function fitText(text: string, { width, height, maxFontSize }: TextBox): TextFit {
  const wordWidthsEm = text.split(' ').map(estimateWordWidthEm);
  const getMaxLineCount = (fontSize: number) => Math.floor(height / (fontSize * LINE_HEIGHT_RATIO));

  let fontSize = maxFontSize;
  while (fontSize > MIN_FONT_SIZE && countLines(wordWidthsEm, width / fontSize) > getMaxLineCount(fontSize)) {
    fontSize -= 1;
  }
  return { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO, maxLineCount: getMaxLineCount(fontSize) };
}

function estimateWordWidthEm(word: string): number {
  return Array.from(word)
    .map((glyph) => GLYPH_WIDTHS_EM.find(([pattern]) => pattern.test(glyph))?.[1] ?? FALLBACK_GLYPH_WIDTH_EM)
    .reduce((totalWidth, glyphWidth) => totalWidth + glyphWidth, 0);
}

function countLines(wordWidthsEm: number[], lineWidthEm: number): number {
  let lineCount = 1;
  let offsetEm = 0;
  for (const wordWidthEm of wordWidthsEm) {
    if (offsetEm > 0 && offsetEm + wordWidthEm > lineWidthEm) {
      lineCount += 1;
      offsetEm = 0;
    }
    // A word that is wider than the line breaks between glyphs, as Japanese text does.
    lineCount += Math.floor(wordWidthEm / lineWidthEm);
    offsetEm += (wordWidthEm % lineWidthEm) + SPACE_WIDTH_EM;
  }
  return lineCount;
}
