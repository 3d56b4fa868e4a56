export type MessageSegment = { text: string; style: 'speech' | 'action' | 'emphasis' };

// An opening delimiter follows no letter or digit and precedes no space, so 5*3*2 and 5 * 3 * 2 stay as typed.
// A Japanese keyboard produces the full-width asterisk.
const MARKUP_PATTERN = /(?<![A-Za-z0-9*＊])([*＊]{1,2})([^\s*＊](?:[^*＊]*[^\s*＊])?)(\1|$)/g;

/** Splits `body` at its *actions* and **emphasis**. If `isPartial`, the last closing delimiter may be absent. */
export function parseMarkup(body: string, isPartial = false): MessageSegment[] {
  const segments: MessageSegment[] = [];
  let offset = 0;
  for (const match of body.matchAll(MARKUP_PATTERN)) {
    const [markup, openingDelimiter = '', text = '', closingDelimiter] = match;
    if (!closingDelimiter && !isPartial) break;
    segments.push(
      { text: body.slice(offset, match.index), style: 'speech' },
      { text, style: openingDelimiter.length === 1 ? 'action' : 'emphasis' },
    );
    offset = match.index + markup.length;
  }
  segments.push({ text: body.slice(offset), style: 'speech' });
  return segments.filter(({ text }) => text !== '');
}

/** Returns `body` as one paragraph without markup delimiters. */
export function stripMarkup(body: string): string {
  return parseMarkup(body)
    .map(({ text }) => text)
    .join('')
    .replace(/\s+/g, ' ');
}
