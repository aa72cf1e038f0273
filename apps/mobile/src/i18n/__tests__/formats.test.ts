import { formatDateRange } from '../dateRanges';
import { formatRelativeDate, formatWeekdays } from '../dates';
import { formatSeconds } from '../numbers';

it.each([
  [59, '0 min'],
  [2_700, '45 min'],
  [7_200, '2 h'],
  [4_859, '1 h 20 min'],
])('formats %i s as %s', (seconds, expectedText) => {
  expect(formatSeconds(seconds)).toBe(expectedText);
});

it.each([
  ['2027-01-15', 'Tomorrow'],
  ['2027-01-18', 'Mon, Jan 18'],
  ['2026-12-28', 'Dec 28, 2026'],
])('formats %s as %s on 2027-01-14', (date, expectedText) => {
  expect(formatRelativeDate(date, '2027-01-14')).toBe(expectedText);
});

it.each([
  [[1, 3, 5], 'Mon, Wed, Fri'],
  [[1, 2, 3, 4, 5], 'Weekdays'],
  [[1, 2, 3, 4, 5, 6], 'Mon–Sat'],
])('formats the weekdays %j as %s', (weekdays, expectedText) => {
  expect(formatWeekdays(weekdays)).toBe(expectedText);
});

it.each([
  [null, null, null],
  ['2027-01-14', null, 'From Jan 14'],
  [null, '2027-01-20', 'Up to Jan 20'],
  ['2027-01-14', '2027-01-14', 'Jan 14'],
  ['2027-01-14', '2027-01-20', 'Jan 14 – Jan 20'],
])('formats the range from %s to %s as %s', (startDate, endDate, expectedText) => {
  expect(formatDateRange({ startDate, endDate }, '2027-01-14')).toBe(expectedText);
});
