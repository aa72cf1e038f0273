import { expect, it } from 'vitest';

import { listTagSuggestions, parseTags } from '../tags';

it.each([
  [' admin, deep work ,', ['admin', 'deep work']],
  ['#admin #calls', ['admin', 'calls']],
  ['#admin,#calls', ['admin', 'calls']],
  ['C#', ['C#']],
  ['  ', []],
])('splits %j into %j', (text, expectedTags) => {
  expect(parseTags(text, [])).toEqual(expectedTags);
});

it('reuses the spelling of a known tag', () => {
  expect(parseTags('health ', ['Health'])).toEqual(['Health']);
});

it('suggests known tags without regard to case or accents', () => {
  expect(listTagSuggestions('#CAFE', ['café', 'admin'], [])).toEqual(['café']);
});

it('does not suggest a selected tag', () => {
  expect(listTagSuggestions('', ['Admin', 'calls'], ['admin'])).toEqual(['calls']);
});
