import {
  buildFinishedSession,
  buildProject,
  buildTask,
  TEST_USER_ID,
} from '@longarc/core/test/builders';
import { createSignedInApp } from '@test/testApp';

import { deleteProject, restoreProject } from '../projects';
import {
  findProjectDetail,
  listProjectProgress,
  listProjects,
  listProjectTasks,
} from '../projectSummaries';

const project = buildProject();
const buildProjectTask = (values = {}) => buildTask({ projectId: project.id, ...values });

async function createStore(rows) {
  return (await createSignedInApp({ rows: { project: [project], ...rows } })).store;
}

async function listTaskTitles(store, limit = 10) {
  const tasks = await store.read((context) => listProjectTasks(context, project.id, limit));
  return tasks.map(({ title }) => title);
}

it('counts only the project’s own undeleted tasks', async () => {
  const store = await createStore({
    task: [
      buildProjectTask(),
      buildProjectTask({ assigneeId: TEST_USER_ID }),
      buildProjectTask({ status: 'done' }),
      buildProjectTask({ deleted: true }),
      buildTask(),
    ],
  });

  expect(await store.read(listProjectProgress)).toMatchObject([
    { openTaskCount: 2, doneTaskCount: 1, ownTaskCount: 1 },
  ]);
});

it('sorts projects by name in any letter case, archived ones last', async () => {
  const store = await createStore({
    project: [
      buildProject({ name: 'Attic', archived: true }),
      buildProject({ name: 'Website' }),
      buildProject({ name: 'garden' }),
    ],
  });

  expect((await store.read(listProjects)).map(({ name }) => name)).toEqual([
    'garden',
    'Website',
    'Attic',
  ]);
});

it('includes the sessions of deleted tasks in the focused time', async () => {
  const task = buildProjectTask({ deleted: true });
  const store = await createStore({
    task: [task],
    focusSession: [buildFinishedSession({ taskId: task.id }), buildFinishedSession()],
  });

  expect((await store.read((context) => findProjectDetail(context, project.id))).focusedSec).toBe(
    1_800,
  );
});

it('lists open tasks by due date before completed ones, up to the limit', async () => {
  const store = await createStore({
    task: [
      buildProjectTask({
        title: 'Done earlier',
        status: 'done',
        completedAt: '2027-01-10T09:00:00.000Z',
      }),
      buildProjectTask({ title: 'Done', status: 'done', completedAt: '2027-01-12T09:00:00.000Z' }),
      buildProjectTask({ title: 'Undated' }),
      buildProjectTask({ title: 'Due', dueDate: '2027-01-20' }),
    ],
  });

  expect(await listTaskTitles(store, 3)).toEqual(['Due', 'Undated', 'Done']);
});

it('deletes the tasks with the project', async () => {
  const store = await createStore({ task: [buildProjectTask()] });

  await store.write((transaction) => deleteProject(transaction, project.id));

  expect(await listTaskTitles(store)).toEqual([]);
});

it('restores only the tasks that were deleted with the project', async () => {
  const store = await createStore({
    task: [buildProjectTask({ title: 'Kept' }), buildProjectTask({ deleted: true })],
  });
  const deletion = await store.write((transaction) => deleteProject(transaction, project.id));

  await store.write((transaction) => restoreProject(transaction, deletion));

  expect(await listTaskTitles(store)).toEqual(['Kept']);
});
