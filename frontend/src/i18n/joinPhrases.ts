const WORD_JOINER = '\u2060';

/** Concatenates `phrases` so that a line can break only between them. Japanese otherwise breaks inside a word. */
export function joinPhrases(...phrases: string[]): string {
  return phrases.map((phrase) => Array.from(phrase).join(WORD_JOINER)).join('');
}
