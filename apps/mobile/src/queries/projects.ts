import { showUndoToast } from '@/components/overlays/toasts';
import type { TableName } from '@/data/db/localStore';
import {
  createProject,
  deleteProject,
  restoreProject,
  updateProject,
} from '@/data/repositories/projects';
import {
  findProjectDetail,
  listProjectProgress,
  listProjects,
  listProjectTasks,
} from '@/data/repositories/projectSummaries';
import { TASK_SUMMARY_TABLES } from '@/data/repositories/taskSummaries';
import { translate } from '@/i18n/translate';

import { useLocalMutation, useLocalQuery, usePagedLocalQuery } from './localStore';

const PROJECT_TABLES: TableName[] = ['project', 'team', 'lifeArea'];

/** Personal and shared projects with their team names, archived ones included. */
export function useProjects() {
  return useLocalQuery({ queryKey: ['projects'], tables: PROJECT_TABLES, read: listProjects });
}

export function useProjectProgress() {
  return useLocalQuery({
    queryKey: ['projectProgress'],
    tables: [...PROJECT_TABLES, 'task'],
    read: listProjectProgress,
  });
}

export function useProjectDetail(projectId: string) {
  return useLocalQuery({
    queryKey: ['projectDetail', projectId],
    tables: [...PROJECT_TABLES, 'task', 'focusSession'],
    read: (context) => findProjectDetail(context, projectId),
  });
}

export function useProjectTasks(projectId: string) {
  return usePagedLocalQuery({
    queryKey: ['projectTasks', projectId],
    tables: TASK_SUMMARY_TABLES,
    read: (context, limit) => listProjectTasks(context, projectId, limit),
  });
}

export function useCreateProject() {
  return useLocalMutation(createProject, { hasInlineError: true });
}

export function useUpdateProject({ hasInlineError = false } = {}) {
  return useLocalMutation(updateProject, { hasInlineError });
}

export function useDeleteProject(onSuccess: () => void) {
  const undoDelete = useLocalMutation(restoreProject);
  return useLocalMutation(deleteProject, {
    onSuccess(deletion) {
      const count = deletion.taskIds.length;
      const message =
        count === 0
          ? translate('projects.toasts.deleted')
          : translate('projects.toasts.deletedWithTasks', { count });
      onSuccess();
      showUndoToast(message, () => undoDelete.mutate(deletion));
    },
  });
}
