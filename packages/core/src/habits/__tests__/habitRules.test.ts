import { describe, expect, it } from 'vitest';

import { buildHabit, buildHabitLog } from '../../../test/builders';
import { addCalendarDays, listDates } from '../../dates/calendarDate';
import { getValueAfterTap, requiresNumberEntry } from '../checkIn';
import { calculateCompletion } from '../completion';
import { evaluateHabitDays } from '../habitDay';
import { buildPastSchedules } from '../schedule';
import { calculateStreaks } from '../streaks';

const YESTERDAY = '2027-01-13';
/** A Thursday. */
const TODAY = '2027-01-14';
const TOMORROW = '2027-01-15';

const reading = buildHabit({ type: 'numeric', target: 20 });
const coffee = buildHabit({ kind: 'reduce', type: 'numeric', target: 2 });
const phoneInBed = buildHabit({ kind: 'reduce', target: 0 });

/** `entry` is a value, 'skip', or null for no log. */
function buildLogs(date, entry) {
  if (entry === null) return [];
  return [
    buildHabitLog(entry === 'skip' ? { date, value: 0, skipped: true } : { date, value: entry }),
  ];
}

function evaluateDay(habit, date, entry) {
  return evaluateHabitDays(habit, [date], buildLogs(date, entry), TODAY)[0];
}

/** Evaluates one entry a day from the habit's start. The last entry is today's. */
function evaluateEntries(habit, entries) {
  const today = addCalendarDays(habit.startDate, entries.length - 1);
  const dates = listDates(habit.startDate, today);
  const logs = dates.flatMap((date, index) => buildLogs(date, entries[index]));
  return { days: evaluateHabitDays(habit, dates, logs, today), today };
}

describe('the status of a day', () => {
  it.each([
    ['a build habit at its target', reading, YESTERDAY, 20, 'met'],
    ['a build habit under its target', reading, YESTERDAY, 19.5, 'missed'],
    ['a build habit without a log', reading, YESTERDAY, null, 'missed'],
    ['a build habit under its target today', reading, TODAY, 12, 'pending'],
    ['a reduce habit at its limit today', coffee, TODAY, 2, 'met'],
    ['a reduce habit over its limit today', coffee, TODAY, 3, 'missed'],
    ['a reduce habit without a log', coffee, YESTERDAY, null, 'met'],
    ['a reduce habit without a log today', coffee, TODAY, null, 'pending'],
    ['a reduce habit tomorrow', coffee, TOMORROW, null, 'future'],
    ['a ticked reduce check habit', phoneInBed, TODAY, 1, 'missed'],
    ['a skipped day', reading, YESTERDAY, 'skip', 'skipped'],
    ['a skipped future day', reading, TOMORROW, 'skip', 'skipped'],
    ['a day before the start', coffee, '2027-01-03', null, 'unscheduled'],
    ['a log on an unscheduled weekday', { ...reading, weekdays: [1] }, TODAY, 20, 'unscheduled'],
  ])('%s', (_description, habit, date, entry, expectedStatus) => {
    expect(evaluateDay(habit, date, entry).status).toBe(expectedStatus);
  });

  it('prefers the manual log to the health log', () => {
    const logs = [buildHabitLog({ source: 'health', value: 30 }), buildHabitLog({ value: 5 })];

    expect(evaluateHabitDays(reading, [TODAY], logs, TODAY)).toMatchObject([
      { value: 5, source: 'manual' },
    ]);
  });
});

describe('streaks', () => {
  it.each([
    ['a missed day ends a streak', buildHabit(), [1, 1, 1, null, 1], 1, 3],
    ['an open today keeps a streak', buildHabit(), [1, 1, null], 2, 2],
    ['an exceeded limit keeps a streak until the day ends', coffee, [1, 2, 3], 2, 2],
    ['a skipped day keeps a streak without adding to it', buildHabit(), [1, 'skip', 1], 2, 2],
    ['an unscheduled weekday keeps a streak', buildHabit({ weekdays: [1, 3] }), [1, null, 1], 2, 2],
    ['ended days without a slip add to a streak', phoneInBed, [1, null, null, null], 2, 2],
  ])('%s', (_description, habit, entries, currentStreak, bestStreak) => {
    const { days, today } = evaluateEntries(habit, entries);

    expect(calculateStreaks(days, today)).toEqual({ currentStreak, bestStreak });
  });
});

describe('completion', () => {
  it('counts 3 of 4 for a limit of 2 with 0, 3, no log and 2', () => {
    const { days } = evaluateEntries({ ...coffee, startDate: TODAY }, [0, 3, null, 2]);

    expect(calculateCompletion(days)).toEqual({ metCount: 3, scheduledCount: 4, percent: 75 });
  });

  it('rounds the rate down', () => {
    expect(calculateCompletion(evaluateEntries(buildHabit(), [1, null, 1]).days).percent).toBe(66);
  });

  it('has no rate before a day is decided', () => {
    expect(calculateCompletion(evaluateEntries(reading, ['skip', 3]).days).percent).toBeNull();
  });
});

describe('a change of schedule', () => {
  const habit = buildHabit({ type: 'numeric', target: 10, weekdays: [1, 3, 5] });

  function changeSchedule(previousHabit, patch, today) {
    const nextHabit = { ...previousHabit, ...patch };
    return { ...nextHabit, pastSchedules: buildPastSchedules(previousHabit, nextHabit, today) };
  }

  it('leaves the earlier week at 3 of 3', () => {
    const changedHabit = changeSchedule(
      habit,
      { target: 20, weekdays: reading.weekdays },
      '2027-01-11',
    );

    const { days } = evaluateEntries(changedHabit, [10, null, 10, null, 10, null, null, null]);

    expect(calculateCompletion(days)).toMatchObject({ metCount: 3, scheduledCount: 3 });
  });

  it('applies to today', () => {
    expect(evaluateDay(changeSchedule(habit, { target: 20 }, TODAY), TODAY, 10).target).toBe(20);
  });

  it('keeps one past schedule for two changes in a day', () => {
    const changedHabit = changeSchedule(
      changeSchedule(habit, { target: 20 }, TODAY),
      { target: 30 },
      TODAY,
    );

    expect(changedHabit.pastSchedules).toEqual([
      { untilDate: YESTERDAY, target: 10, weekdays: [1, 3, 5] },
    ]);
  });

  it('keeps no past schedule on the start date', () => {
    expect(changeSchedule(habit, { target: 20 }, habit.startDate).pastSchedules).toEqual([]);
  });

  it('keeps no past schedule for a rename', () => {
    expect(changeSchedule(habit, { name: 'Yoga' }, TODAY).pastSchedules).toEqual([]);
  });
});

describe('a tap', () => {
  it.each([
    [12, false],
    [12.5, true],
  ])('with a target of %d opens the number field: %s', (target, expected) => {
    expect(requiresNumberEntry(evaluateDay({ ...reading, target }, TODAY, null))).toBe(expected);
  });

  it('opens the number field for a small value from Health', () => {
    expect(requiresNumberEntry({ ...evaluateDay(coffee, TODAY, 1), source: 'health' })).toBe(true);
  });

  it('opens the number field for a linked habit that Health has not filled in yet', () => {
    const sleep = { ...reading, target: 8, healthMetric: 'sleepHours' };

    expect(requiresNumberEntry(evaluateDay(sleep, TODAY, null))).toBe(true);
  });

  it.each([
    ['adds one to a number', coffee, 2, 3],
    ['records a slip', phoneInBed, null, 1],
    ['unticks a ticked habit', buildHabit(), 1, 0],
  ])('%s', (_description, habit, entry, expectedValue) => {
    expect(getValueAfterTap(evaluateDay(habit, TODAY, entry))).toBe(expectedValue);
  });
});
