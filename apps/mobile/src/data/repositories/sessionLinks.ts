import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import type { FocusSession } from '@longarc/core/rows/focusSession';
import type { Task } from '@longarc/core/rows/task';
import { and, desc, eq, or, sql } from 'drizzle-orm';

import { containsSearchTerm } from '../db/conditions';
import type { ReadContext } from '../db/localStore';
import { findStoredRows } from '../db/storedRows';
import { tasks } from '../db/syncedTables';
import { findRow } from './rows';
import { hasTaskStatus, listTaskSummariesByIds, type TaskSummary } from './taskSummaries';

const TASK_OPTION_LIMIT = 40;

export type SessionLinks = Pick<FocusSession, 'taskId' | 'goalId'>;

export interface SessionLinkDetails {
  taskTitle: string | null;
  /** The linked goal, else the goal of the task. A deleted goal is skipped. */
  resolvedGoalId: string | null;
  goalTitle: string | null;
  /** The colour of the goal's life area, else of the task's, else of its project's. */
  color: string | null;
}

/** Returns the names and colour to show for the task and goal of a session or Saved Start. */
export async function describeSessionLinks(
  context: ReadContext,
  { taskId, goalId }: SessionLinks,
): Promise<SessionLinkDetails> {
  async function findLinkedRow<Table extends 'goal' | 'project' | 'lifeArea'>(
    table: Table,
    id: string | null | undefined,
  ) {
    return id ? findRow(context, table, id) : null;
  }

  const [task] = taskId ? await findStoredRows(context, 'task', [taskId]) : [];
  const goal = (await findLinkedRow('goal', goalId)) ?? (await findLinkedRow('goal', task?.goalId));
  const lifeAreaId =
    goal?.lifeAreaId ??
    task?.lifeAreaId ??
    (await findLinkedRow('project', task?.projectId))?.lifeAreaId;
  return {
    taskTitle: task?.title ?? null,
    resolvedGoalId: goal?.id ?? null,
    goalTitle: goal?.title ?? null,
    color: (await findLinkedRow('lifeArea', lifeAreaId))?.color ?? null,
  };
}

/**
 * Returns what stored links mean for a session that starts now. A repeating task is followed to its
 * open occurrence. Any other task that is done or deleted is dropped, and leaves its goal behind.
 */
export async function resolveCurrentLinks(
  context: ReadContext,
  links: SessionLinks,
): Promise<SessionLinks> {
  const [task] = links.taskId ? await findStoredRows(context, 'task', [links.taskId]) : [];
  const taskId = task ? await findOpenOccurrenceId(context, task) : null;
  const goalId = links.goalId ?? (taskId ? null : task?.goalId);
  const goal = goalId ? await findRow(context, 'goal', goalId) : null;
  return { taskId, goalId: goal?.id ?? null };
}

/** Lists the open tasks, today's first. A search also finds done tasks, the latest first. */
export async function listLinkableTasks(
  context: ReadContext,
  searchTerm: string,
  today: CalendarDate,
): Promise<TaskSummary[]> {
  const isOpen = eq(tasks.status, 'open');
  const rows = await context.db
    .select({ id: tasks.id })
    .from(tasks)
    .where(
      and(eq(tasks.deleted, false), containsSearchTerm(tasks.searchText, searchTerm) ?? isOpen),
    )
    .orderBy(
      desc(isOpen),
      desc(tasks.completedAt),
      sql`${tasks.plannedDate} IS NOT ${today}`,
      sql`coalesce(${tasks.plannedDate}, ${tasks.dueDate}) NULLS LAST`,
      tasks.order,
    )
    .limit(TASK_OPTION_LIMIT);
  return listTaskSummariesByIds(
    context,
    rows.map(({ id }) => id),
  );
}

/** Returns the id of `task` while it is open, else that of the open occurrence of its series. */
async function findOpenOccurrenceId({ db }: ReadContext, task: Task): Promise<string | null> {
  if (task.status === 'open' && !task.deleted) return task.id;
  const seriesId = task.seriesId ?? task.id;
  const isOpen = hasTaskStatus('open');
  const occurrence = await db
    .select({ id: tasks.id })
    .from(tasks)
    .where(or(and(eq(tasks.seriesId, seriesId), isOpen), and(eq(tasks.id, seriesId), isOpen)))
    .get();
  return occurrence?.id ?? null;
}
