import { randomUUID } from 'node:crypto';

import { deriveNextOccurrenceId } from '@longarc/core/sync/derivedIds';
import {
  buildFinishedSession,
  buildGoal,
  buildProject,
  buildTask,
} from '@longarc/core/test/builders';
import { createSignedInApp } from '@test/testApp';

import { findRow } from '../rows';
import { createTask, planTasks, setTaskPositions, updateTask } from '../tasks';
import { listDayTasks } from '../today';

const TODAY = '2027-01-14';
const repeat = { type: 'monthly', dayOfMonth: 1 };

describe('createTask', () => {
  it('sorts the task after all others', async () => {
    const { runWrite } = await createSignedInApp({ rows: { task: [buildTask({ order: 7 })] } });

    expect((await runWrite(createTask, { title: 'Call the bank' })).order).toBe(8);
  });

  it('takes the life area of the goal', async () => {
    const goal = buildGoal();
    const { runWrite } = await createSignedInApp({ rows: { goal: [goal] } });

    const task = await runWrite(createTask, { title: 'Outline', goalId: goal.id });

    expect(task.lifeAreaId).toBe(goal.lifeAreaId);
  });
});

describe('updateTask', () => {
  const [oldGoal, newGoal] = [buildGoal(), buildGoal()];
  const task = buildTask({ goalId: oldGoal.id, repeat });

  it.each([
    { subject: 'moves a session without', goalId: null, expectedGoalId: newGoal.id },
    { subject: 'keeps a session with', goalId: oldGoal.id, expectedGoalId: oldGoal.id },
  ])(
    '$subject its own goalId when the goal of the task changes',
    async ({ goalId, expectedGoalId }) => {
      const session = buildFinishedSession({ taskId: task.id, goalId, resolvedGoalId: oldGoal.id });
      const { runWrite, runRead } = await createSignedInApp({
        rows: { task: [task], focusSession: [session] },
      });

      await runWrite(updateTask, { id: task.id, patch: { goalId: newGoal.id } });

      expect((await runRead(findRow, 'focusSession', session.id)).resolvedGoalId).toBe(
        expectedGoalId,
      );
    },
  );

  it('copies an edit to the next occurrence when the same patch completes the task', async () => {
    const { runWrite, runRead } = await createSignedInApp({ rows: { task: [task] } });

    await runWrite(updateTask, { id: task.id, patch: { title: 'Renamed', status: 'done' } });

    expect((await runRead(findRow, 'task', deriveNextOccurrenceId(task.id))).title).toBe('Renamed');
  });

  it('refuses a deleted task', async () => {
    const { runWrite } = await createSignedInApp({ rows: { task: [{ ...task, deleted: true }] } });

    await expect(
      runWrite(updateTask, { id: task.id, patch: { title: 'Renamed' } }),
    ).rejects.toThrow('was deleted');
  });
});

describe('a shared task', () => {
  const teamId = randomUUID();
  const [project, siblingProject] = [buildProject({ teamId }), buildProject({ teamId })];
  const ownTask = buildTask({ projectId: project.id });
  const teammateTask = buildTask({ projectId: project.id, ownerId: randomUUID() });
  const rows = { project: [project, siblingProject], task: [ownTask, teammateTask] };

  it.each([
    ['createTask', createTask, { title: 'Report', projectId: project.id, repeat }],
    ['updateTask', updateTask, { id: ownTask.id, patch: { repeat } }],
  ])('is refused a repeat rule by %s', async (_, operation, variables) => {
    const { runWrite } = await createSignedInApp({ rows });

    await expect(runWrite(operation, variables)).rejects.toThrow('can’t repeat');
  });

  it('cannot be moved out of its team by another member', async () => {
    const { runWrite, runRead } = await createSignedInApp({ rows });

    const move = runWrite(updateTask, { id: teammateTask.id, patch: { projectId: null } });

    await expect(move).rejects.toThrow('Only the person who created');
    expect(await runRead(findRow, 'task', teammateTask.id)).toEqual(teammateTask);
  });

  it.each([
    ['out of its team by its creator', ownTask.id, null],
    ['within its team by another member', teammateTask.id, siblingProject.id],
  ])('can be moved %s', async (_, id, projectId) => {
    const { runWrite, runRead } = await createSignedInApp({ rows });

    await runWrite(updateTask, { id, patch: { projectId } });

    expect((await runRead(findRow, 'task', id)).projectId).toBe(projectId);
  });
});

describe('planTasks', () => {
  const plannedTask = buildTask({ plannedDate: TODAY, order: 5 });
  const earlierTask = buildTask({ plannedDate: '2027-01-12', order: 1 });
  const dueTask = buildTask({ dueDate: TODAY, order: 2 });
  const rows = { task: [plannedTask, earlierTask, dueTask] };
  const plan = { ids: [dueTask.id, earlierTask.id], plannedDate: TODAY };

  it('appends the tasks to the plan in the order of ids', async () => {
    const { runWrite, runRead } = await createSignedInApp({ rows });

    await runWrite(planTasks, plan);

    const { planned } = await runRead(listDayTasks, TODAY, 'UTC');
    expect(planned.map(({ id }) => id)).toEqual([plannedTask.id, ...plan.ids]);
  });

  it('returns the positions that undo it', async () => {
    const { runWrite, runRead } = await createSignedInApp({ rows });

    await runWrite(setTaskPositions, await runWrite(planTasks, plan));

    expect((await runRead(listDayTasks, TODAY, 'UTC')).unplanned).toMatchObject([
      { plannedDate: '2027-01-12', order: 1 },
      { plannedDate: null, order: 2 },
    ]);
  });
});
