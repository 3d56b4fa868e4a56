import { parseMarkup, stripMarkup } from './messageMarkup';

test('separates an action from speech', () => {
  expect(parseMarkup('*She waves.* Hi!')).toEqual([
    { text: 'She waves.', style: 'action' },
    { text: ' Hi!', style: 'speech' },
  ]);
});

test('parses double asterisks as emphasis', () => {
  expect(parseMarkup('**never**')).toEqual([{ text: 'never', style: 'emphasis' }]);
});

test('accepts full-width asterisks', () => {
  expect(parseMarkup('やあ＊手を振る＊')).toContainEqual({ text: '手を振る', style: 'action' });
});

test.each(['5*3*2', '5 * 3 * 2', '*typo', '***', '안녕🎤\u2028!'])('keeps %j as typed', (body) => {
  expect(parseMarkup(body)).toEqual([{ text: body, style: 'speech' }]);
});

test('parses an unclosed action in partial text', () => {
  expect(parseMarkup('*She hums', true)).toEqual([{ text: 'She hums', style: 'action' }]);
});

test('stripMarkup returns one paragraph without delimiters', () => {
  expect(stripMarkup('*waves*\nHi!')).toBe('waves Hi!');
});
