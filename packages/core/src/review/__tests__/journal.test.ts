import { expect, it } from 'vitest';

import { getEntryExcerpt, listDayRatings, parsePastDate } from '../journal';

const TODAY = '2027-01-14';

it('averages the ratings of entries on one date', () => {
  const entries = [
    { date: TODAY, energy: 2, progress: null },
    { date: TODAY, energy: 5, progress: 4 },
  ];

  expect(listDayRatings(entries)).toEqual([{ date: TODAY, energy: 3.5, progress: 4 }]);
});

it('leaves a date without ratings out of the trend', () => {
  expect(listDayRatings([{ date: TODAY, energy: null, progress: null }])).toEqual([]);
});

it('starts an excerpt shortly before a match that is far into the text', () => {
  const text = `${'Filler. '.repeat(40)}\nThen I had lunch at the Café Azul.`;

  expect(getEntryExcerpt(text, 'cafe')).toBe('… Then I had lunch at the Café Azul.');
});

it('accepts a past date as a route parameter', () => {
  expect(parsePastDate('2027-01-13', TODAY)).toBe('2027-01-13');
});

it.each(['2027-01-15', '2026-02-30', 'last week', undefined])(
  'rejects %s as a past date',
  (value) => {
    expect(parsePastDate(value, TODAY)).toBeNull();
  },
);
