import { expect, it } from 'vitest';

import { clampDate, countDaysBetween, getWeekStart, listDates } from '../calendarDate';

it.each(['2026-12-28', '2026-12-31', '2027-01-03'])('keys %s by the Monday 2026-12-28', (date) => {
  expect(getWeekStart(date)).toBe('2026-12-28');
});

it('counts whole days across a daylight-saving change', () => {
  expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
});

it('lists the leap day', () => {
  expect(listDates('2028-02-28', '2028-03-01')).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
});

it.each([
  ['2027-01-01', '2027-01-10'],
  ['2027-01-15', '2027-01-15'],
  ['2027-01-31', '2027-01-20'],
])('clamps %s to %s between 10 and 20 January', (date, expectedDate) => {
  expect(clampDate(date, '2027-01-10', '2027-01-20')).toBe(expectedDate);
});
