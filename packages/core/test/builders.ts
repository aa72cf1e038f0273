import { randomUUID } from 'node:crypto';

import { parseRow, type Row, type RowInput, type SyncedTable } from '../src/sync/tables';

export const TEST_USER_ID = '00000000-0000-4000-8000-000000000001';

const TIMESTAMP = '2027-01-01T00:00:00.000Z';

/** Creates a function that builds a valid row of `table` from `defaults` and its own overrides. */
function createBuilder<Table extends SyncedTable>(
  table: Table,
  defaults: Partial<RowInput<Table>>,
) {
  return (overrides: Partial<Row<Table>> = {}) =>
    parseRow(table, {
      id: randomUUID(),
      ownerId: TEST_USER_ID,
      updatedAt: TIMESTAMP,
      ...defaults,
      ...overrides,
    });
}

export const buildProfile = createBuilder('profile', {
  id: TEST_USER_ID,
  email: 'sam@example.com',
  displayName: 'Sam',
  ageConfirmed: true,
  country: 'GB',
  mode: 'basic',
  timezone: 'UTC',
  createdAt: TIMESTAMP,
});

export const buildLifeArea = createBuilder('lifeArea', { name: 'Study', color: 'indigo' });

export const buildGoal = createBuilder('goal', {
  lifeAreaId: randomUUID(),
  title: 'Thesis draft',
  targetMinutes: 60,
});

export const buildProject = createBuilder('project', { name: 'Website relaunch' });

export const buildTask = createBuilder('task', { title: 'Write the methods section' });

export const buildPreset = createBuilder('preset', { name: 'Reading', durationMin: 25 });

export const buildSavedStart = createBuilder('savedStart', {
  presetId: randomUUID(),
  label: 'Morning pages',
});

export const buildRunningSession = createBuilder('focusSession', {
  plannedMin: 25,
  state: 'running',
  startedAt: '2027-01-14T09:00:00.000Z',
  source: 'phone',
});

/** Builds a session without pauses that ends `focusedSec` after `startedAt`. */
export function buildFinishedSession(overrides: Partial<Row<'focusSession'>> = {}) {
  const { startedAt = '2027-01-14T07:00:00.000Z', focusedSec = 1_800, goalId = null } = overrides;
  const endedAt = new Date(Date.parse(startedAt) + focusedSec * 1_000).toISOString();
  return buildRunningSession({
    state: 'finished',
    startedAt,
    focusedSec,
    endedAt,
    stateChangedAt: endedAt,
    resolvedGoalId: goalId,
    ...overrides,
  });
}

export const buildHabit = createBuilder('habit', {
  name: 'Stretch',
  kind: 'build',
  type: 'check',
  target: 1,
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  startDate: '2027-01-04',
});

export const buildHabitLog = createBuilder('habitLog', {
  habitId: randomUUID(),
  date: '2027-01-14',
  value: 1,
  source: 'manual',
});

export const buildJournalEntry = createBuilder('journalEntry', {
  date: '2027-01-14',
  type: 'daily',
  text: 'A steady day.',
});
