import { syncedTableSchema } from '@longarc/core/sync/tables';
import {
  buildFinishedSession,
  buildGoal,
  buildHabit,
  buildHabitLog,
  buildJournalEntry,
  buildLifeArea,
  buildTask,
} from '@longarc/core/test/builders';
import { createSignedInApp } from '@test/testApp';
import Papa from 'papaparse';

import { insertRow } from '@/data/repositories/rows';

import { shareExport } from '../shareExport';

const MULTI_PAGE_ROW_COUNT = 1_100;

const buildRows = (buildRow) => Array.from({ length: MULTI_PAGE_ROW_COUNT }, () => buildRow());
const listSortedIds = (rows) => rows.map(({ id }) => id).sort();

async function exportFile({ account, dependencies }, kind) {
  await shareExport(account, kind);
  return dependencies.fileSharing.sharedFiles.at(-1);
}

async function exportJson(app) {
  return JSON.parse((await exportFile(app, 'everything')).text);
}

async function exportCsvRows(app, kind) {
  return Papa.parse((await exportFile(app, kind)).text, { header: true, skipEmptyLines: true })
    .data;
}

describe('the JSON export', () => {
  it('has a version and an array for every synced table', async () => {
    const json = await exportJson(await createSignedInApp());

    expect(json).toEqual({
      format: 'longarc',
      version: 1,
      exportedAt: '2027-01-14T09:00:00.000Z',
      ...Object.fromEntries(syncedTableSchema.options.map((table) => [table, expect.any(Array)])),
    });
  });

  it('holds rows exactly as they sync', async () => {
    const rows = {
      task: [buildTask({ title: '=1+1', tags: ['café'] })],
      journalEntry: [buildJournalEntry({ text: 'One "line"\nAnother' })],
    };

    const { task, journalEntry } = await exportJson(await createSignedInApp({ rows }));

    expect({ task, journalEntry }).toEqual(rows);
  });

  it('includes an edit made offline', async () => {
    const app = await createSignedInApp();
    app.dependencies.network.setConnected(false);
    await app.store.write((transaction) => insertRow(transaction, 'task', { title: 'Unsynced' }));

    expect((await exportJson(app)).task).toMatchObject([{ title: 'Unsynced' }]);
  });

  it('writes a long table in pages of 500 rows', async () => {
    const app = await createSignedInApp({ rows: { task: buildRows(buildTask) } });

    const { chunks, text } = await exportFile(app, 'everything');

    expect(chunks.map((chunk) => chunk.match(/"title"/g)?.length).filter(Boolean)).toEqual([
      500, 500, 100,
    ]);
    expect(JSON.parse(text).task).toHaveLength(MULTI_PAGE_ROW_COUNT);
  });
});

describe('a CSV export', () => {
  it.each(['=1+1', '+44 20', '-2', '@home', ' =1+1', '=1+1\nsecond line'])(
    'keeps %j as text',
    async (notes) => {
      const app = await createSignedInApp({ rows: { task: [buildTask({ notes })] } });

      expect(await exportCsvRows(app, 'tasks')).toMatchObject([{ notes: `'${notes}` }]);
    },
  );

  it('preserves commas, quotes and line breaks', async () => {
    const values = { title: 'Read "Ulysses", again', notes: 'Première\n第二' };
    const app = await createSignedInApp({ rows: { task: [buildTask(values)] } });

    expect(await exportCsvRows(app, 'tasks')).toMatchObject([values]);
  });

  it('leaves out deleted rows', async () => {
    const app = await createSignedInApp({ rows: { task: [buildTask({ deleted: true })] } });

    expect(await exportCsvRows(app, 'tasks')).toEqual([]);
  });

  it('has a header when there are no rows', async () => {
    expect(await exportFile(await createSignedInApp(), 'habitLogs')).toMatchObject({
      name: 'longarc-habit-logs-2027-01-14.csv',
      text: '\uFEFFdate,habit,kind,value,unit,skipped,source,id\r\n',
    });
  });

  it('names the task, goal and life area of a session', async () => {
    const lifeArea = buildLifeArea();
    const goal = buildGoal({ lifeAreaId: lifeArea.id });
    const task = buildTask();
    const session = buildFinishedSession({ taskId: task.id, goalId: goal.id });
    const app = await createSignedInApp({
      rows: { lifeArea: [lifeArea], goal: [goal], task: [task], focusSession: [session] },
    });

    expect(await exportCsvRows(app, 'sessions')).toMatchObject([
      { task: task.title, goal: goal.title, lifeArea: lifeArea.name, focusedSec: '1800' },
    ]);
  });

  it('dates a session in the profile’s time zone', async () => {
    const app = await createSignedInApp({
      profile: { timezone: 'America/Chicago' },
      rows: { focusSession: [buildFinishedSession({ startedAt: '2027-01-11T05:50:00.000Z' })] },
    });

    expect(await exportCsvRows(app, 'sessions')).toMatchObject([
      { date: '2027-01-10', startTime: '23:50' },
    ]);
  });

  const habit = buildHabit();
  it.each([
    { kind: 'sessions', table: 'focusSession', buildRow: buildFinishedSession },
    { kind: 'tasks', table: 'task', buildRow: buildTask },
    { kind: 'habitLogs', table: 'habitLog', buildRow: () => buildHabitLog({ habitId: habit.id }) },
  ])('of $kind holds each row once across pages', async ({ kind, table, buildRow }) => {
    const rows = buildRows(buildRow);
    const app = await createSignedInApp({ rows: { habit: [habit], [table]: rows } });

    expect(listSortedIds(await exportCsvRows(app, kind))).toEqual(listSortedIds(rows));
  });
});

it('deletes exported files at sign-out', async () => {
  const app = await createSignedInApp();
  await exportFile(app, 'everything');

  await app.auth.signOut();

  expect(app.dependencies.fileSharing.sharedFiles).toEqual([]);
});
