import { expect, it } from 'vitest';

import { getInstantRange, getZonedDate, getZonedInstant, getZonedTime } from '../timeZone';

it('gives the local date of an instant that is on the next day in UTC', () => {
  expect(getZonedDate('2027-01-11T05:50:00.000Z', 'America/Chicago')).toBe('2027-01-10');
});

it('gives the local time in a zone with a half-hour offset', () => {
  expect(getZonedTime('2027-01-14T09:00:00.000Z', 'Asia/Kolkata')).toBe('14:30');
});

it.each([
  ['2027-03-21', '2027-03-21T17:00:00.000Z'],
  ['2027-03-28', '2027-03-28T16:00:00.000Z'],
])('converts 18:00 on %s in Berlin to %s', (date, expectedInstant) => {
  expect(getZonedInstant(date, '18:00', 'Europe/Berlin').toISOString()).toBe(expectedInstant);
});

it('gives a day 23 hours when daylight saving starts', () => {
  expect(getInstantRange('2026-09-27', '2026-09-27', 'Pacific/Auckland')).toEqual({
    start: '2026-09-26T12:00:00.000Z',
    end: '2026-09-27T11:00:00.000Z',
  });
});

it('starts a day whose midnight is skipped at its first instant', () => {
  expect(getInstantRange('2027-03-14', '2027-03-14', 'America/Havana').start).toBe(
    '2027-03-14T05:00:00.000Z',
  );
});
