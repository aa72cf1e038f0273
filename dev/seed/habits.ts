import { getIsoWeekday, WEEKDAYS } from '@longarc/core/dates/calendarDate';
import type { Habit } from '@longarc/core/rows/habit';
import { deriveHabitLogId, deriveHealthConsentId } from '@longarc/core/sync/derivedIds';

import { HISTORY_DAY_COUNT, type SeedBatch } from './seedBatch';

interface SeedHabit
  extends
    Pick<Habit, 'name' | 'kind' | 'type' | 'target'>,
    Partial<Pick<Habit, 'unit' | 'weekdays' | 'healthMetric'>> {
  /** The value of today, of yesterday and so on, repeating. 0 is a day without a log. */
  values: number[];
}

const HABITS: SeedHabit[] = [
  {
    name: 'Stretch',
    kind: 'build',
    type: 'check',
    target: 1,
    values: [1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 0, 1, 1, 1, 0, 1, 1],
  },
  {
    name: 'Read',
    kind: 'build',
    type: 'numeric',
    target: 20,
    unit: 'pages',
    values: [12, 24, 8, 20, 35, 41, 22, 0, 20, 26, 21, 30, 23],
  },
  {
    name: 'Steps',
    kind: 'build',
    type: 'numeric',
    target: 8_000,
    unit: 'steps',
    healthMetric: 'steps',
    // The first two match the preview's health store, which overwrites today and yesterday.
    values: [
      6_240, 9_360, 9_105, 8_412, 11_870, 13_026, 8_233, 5_118, 9_644, 8_790, 10_352, 8_061, 9_477,
      12_208, 8_530, 9_019, 8_846,
    ],
  },
  {
    name: 'Strength training',
    kind: 'build',
    type: 'check',
    target: 1,
    weekdays: [1, 3, 5],
    values: [0, 1, 1, 1, 1, 1, 1, 1, 1],
  },
  {
    name: 'Phone in bed',
    kind: 'reduce',
    type: 'check',
    target: 0,
    values: [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 0, 0, 1, 0],
  },
  {
    name: 'Coffee',
    kind: 'reduce',
    type: 'numeric',
    target: 2,
    unit: 'cups',
    values: [3, 2, 2, 1, 2, 0, 2, 2, 4, 2, 1, 2, 2, 1, 2, 2],
  },
];

/** A short trip, in days before today. */
const SKIPPED_DAYS_AGO = [20, 21];

export function addHabits(batch: SeedBatch, userId: string): void {
  const startDate = batch.getDate(-HISTORY_DAY_COUNT);
  const consent = { metric: 'steps', consentedAt: `${startDate}T12:00:00.000Z` } as const;
  batch.addRow('healthConsent', consent, deriveHealthConsentId(userId, consent.metric));

  for (const [order, { values, weekdays = WEEKDAYS, ...habit }] of HABITS.entries()) {
    const habitId = batch.addRow('habit', { ...habit, weekdays, startDate, order });
    for (let daysAgo = 0; daysAgo <= HISTORY_DAY_COUNT; daysAgo += 1) {
      const date = batch.getDate(-daysAgo);
      const skipped = SKIPPED_DAYS_AGO.includes(daysAgo);
      const value = skipped ? 0 : (values[daysAgo % values.length] ?? 0);
      if (!weekdays.includes(getIsoWeekday(date)) || (value === 0 && !skipped)) continue;

      const source = habit.healthMetric && !skipped ? 'health' : 'manual';
      const log = { habitId, date, value, skipped, source } as const;
      batch.addRow('habitLog', log, deriveHabitLogId(log));
    }
  }
}
