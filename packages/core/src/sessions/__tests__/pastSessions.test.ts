import { expect, it } from 'vitest';

import {
  createDefaultPeriod,
  createEndedTiming,
  findPeriodError,
  setPeriodDate,
  setPeriodEnd,
  setPeriodStart,
} from '../pastSessions';

const TIME_ZONE = 'Europe/Berlin';
const now = new Date('2027-01-14T12:00:30.000Z');
/** 10:00 to 10:30 in Berlin. */
const period = {
  startedAt: '2027-01-14T09:00:00.000Z',
  endedAt: '2027-01-14T09:30:00.000Z',
  pausedTotalSec: 0,
};

it('subtracts pausedTotalSec from focusedSec', () => {
  expect(createEndedTiming({ ...period, pausedTotalSec: 300 }).focusedSec).toBe(1_500);
});

it('accepts the default period', () => {
  expect(findPeriodError(createDefaultPeriod(now), now)).toBeNull();
});

it('refuses an end in the future', () => {
  const endedAt = '2027-01-14T12:01:00.000Z';

  expect(findPeriodError({ ...period, endedAt }, now)).toContain('future');
});

it('refuses a period that its pauses leave under a minute of', () => {
  expect(findPeriodError({ ...period, pausedTotalSec: 1_741 }, now)).toContain('a minute');
});

it('keeps the local time of day when the date crosses a daylight saving change', () => {
  expect(setPeriodDate(period, '2026-10-01', TIME_ZONE)).toMatchObject({
    startedAt: '2026-10-01T08:00:00.000Z',
    endedAt: '2026-10-01T08:30:00.000Z',
  });
});

it('keeps the end when the start moves earlier', () => {
  expect(setPeriodStart(period, '09:15', TIME_ZONE)).toEqual({
    ...period,
    startedAt: '2027-01-14T08:15:00.000Z',
  });
});

it('keeps the length when the start moves past the end', () => {
  expect(setPeriodStart(period, '11:00', TIME_ZONE).endedAt).toBe('2027-01-14T10:30:00.000Z');
});

it('puts an end before the start on the next day', () => {
  expect(setPeriodEnd(period, '01:20', TIME_ZONE).endedAt).toBe('2027-01-15T00:20:00.000Z');
});

it('brings the end of an overnight timer back to the day of its start', () => {
  const overnightPeriod = { ...period, endedAt: '2027-01-15T07:00:00.000Z' };

  expect(setPeriodEnd(overnightPeriod, '11:00', TIME_ZONE).endedAt).toBe(
    '2027-01-14T10:00:00.000Z',
  );
});

it.each([
  ['keeps pauses that fit', 600, 600],
  ['drops pauses that do not fit', 7_200, 0],
])('%s before a new end', (_description, pausedTotalSec, expectedSec) => {
  const overnightPeriod = { ...period, endedAt: '2027-01-15T07:00:00.000Z', pausedTotalSec };

  expect(setPeriodEnd(overnightPeriod, '11:00', TIME_ZONE).pausedTotalSec).toBe(expectedSec);
});
