import { parseGenerateParams } from './generateFormSchema';

test('replaces invalid parameters with defaults', () => {
  expect(parseGenerateParams({ kind: 'audio', style: ['a', 'b'], resultCount: '3', source: 'feed' })).toEqual({
    kind: 'image',
    ocId: null,
    prompt: '',
    style: 'anime',
    resultCount: 2,
    source: 'standalone',
  });
});

test('truncates the prompt to 500 code points', () => {
  expect(parseGenerateParams({ prompt: '🎤'.repeat(501) }).prompt).toBe('🎤'.repeat(500));
});
