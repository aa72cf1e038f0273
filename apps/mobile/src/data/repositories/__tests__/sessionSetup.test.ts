import {
  buildFinishedSession,
  buildGoal,
  buildPreset,
  buildSavedStart,
  buildTask,
} from '@longarc/core/test/builders';
import { createSignedInApp } from '@test/testApp';

import { deletePreset, listPresets } from '../presets';
import { reorderRows } from '../rowOrder';
import { createSavedStart, listSavedStarts } from '../savedStarts';
import { listLinkableTasks } from '../sessionLinks';
import { resolveRepeatSetup, resolveTaskSetup } from '../sessionSetup';
import { setTaskStatus } from '../taskStatus';

const goal = buildGoal();
const preset = buildPreset({ durationMin: 25 });
const task = buildTask({ goalId: goal.id });

async function readFromRows(rows, read) {
  const { store } = await createSignedInApp({
    rows: { goal: [goal], preset: [preset], task: [task], ...rows },
  });
  return store.read(read);
}

describe('the play button of a task', () => {
  const readSetup = (rows) => readFromRows(rows, (context) => resolveTaskSetup(context, task.id));

  it('uses the preset of the last session on that task', async () => {
    const setup = await readSetup({
      task: [{ ...task, estimateMin: 15 }],
      focusSession: [buildFinishedSession({ taskId: task.id, presetId: preset.id })],
    });

    expect(setup).toEqual({ presetId: preset.id, plannedMin: 25, taskId: task.id, goalId: null });
  });

  it('uses the estimate before the preset of another task', async () => {
    const setup = await readSetup({
      task: [{ ...task, estimateMin: 10 }],
      focusSession: [buildFinishedSession({ presetId: preset.id })],
    });

    expect(setup.plannedMin).toBe(15);
  });

  it('uses the last used preset without an estimate', async () => {
    const setup = await readSetup({
      focusSession: [buildFinishedSession({ presetId: preset.id })],
    });

    expect(setup.presetId).toBe(preset.id);
  });
});

describe('a Saved Start', () => {
  const savedStart = buildSavedStart({ presetId: preset.id, taskId: task.id });
  const readSetup = async (rows) =>
    (await readFromRows({ savedStart: [savedStart], ...rows }, listSavedStarts))[0].setup;

  it.each([{ status: 'done' }, { deleted: true }])(
    'starts with its preset and goal when its task is %j',
    async (taskValues) => {
      expect(await readSetup({ task: [{ ...task, ...taskValues }] })).toEqual({
        presetId: preset.id,
        plannedMin: 25,
        taskId: null,
        goalId: goal.id,
      });
    },
  );

  it('follows a repeating task to its open occurrence', async () => {
    const repeatingTask = { ...task, repeat: { type: 'weekly', weekdays: [1] } };
    const { store } = await createSignedInApp({
      rows: { task: [repeatingTask], savedStart: [savedStart] },
    });

    await store.write((transaction) => setTaskStatus(transaction, { id: task.id, status: 'done' }));

    const [occurrence] = await store.read((context) =>
      listLinkableTasks(context, '', '2027-01-14'),
    );
    const [{ setup }] = await store.read(listSavedStarts);
    expect(setup.taskId).toBe(occurrence.id);
  });

  it('starts with Deep work when its preset is deleted', async () => {
    expect((await readSetup({ preset: [{ ...preset, deleted: true }] })).plannedMin).toBe(50);
  });

  it('drops a deleted goal', async () => {
    const setup = await readSetup({
      savedStart: [{ ...savedStart, taskId: null, goalId: goal.id }],
      goal: [{ ...goal, deleted: true }],
    });

    expect(setup.goalId).toBeNull();
  });

  it('is added after the others in their dragged order', async () => {
    const rows = [buildSavedStart({ label: 'A' }), buildSavedStart({ label: 'B', order: 1 })];
    const { store } = await createSignedInApp({ rows: { savedStart: rows } });

    await store.write(async (transaction) => {
      await reorderRows(transaction, 'savedStart', [rows[1].id, rows[0].id]);
      await createSavedStart(transaction, { label: 'C', presetId: preset.id });
    });

    expect((await store.read(listSavedStarts)).map(({ label }) => label)).toEqual(['B', 'A', 'C']);
  });
});

it('repeats the one-off length and the task of the last session', async () => {
  const values = { presetId: preset.id, plannedMin: 40, taskId: task.id, goalId: null };

  expect(
    await readFromRows({ focusSession: [buildFinishedSession(values)] }, resolveRepeatSetup),
  ).toEqual(values);
});

it('refuses to delete a built-in preset', async () => {
  const { store } = await createSignedInApp();
  const [{ id }] = await store.read(listPresets);

  await expect(store.write((transaction) => deletePreset(transaction, id))).rejects.toThrow(
    'not deleted',
  );
});

describe('the task picker', () => {
  const tasks = [
    buildTask({ title: 'Undated' }),
    buildTask({ title: 'Overdue', dueDate: '2027-01-10' }),
    buildTask({ title: 'Planned', plannedDate: '2027-01-14' }),
    buildTask({ title: 'Café notes', status: 'done' }),
  ];
  const listTitles = (searchTerm) =>
    readFromRows({ task: tasks }, async (context) =>
      (await listLinkableTasks(context, searchTerm, '2027-01-14')).map(({ title }) => title),
    );

  it('lists open tasks with those planned for today first', async () => {
    expect(await listTitles('')).toEqual(['Planned', 'Overdue', 'Undated']);
  });

  it('finds a done task by search', async () => {
    expect(await listTitles('CAFE')).toEqual(['Café notes']);
  });
});
