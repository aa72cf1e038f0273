import { sumBy } from '@longarc/core/collections';
import { getWeekStart } from '@longarc/core/dates/calendarDate';
import {
  buildFinishedSession,
  buildGoal,
  buildHabit,
  buildLifeArea,
  buildProject,
  buildTask,
} from '@longarc/core/test/builders';
import { createSignedInApp } from '@test/testApp';
import fc from 'fast-check';

import { replaceStoredRows } from '../../db/storedRows';
import { focusSessions } from '../../db/syncedTables';
import { readDayActivity } from '../dayActivity';
import { readWeekFocus } from '../weekFocus';
import { readWeeklyReview } from '../weeklyReview';

const TODAY = '2027-01-14';
const lifeAreas = ['Study', 'Health', 'Work'].map((name) => buildLifeArea({ name }));
const goals = lifeAreas.map(({ id }) => buildGoal({ lifeAreaId: id }));

async function readReview(rows, weekStart = '2027-01-11', timeZone = 'UTC') {
  const { store } = await createSignedInApp({ rows });
  return store.read((context) => readWeeklyReview(context, weekStart, TODAY, timeZone));
}

const sumMinutes = (parts) => sumBy(parts, ({ minutes }) => minutes);

it('counts a session on the local date on which it started', async () => {
  const focusSession = [buildFinishedSession({ startedAt: '2027-01-10T23:50:00-06:00' })];

  const { focus } = await readReview({ focusSession }, '2027-01-04', 'America/Chicago');

  expect(focus.days.map(({ minutes }) => minutes)).toEqual([0, 0, 0, 0, 0, 0, 30]);
});

it('keeps the week of New Year together', async () => {
  const focusSession = [
    buildFinishedSession({ startedAt: '2026-12-31T10:00:00Z', focusedSec: 1_800 }),
    buildFinishedSession({ startedAt: '2027-01-02T10:00:00Z', focusedSec: 2_700 }),
  ];

  expect((await readReview({ focusSession }, '2026-12-28')).focus.minutes).toBe(75);
});

it('counts no abandoned or deleted session', async () => {
  const focusSession = [
    buildFinishedSession({ state: 'abandoned', focusedSec: 40 }),
    buildFinishedSession({ deleted: true }),
  ];

  expect((await readReview({ focusSession })).focus.lifeAreas).toEqual([]);
});

it('takes the life area from the goal, else the task, else the project', async () => {
  const project = buildProject({ lifeAreaId: lifeAreas[2].id });
  const healthTask = buildTask({ projectId: project.id, lifeAreaId: lifeAreas[1].id });
  const projectTask = buildTask({ projectId: project.id });

  const { focus } = await readReview({
    lifeArea: lifeAreas,
    goal: goals,
    project: [project],
    task: [healthTask, projectTask],
    focusSession: [
      buildFinishedSession({ focusedSec: 240, taskId: healthTask.id, goalId: goals[0].id }),
      buildFinishedSession({ focusedSec: 180, taskId: healthTask.id }),
      buildFinishedSession({ focusedSec: 120, taskId: projectTask.id }),
      buildFinishedSession({ focusedSec: 60 }),
    ],
  });

  expect(focus.lifeAreas).toMatchObject([
    { lifeArea: { name: 'Study' }, minutes: 4 },
    { lifeArea: { name: 'Health' }, minutes: 3 },
    { lifeArea: { name: 'Work' }, minutes: 2 },
    { lifeArea: null, minutes: 1 },
  ]);
});

it('compares a week in progress with the same days of the week before', async () => {
  const focusSession = ['2027-01-07T10:00:00Z', '2027-01-08T10:00:00Z'].map((startedAt) =>
    buildFinishedSession({ startedAt }),
  );

  expect((await readReview({ focusSession })).comparison).toEqual({
    dayCount: 4,
    previousMinutes: 30,
  });
});

it('leaves later sessions out of the goal delta of an earlier week', async () => {
  const goal = buildGoal({ status: 'achieved' });
  const focusSession = [
    buildFinishedSession({ goalId: goal.id, startedAt: '2027-01-01T10:00:00Z', focusedSec: 600 }),
    buildFinishedSession({ goalId: goal.id, startedAt: '2027-01-05T10:00:00Z', focusedSec: 900 }),
    buildFinishedSession({ goalId: goal.id, startedAt: '2027-01-12T10:00:00Z', focusedSec: 3_000 }),
  ];

  const { goalDeltas } = await readReview({ goal: [goal], focusSession }, '2027-01-04');

  expect(goalDeltas).toMatchObject([{ earlierSec: 600, gainedSec: 900 }]);
});

it('lists a goal without time only if it is active and existed in that week', async () => {
  const goal = [
    goals[0],
    buildGoal({ status: 'archived' }),
    buildGoal({ createdAt: '2027-01-12T10:00:00Z' }),
  ];

  expect((await readReview({ goal }, '2027-01-04')).goalDeltas).toMatchObject([
    { id: goals[0].id },
  ]);
});

it.each([
  ['keeps an archived habit in an earlier week', '2027-01-04', 1],
  ['leaves a habit out of the week in which it was archived', '2027-01-11', 0],
])('%s', async (_description, weekStart, rowCount) => {
  const habit = [buildHabit({ archived: true, updatedAt: '2027-01-12T10:00:00.000Z' })];

  expect((await readReview({ habit }, weekStart)).habitCompletions).toHaveLength(rowCount);
});

it('leaves a task that a teammate completed out of the day', async () => {
  const completion = { status: 'done', completedAt: '2027-01-14T08:00:00Z' };
  const task = [
    buildTask(completion),
    buildTask({ ...completion, assigneeId: crypto.randomUUID() }),
  ];
  const { store } = await createSignedInApp({ rows: { task } });

  const { doneTasks } = await store.read((context) => readDayActivity(context, TODAY, 'UTC'));

  expect(doneTasks).toMatchObject([{ id: task[0].id }]);
});

it.each([
  ['Europe/Berlin', '2027-03-22'],
  ['America/Chicago', '2026-10-26'],
  ['America/Santiago', '2026-08-31'],
  ['Australia/Lord_Howe', '2027-03-29'],
  ['Pacific/Auckland', '2026-12-28'],
])(
  'keeps days, life areas and total in agreement in %s, week of %s',
  async (timeZone, weekStart) => {
    const { store } = await createSignedInApp({ rows: { lifeArea: lifeAreas, goal: goals } });
    const isoDateFormat = new Intl.DateTimeFormat('sv', { timeZone });
    const getStartDate = ({ startedAt }) => isoDateFormat.format(new Date(startedAt));
    const sumExactMinutes = (sessions) => sumBy(sessions, ({ focusedSec }) => focusedSec) / 60;
    const sessionArbitrary = fc.record({
      // Any quarter of an hour from a day before the week to a day after it.
      startedAt: fc
        .integer({ min: -96, max: 8 * 96 })
        .map((index) => new Date(Date.parse(weekStart) + index * 900_000).toISOString()),
      focusedSec: fc.integer({ min: 60, max: 10_800 }),
      goalId: fc.constantFrom(null, ...goals.map(({ id }) => id)),
    });

    const property = fc.asyncProperty(
      fc.array(sessionArbitrary, { size: 'medium' }),
      async (sessions) => {
        const focus = await store.write(async (transaction) => {
          await transaction.db.delete(focusSessions);
          await replaceStoredRows(transaction, 'focusSession', sessions.map(buildFinishedSession));
          return readWeekFocus(transaction, weekStart, timeZone);
        });

        const weekSessions = sessions.filter(
          (session) => getWeekStart(getStartDate(session)) === weekStart,
        );
        expect(focus.minutes).toBe(Math.floor(sumExactMinutes(weekSessions)));
        expect(sumMinutes(focus.days)).toBe(focus.minutes);
        expect(sumMinutes(focus.lifeAreas)).toBe(focus.minutes);
        for (const day of focus.days) {
          const daySessions = sessions.filter((session) => getStartDate(session) === day.date);
          expect(Math.abs(day.minutes - sumExactMinutes(daySessions))).toBeLessThan(1);
          expect(sumMinutes(day.lifeAreas)).toBe(day.minutes);
        }
      },
    );

    await fc.assert(property, { seed: 20270114, numRuns: 40 });
  },
);
