import { buildTraitsSchema, resolveTraits } from './traits';

const schema = buildTraitsSchema({ maxItems: 2, items: { maxLength: 5 } });

test.each(['shy, brave,', 'shy、brave', ' shy ， brave '])('splits the draft "%s" into traits', (draft) => {
  expect(resolveTraits({ traits: [], draft })).toEqual(['shy', 'brave']);
});

test('keeps the first spelling of a repeated trait', () => {
  expect(resolveTraits({ traits: ['Shy'], draft: 'shy' })).toEqual(['Shy']);
});

test('counts the draft toward maxItems', () => {
  const { error } = schema.safeParse({ traits: ['shy', 'brave'], draft: 'calm' });

  expect(error.issues[0].message).toBe('Choose up to 2 traits');
});

test('names the length limit of a trait', () => {
  const { error } = schema.safeParse({ traits: [], draft: 'curious' });

  expect(error.issues[0].message).toBe('Keep each trait to 5 characters or fewer');
});
