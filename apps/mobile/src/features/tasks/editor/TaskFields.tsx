import { FormError } from '@/components/forms/FormError';
import { useProjects } from '@/queries/projects';

import { TaskDetailFields } from './TaskDetailFields';
import { TaskPlanFields } from './TaskPlanFields';
import { TaskTextFields } from './TaskTextFields';
import type { TaskForm } from './useTaskForm';

export function TaskFields({ taskForm, isCreator }: { taskForm: TaskForm; isCreator: boolean }) {
  const { data: projects = [] } = useProjects();
  const findProject = (projectId: string | null) => projects.find(({ id }) => id === projectId);
  const project = findProject(taskForm.values.projectId);
  const initialTeamId = findProject(taskForm.initialValues.projectId)?.teamId;
  return (
    <>
      <FormError control={taskForm.form.control} />
      <TaskTextFields taskForm={taskForm} />
      <TaskDetailFields
        taskForm={taskForm}
        project={project}
        requiredTeamId={isCreator ? null : initialTeamId}
      />
      <TaskPlanFields taskForm={taskForm} isShared={Boolean(project?.teamId)} />
    </>
  );
}
