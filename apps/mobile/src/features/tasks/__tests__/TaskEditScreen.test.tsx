import { randomUUID } from 'node:crypto';

import {
  buildGoal,
  buildLifeArea,
  buildProject,
  buildTask,
  TEST_USER_ID,
} from '@longarc/core/test/builders';
import { receiveRow, renderRoutes } from '@test/renderScreen';
import { createSignedInApp } from '@test/testApp';
import { pressButton, pressControl } from '@test/userActions';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { selectTaskSummaries } from '@/data/repositories/taskSummaries';

import { TaskEditScreen } from '../editor/TaskEditScreen';

const lifeArea = buildLifeArea();
const goal = buildGoal({ lifeAreaId: lifeArea.id });
const sharedProject = buildProject({ teamId: randomUUID() });
const task = buildTask();

async function renderEditor(overrides = {}) {
  const app = await createSignedInApp({
    rows: {
      lifeArea: [lifeArea],
      goal: [goal],
      project: [sharedProject],
      task: [{ ...task, ...overrides }],
    },
  });
  await renderRoutes(app, { 'task/[id]': TaskEditScreen }, `/task/${task.id}`);
  await screen.findByLabelText('Title');
  return {
    ...app,
    listTasks: () => app.store.read((context) => selectTaskSummaries(context, undefined)),
  };
}

async function closeEditorWith(buttonName) {
  await pressButton(buttonName);
  await waitFor(() => expect(screen.queryAllByLabelText('Title').length).toBe(0));
}

it.each([
  { cause: 'a blank title', title: ' ', expectedMessage: 'Give the task a title.' },
  {
    cause: 'a 201-character title',
    title: 'a'.repeat(201),
    expectedMessage: 'Use at most 200 characters.',
  },
])('refuses $cause and keeps what was typed', async ({ title, expectedMessage }) => {
  await renderEditor();
  await userEvent.paste(screen.getByLabelText('Title'), title);

  await pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveProp('value', title);
});

it('keeps a field that another device changed while the editor was open', async () => {
  const app = await renderEditor();
  await userEvent.paste(screen.getByLabelText('Title'), 'Renamed');
  await receiveRow(app, 'task', { ...task, estimateMin: 45 });

  await closeEditorWith('Save');

  expect(await app.listTasks()).toMatchObject([{ title: 'Renamed', estimateMin: 45 }]);
});

it('saves the edit as a new task after another device deleted the task', async () => {
  const app = await renderEditor();
  await userEvent.paste(screen.getByLabelText('Title'), 'Renamed');
  await receiveRow(app, 'task', { ...task, deleted: true });

  await closeEditorWith('Save as new');

  expect(await app.listTasks()).toMatchObject([{ title: 'Renamed' }]);
});

it('fills in the life area of a selected goal', async () => {
  const app = await renderEditor();

  await pressButton('Goal, None');
  await pressControl('radio', /^Thesis draft/);
  await closeEditorWith('Save');

  expect(await app.listTasks()).toMatchObject([{ goalId: goal.id, lifeAreaId: lifeArea.id }]);
});

it('clears the assignee when the task leaves its shared project', async () => {
  const app = await renderEditor({ projectId: sharedProject.id, assigneeId: TEST_USER_ID });

  await pressButton(`Project, ${sharedProject.name}`);
  await pressControl('radio', 'No project');
  await closeEditorWith('Save');

  expect(await app.listTasks()).toMatchObject([{ projectId: null, assigneeId: null }]);
});

it('restores a deleted task with Undo', async () => {
  const app = await renderEditor();
  await closeEditorWith('Delete task');
  expect(await app.listTasks()).toEqual([]);

  await pressButton('Undo');

  await waitFor(async () => expect(await app.listTasks()).toMatchObject([{ id: task.id }]));
});
