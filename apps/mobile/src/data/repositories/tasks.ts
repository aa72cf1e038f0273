import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import type { Task } from '@longarc/core/rows/task';
import { and, eq, isNull } from 'drizzle-orm';

import { translate } from '@/i18n/translate';

import type { ReadContext, Transaction } from '../db/localStore';
import { findStoredRows } from '../db/storedRows';
import { focusSessions } from '../db/syncedTables';
import { UserError } from '../userError';
import { getNextOrder } from './rowOrder';
import { findRow, insertRow, updateRow, updateRows, type NewRow, type RowPatch } from './rows';
import { setTaskStatus } from './taskStatus';

/** A task's position in the user's own plan. */
type TaskPosition = Pick<Task, 'id' | 'order'> & Partial<Pick<Task, 'plannedDate'>>;

/** Creates a task that sorts after all others. Without a `lifeAreaId` it takes that of its goal. */
export async function createTask(transaction: Transaction, values: NewRow<'task'>): Promise<Task> {
  if (values.repeat && (await findTeamId(transaction, values.projectId)))
    throw new UserError(translate('tasks.errors.sharedRepeat'));

  const goal = values.goalId ? await findRow(transaction, 'goal', values.goalId) : null;
  return insertRow(transaction, 'task', {
    order: await getNextOrder(transaction, 'task'),
    ...values,
    lifeAreaId: values.lifeAreaId ?? goal?.lifeAreaId,
  });
}

/**
 * Applies `patch`. A new goal also receives the task's sessions that have no goal of their own, and
 * `status` is set last, so that a next occurrence copies the edited fields.
 */
export async function updateTask(
  transaction: Transaction,
  { id, patch }: { id: string; patch: RowPatch<'task'> },
): Promise<void> {
  const previousTask = await findRow(transaction, 'task', id);
  if (!previousTask) throw new UserError(translate('tasks.errors.deleted'));

  const { status, ...fields } = patch;
  const task = await updateRow(transaction, 'task', id, fields);
  await checkSharingRules(transaction, previousTask, task);
  if (task.goalId !== previousTask.goalId) await updateSessionGoals(transaction, task);
  if (status) await setTaskStatus(transaction, { id, status });
}

/** Appends the tasks to the plan of `plannedDate`, and returns their previous positions. */
export async function planTasks(
  transaction: Transaction,
  { ids, plannedDate }: { ids: string[]; plannedDate: CalendarDate | null },
): Promise<TaskPosition[]> {
  const previousTasks = await findStoredRows(transaction, 'task', ids);
  const firstOrder = await getNextOrder(transaction, 'task');
  await setTaskPositions(
    transaction,
    ids.map((id, index) => ({ id, plannedDate, order: firstOrder + index })),
  );
  return previousTasks;
}

export async function setTaskPositions(
  transaction: Transaction,
  positions: TaskPosition[],
): Promise<void> {
  for (const { id, order, plannedDate } of positions)
    await updateRow(transaction, 'task', id, { order, plannedDate });
}

async function findTeamId(context: ReadContext, projectId?: string | null): Promise<string | null> {
  const project = projectId ? await findRow(context, 'project', projectId) : null;
  return project?.teamId ?? null;
}

/** Throws a `UserError` for an edit that the server would reject. */
async function checkSharingRules(context: ReadContext, previousTask: Task, task: Task) {
  const previousTeamId = await findTeamId(context, previousTask.projectId);
  const teamId = await findTeamId(context, task.projectId);
  if (teamId && task.repeat) throw new UserError(translate('tasks.errors.sharedRepeat'));
  if (previousTeamId && teamId !== previousTeamId && task.ownerId !== context.userId)
    throw new UserError(translate('tasks.errors.notCreator'));
}

async function updateSessionGoals(transaction: Transaction, task: Task): Promise<void> {
  const sessions = await transaction.db
    .select({ id: focusSessions.id })
    .from(focusSessions)
    .where(and(eq(focusSessions.taskId, task.id), isNull(focusSessions.goalId)));
  const sessionIds = sessions.map(({ id }) => id);
  await updateRows(transaction, 'focusSession', sessionIds, { resolvedGoalId: task.goalId });
}
