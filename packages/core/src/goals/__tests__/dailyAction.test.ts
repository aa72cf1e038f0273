import fc from 'fast-check';
import { expect, it } from 'vitest';

import { addCalendarDays, WEEKDAYS } from '../../dates/calendarDate';
import { calculateFinishDate, proposeDailyMin } from '../dailyAction';

const THURSDAY = '2027-01-14';
const IN_TEN_WEEKS = '2027-03-25';

const buildSchedule = (overrides = {}) => ({
  remainingMin: 3_600,
  weekdays: WEEKDAYS,
  today: THURSDAY,
  ...overrides,
});

it.each([
  [WEEKDAYS, 51],
  [[1, 2, 3, 4, 5], 71],
  [[1, 3, 5], 120],
])('spreads 60 hours over ten weeks on weekdays %j as %i minutes', (weekdays, expectedMin) => {
  expect(proposeDailyMin(buildSchedule({ weekdays }), IN_TEN_WEEKS)).toBe(expectedMin);
});

it.each([
  ['no due date', null],
  ['a past due date', '2026-12-01'],
  ['no scheduled day before the due date', '2027-01-16'],
])('proposes 30 minutes with %s', (_description, dueDate) => {
  expect(proposeDailyMin(buildSchedule({ weekdays: [1] }), dueDate)).toBe(30);
});

it('proposes at most 24 hours', () => {
  expect(proposeDailyMin(buildSchedule(), THURSDAY)).toBe(1_440);
});

it('proposes the fewest minutes that finish by the due date', () => {
  const property = fc.property(
    fc.integer({ min: 200, max: 1_440 }),
    fc.subarray(WEEKDAYS, { minLength: 1 }),
    fc.integer({ min: 6, max: 150 }),
    (remainingMin, weekdays, dayCount) => {
      const schedule = buildSchedule({ remainingMin, weekdays });
      const dueDate = addCalendarDays(THURSDAY, dayCount);
      const dailyMin = proposeDailyMin(schedule, dueDate);
      expect(calculateFinishDate(schedule, dailyMin) <= dueDate).toBe(true);
      expect(calculateFinishDate(schedule, dailyMin - 1) > dueDate).toBe(true);
    },
  );
  fc.assert(property, { seed: 1 });
});

it.each([
  ['without weekdays', { weekdays: [] }],
  ['beyond ten years', { remainingMin: 6_000_000 }],
])('gives no finish date %s', (_description, overrides) => {
  expect(calculateFinishDate(buildSchedule(overrides), 1)).toBeNull();
});
