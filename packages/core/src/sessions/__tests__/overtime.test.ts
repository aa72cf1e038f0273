import { expect, it } from 'vitest';

import { buildRunningSession } from '../../../test/builders';
import { calculateExtendedMin, hasLongOvertime, trimToPlannedLength } from '../overtime';

it.each([
  [55 * 60, false],
  [55 * 60 + 1, true],
])('treats %i s of a 25-minute session as long overtime: %s', (focusedSec, expected) => {
  expect(hasLongOvertime({ plannedMin: 25, focusedSec })).toBe(expected);
});

it('keeps the pauses when trimming to the planned length', () => {
  const period = {
    startedAt: '2027-01-14T09:00:00.000Z',
    endedAt: '2027-01-14T15:00:00.000Z',
    pausedTotalSec: 300,
  };

  expect(trimToPlannedLength(period, 25).endedAt).toBe('2027-01-14T09:30:00.000Z');
});

it.each([
  ['before the planned end', '2027-01-14T09:10Z', 30],
  ['in overtime', '2027-01-14T09:40Z', 45],
  ['at the 24-hour limit', '2027-01-16T09:00Z', 1_440],
])('extends a 25-minute session %s', (_description, now, expectedMin) => {
  const session = buildRunningSession({ startedAt: '2027-01-14T09:00:00.000Z', plannedMin: 25 });

  expect(calculateExtendedMin(session, new Date(now))).toBe(expectedMin);
});
