import type { FocusSession } from '@longarc/core/rows/focusSession';

import type { ReadContext } from '../db/localStore';
import { findStoredRows } from '../db/storedRows';
import { findRow } from './rows';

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
