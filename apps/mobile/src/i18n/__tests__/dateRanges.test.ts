import { formatWeekRange } from '../dateRanges';

it.each([
  ['2027-01-04', 'January 4 – 10'],
  ['2027-03-29', 'Mar 29 – Apr 4'],
  ['2026-12-07', 'Dec 7 – Dec 13, 2026'],
])('formats the week of %s as %s on 2027-01-14', (weekStart, expectedText) => {
  expect(formatWeekRange(weekStart, '2027-01-14')).toBe(expectedText);
});
