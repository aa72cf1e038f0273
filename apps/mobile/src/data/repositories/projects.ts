import type { Project } from '@longarc/core/rows/project';
import { and, eq } from 'drizzle-orm';

import type { Transaction } from '../db/localStore';
import { tasks } from '../db/syncedTables';
import { deleteRow, insertRow, restoreRow, updateRow, updateRows, type NewRow } from './rows';

/** What `restoreProject` needs to undo a deletion. */
export interface ProjectDeletion {
  projectId: string;
  taskIds: string[];
}

export function createProject(
  transaction: Transaction,
  values: NewRow<'project'>,
): Promise<Project> {
  return insertRow(transaction, 'project', values);
}

export function updateProject(
  transaction: Transaction,
  { id, ...patch }: { id: string } & Partial<Pick<Project, 'name' | 'lifeAreaId' | 'archived'>>,
): Promise<Project> {
  return updateRow(transaction, 'project', id, patch);
}

/** Deletes a project with its tasks. Their sessions stay, and keep counting toward their goals. */
export async function deleteProject(
  transaction: Transaction,
  projectId: string,
): Promise<ProjectDeletion> {
  const projectTasks = await transaction.db
    .select({ id: tasks.id })
    .from(tasks)
    .where(and(eq(tasks.projectId, projectId), eq(tasks.deleted, false)));
  const taskIds = projectTasks.map(({ id }) => id);

  // The tasks are queued first, because the server detaches those that outlive a shared project.
  await updateRows(transaction, 'task', taskIds, { deleted: true });
  await deleteRow(transaction, 'project', projectId);
  return { projectId, taskIds };
}

export async function restoreProject(
  transaction: Transaction,
  { projectId, taskIds }: ProjectDeletion,
): Promise<void> {
  await restoreRow(transaction, 'project', projectId);
  await updateRows(transaction, 'task', taskIds, { deleted: false });
}
