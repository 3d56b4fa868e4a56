import * as en from './en';
import * as ja from './ja';

function flattenStrings(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

const listVariables = (text) => [...new Set(text.match(/(?<={{)\w+/g))].sort().join();

test('each Japanese string interpolates the variables of its English source', () => {
  const englishStrings = Object.fromEntries(flattenStrings(en));

  const mismatches = flattenStrings(ja).filter(
    ([key, text]) => listVariables(text) !== listVariables(englishStrings[key]),
  );

  expect(mismatches).toEqual([]);
});
