import { expect, it } from 'vitest';

import { getNextWeeklyInstant, getReflectionWeekStart } from '../weeklyTime';

it.each([
  ['2027-03-18T09:00:00.000Z', '2027-03-21T17:00:00.000Z'],
  ['2027-03-21T17:00:00.000Z', '2027-03-28T16:00:00.000Z'],
])('finds Sunday 18:00 in Berlin after %s at %s', (after, expected) => {
  const instant = getNextWeeklyInstant(
    { weekday: 7, time: '18:00' },
    new Date(after),
    'Europe/Berlin',
  );

  expect(instant.toISOString()).toBe(expected);
});

it.each([
  ['Thursday', '2027-01-14'],
  ['Sunday', '2027-01-17'],
  ['the next Monday', '2027-01-18'],
  ['the next Wednesday', '2027-01-20'],
])('reflects on the week of 11 January on %s', (_weekday, date) => {
  expect(getReflectionWeekStart(date)).toBe('2027-01-11');
});
