import { taskSchema } from '@longarc/core/rows/task';

import { ListGroup } from '@/components/lists/ListGroup';
import { Section } from '@/components/lists/Section';
import { DurationSheet } from '@/components/overlays/DurationSheet';
import type { ProjectSummary } from '@/data/repositories/projectSummaries';
import { formatMinutes } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';
import { useTeamMembers } from '@/queries/teams';
import { useAccount } from '@/state/AccountContext';

import { ProjectPickerSheet } from '../../projects/ProjectPickerSheet';
import { AssigneePickerSheet } from '../../teams/AssigneePickerSheet';
import { TagsRow } from './TagsRow';
import { TaskDateRow } from './TaskDateRow';
import { TaskFieldRow } from './TaskFieldRow';
import type { TaskForm } from './useTaskForm';

const ESTIMATE_SUGGESTIONS_MIN = [5, 15, 30, 45, 60, 90, 120];

interface TaskDetailFieldsProps {
  taskForm: TaskForm;
  project?: ProjectSummary;
  /** The team that the user may not move the task out of. */
  requiredTeamId?: string | null;
}

/** The fields that every member of a shared project sees. */
export function TaskDetailFields({ taskForm, project, requiredTeamId }: TaskDetailFieldsProps) {
  const { form, values } = taskForm;
  const { userId } = useAccount();
  const teamId = project?.teamId ?? null;
  const teamName = project?.teamName;
  const { data: members = [] } = useTeamMembers(teamId);
  const assignee = members.find((member) => member.userId === values.assigneeId);

  function selectProject(selectedProject: ProjectSummary | null) {
    form.setValue('projectId', selectedProject?.id ?? null);
    if (selectedProject?.teamId !== teamId) form.setValue('assigneeId', null);
  }

  return (
    <Section
      title={translate('tasks.editor.details')}
      detail={teamName ? translate('tasks.editor.sharedWith', { teamName }) : undefined}
    >
      <ListGroup>
        <TaskFieldRow
          field="projectId"
          valueText={project?.name}
          renderPicker={(closePicker) => (
            <ProjectPickerSheet
              selectedProjectId={values.projectId}
              requiredTeamId={requiredTeamId}
              onSelect={selectProject}
              onClose={closePicker}
            />
          )}
        />
        {teamId && (
          <TaskFieldRow
            field="assigneeId"
            valueText={
              values.assigneeId === userId ? translate('tasks.editor.you') : assignee?.displayName
            }
            renderPicker={(closePicker) => (
              <AssigneePickerSheet
                teamId={teamId}
                selectedAssigneeId={values.assigneeId}
                onSelect={(assigneeId) => form.setValue('assigneeId', assigneeId)}
                onClose={closePicker}
              />
            )}
          />
        )}
        <TaskDateRow taskForm={taskForm} field="dueDate" />
        <TaskFieldRow
          field="estimateMin"
          valueText={values.estimateMin === null ? null : formatMinutes(values.estimateMin)}
          renderPicker={(closePicker) => (
            <DurationSheet
              title={translate('tasks.fields.estimateMin')}
              valueMin={values.estimateMin}
              suggestionsMin={ESTIMATE_SUGGESTIONS_MIN}
              minutesSchema={taskSchema.shape.estimateMin.unwrap().unwrap()}
              onSelect={(estimateMin) => form.setValue('estimateMin', estimateMin)}
              onClear={() => form.setValue('estimateMin', null)}
              onClose={closePicker}
            />
          )}
        />
        <TagsRow tags={values.tags} onChange={(tags) => form.setValue('tags', tags)} />
      </ListGroup>
    </Section>
  );
}
