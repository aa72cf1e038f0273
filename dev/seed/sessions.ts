import { getIsoWeekday } from '@longarc/core/dates/calendarDate';
import { getZonedInstant } from '@longarc/core/dates/timeZone';
import type { Preset } from '@longarc/core/rows/preset';

import type { SeedGoalIds } from './goalsAndTasks';
import { HISTORY_DAY_COUNT, type SeedBatch } from './seedBatch';

/** A routine has no sessions within `gapDaysAgo`, an inclusive range of days before today. */
const ROUTINES = [
  {
    goal: 'spanish',
    presetKind: 'creative',
    time: '07:15',
    weekdays: [1, 2, 4, 6, 7],
    minutes: 24,
    gapDaysAgo: [17, 23],
    energy: 3,
    titles: [
      'Listening practice',
      'Vocabulary cards',
      'Past tense exercises',
      'Watch the news in Spanish',
    ],
  },
  {
    goal: 'thesis',
    presetKind: 'deep',
    time: '08:10',
    weekdays: [1, 2, 3, 4],
    minutes: 52,
    gapDaysAgo: [44, 53],
    energy: 4,
    titles: [
      'Outline the chapter',
      'Draft the literature review',
      'Code the interviews',
      'Tidy the references',
      'Revise the introduction',
    ],
  },
  {
    goal: 'thesis',
    presetKind: 'deep',
    time: '14:30',
    weekdays: [1, 3, 5],
    minutes: 42,
    gapDaysAgo: [30, HISTORY_DAY_COUNT],
    energy: 2,
    titles: ['Go through the feedback', 'Redraw the figures'],
  },
  {
    goal: 'running',
    presetKind: 'creative',
    time: '17:45',
    weekdays: [2, 6],
    minutes: 30,
    gapDaysAgo: [45, 51],
    energy: 3,
    titles: ['Intervals in the park', 'Steady run', 'Hill repeats'],
  },
  {
    goal: 'course',
    presetKind: 'deep',
    time: '19:30',
    weekdays: [3, 7],
    minutes: 45,
    energy: 3,
    gapDaysAgo: [0, 35],
    titles: ['Watch the next lesson', 'Do the ledger exercises'],
  },
] as const;

/** Adds Saved Starts, and a finished session with its completed task for each past routine. */
export function addSessions(batch: SeedBatch, goalIds: SeedGoalIds, presets: Preset[]): void {
  function getPreset(kind: Preset['kind']): Preset {
    const preset = presets.find((candidate) => candidate.kind === kind);
    if (!preset) throw new Error(`presets has no preset of kind ${kind}`);
    return preset;
  }

  batch.addRow('savedStart', {
    label: 'Morning pages',
    presetId: getPreset('deep').id,
    goalId: goalIds.thesis,
    order: 0,
  });
  batch.addRow('savedStart', {
    label: 'Spanish drill',
    presetId: getPreset('creative').id,
    goalId: goalIds.spanish,
    order: 1,
  });
  batch.addRow('savedStart', { label: 'Clear e-mail', presetId: getPreset('admin').id, order: 2 });

  for (let daysAgo = HISTORY_DAY_COUNT; daysAgo >= 0; daysAgo -= 1) {
    const date = batch.getDate(-daysAgo);
    for (const [routineIndex, routine] of ROUTINES.entries()) {
      const [minGapDaysAgo, maxGapDaysAgo] = routine.gapDaysAgo;
      if (daysAgo >= minGapDaysAgo && daysAgo <= maxGapDaysAgo) continue;

      // Varies from 0 to 16 without a random source, so that every run gives the same history.
      const variation = (daysAgo * daysAgo + daysAgo * 5 + routineIndex * 16 + 11) % 17;
      const isSkipped = variation === 0;
      if (isSkipped || !routine.weekdays.some((weekday) => weekday === getIsoWeekday(date)))
        continue;

      const startedAt = getZonedInstant(date, routine.time, batch.timeZone);
      const endedAt = new Date(startedAt.getTime() + (routine.minutes + variation - 8) * 60_000);
      if (endedAt > batch.now) continue;

      const preset = getPreset(routine.presetKind);
      const taskId = batch.addRow('task', {
        title: routine.titles[daysAgo % routine.titles.length] ?? routine.titles[0],
        goalId: goalIds[routine.goal],
        plannedDate: date,
        status: 'done',
        completedAt: endedAt.toISOString(),
        order: 20 + routineIndex,
      });
      batch.addRow('focusSession', {
        taskId,
        presetId: preset.id,
        plannedMin: preset.durationMin,
        state: 'finished',
        startedAt: startedAt.toISOString(),
        endedAt: endedAt.toISOString(),
        energy: routine.energy + (variation % 2),
        source: 'phone',
      });
    }
  }
}
