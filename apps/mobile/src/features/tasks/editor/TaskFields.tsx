import { FormError } from '@/components/forms/FormError';
import { QueryView } from '@/components/QueryView';
import { ListSkeleton } from '@/components/Skeleton';
import { useProjects } from '@/queries/projects';

import { TaskDetailFields } from './TaskDetailFields';
import { TaskPlanFields } from './TaskPlanFields';
import { TaskTextFields } from './TaskTextFields';
import type { TaskForm } from './useTaskForm';

export function TaskFields({ taskForm, isCreator }: { taskForm: TaskForm; isCreator: boolean }) {
  const projectsQuery = useProjects();
  const findProject = (projectId: string | null) =>
    projectsQuery.data?.find(({ id }) => id === projectId);
  const project = findProject(taskForm.values.projectId);
  const initialTeamId = findProject(taskForm.initialValues.projectId)?.teamId;
  return (
    <>
      <FormError control={taskForm.form.control} />
      <TaskTextFields taskForm={taskForm} />
      <QueryView query={projectsQuery} skeleton={<ListSkeleton rowCount={4} />}>
        {() => (
          <>
            <TaskDetailFields
              taskForm={taskForm}
              project={project}
              requiredTeamId={isCreator ? null : initialTeamId}
            />
            <TaskPlanFields taskForm={taskForm} isShared={Boolean(project?.teamId)} />
          </>
        )}
      </QueryView>
    </>
  );
}
