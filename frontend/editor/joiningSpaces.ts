import { UNSPACED_LETTERS } from './storyText';

// CJK punctuation and full-width forms.
const UNSPACED_CHARACTERS = `${UNSPACED_LETTERS}\\u3000-\\u303f\\uff00-\\uffef`;
// A straight quote opens a quotation if it starts a word.
const NO_SPACE_AFTER_PATTERN = new RegExp(`(^|[\\s([“‘«—${UNSPACED_CHARACTERS}]|(^|\\s)["'])$`, 'u');
const NO_SPACE_BEFORE_PATTERN = new RegExp(`^($|[\\s.,;:!?…)\\]”’»—${UNSPACED_CHARACTERS}]|["'](\\s|$))`, 'u');

function getSeparator(left: string, right: string): string {
  return NO_SPACE_AFTER_PATTERN.test(left) || NO_SPACE_BEFORE_PATTERN.test(right) ? '' : ' ';
}

/**
 * Returns text with the whitespace that joins it to textBefore and textAfter, the two parts of its paragraph.
 * In the result, one newline separates paragraphs.
 */
export function addJoiningSpaces(textBefore: string, text: string, textAfter: string): string {
  const trimmedText = text.trim().replace(/\s*\n\s*/g, '\n');
  if (!trimmedText) return '';
  const startsParagraph = textBefore !== '' && /^\s*\n/.test(text);
  const prefix = startsParagraph ? '\n' : getSeparator(textBefore, trimmedText);
  return prefix + trimmedText + getSeparator(trimmedText, textAfter);
}
