import type { Task } from '@longarc/core/rows/task';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/lists/ListGroup';
import { EditorScreen } from '@/components/screen/EditorScreen';
import { useDiscardGuard } from '@/components/screen/useDiscardGuard';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { TaskSummary } from '@/data/repositories/taskSummaries';
import { translate } from '@/i18n/translate';
import { useProjects } from '@/queries/projects';
import { useCreateTask, useDeleteTask, useUpdateTask } from '@/queries/tasks';
import { useSetTaskStatus } from '@/queries/taskStatus';
import { useAccount } from '@/state/AccountContext';
import { useFormSubmit } from '@/state/useFormSubmit';

import { TaskFields } from './TaskFields';
import { TaskProgressSection } from './TaskProgressSection';
import { useTaskForm, type TaskFormValues } from './useTaskForm';

interface TaskEditorProps {
  task: Task & TaskSummary;
  /** Whether `task` has left the local store since it was loaded. */
  isMissing: boolean;
}

export function TaskEditor({ task, isMissing }: TaskEditorProps) {
  const { userId } = useAccount();
  const taskForm = useTaskForm(task);
  const { form, values } = taskForm;
  const { data: projects = [] } = useProjects();
  const closeEditor = useDiscardGuard(taskForm.hasChanges);
  const createTask = useCreateTask();
  const updateTask = useUpdateTask();
  const deleteTask = useDeleteTask();
  const setTaskStatus = useSetTaskStatus();
  const isDeletedElsewhere = isMissing && deleteTask.isIdle && setTaskStatus.isIdle;

  function saveChanges(validValues: TaskFormValues) {
    return updateTask.mutateAsync({ id: task.id, patch: taskForm.pickChangedValues(validValues) });
  }

  function saveAsNewTask(validValues: TaskFormValues) {
    const projectId = projects.find(({ id }) => id === validValues.projectId)?.id;
    return createTask.mutateAsync({ ...validValues, projectId, assigneeId: null, status: 'open' });
  }

  const submitForm = useFormSubmit(form, async (validValues) => {
    await (isDeletedElsewhere ? saveAsNewTask(validValues) : saveChanges(validValues));
    closeEditor();
  });
  const skipOccurrence = useFormSubmit(form, async (validValues) => {
    await saveChanges(validValues);
    await setTaskStatus.mutateAsync({ id: task.id, status: 'skipped' });
    closeEditor();
  });

  return (
    <EditorScreen
      title={translate('tasks.editor.title')}
      saveLabel={isDeletedElsewhere ? translate('tasks.editor.saveAsNew') : undefined}
      isSaving={form.formState.isSubmitting}
      onSave={submitForm}
    >
      {isDeletedElsewhere && (
        <Banner
          title={translate('tasks.editor.missingTitle')}
          message={translate('tasks.editor.missingWhileEditing')}
        />
      )}
      <TaskFields taskForm={taskForm} isCreator={task.ownerId === userId || isDeletedElsewhere} />
      {!isDeletedElsewhere && (
        <>
          <TaskProgressSection task={task} taskForm={taskForm} />
          <ListGroup separatorInset={0}>
            {values.repeat && values.status === 'open' && (
              <Touchable onPress={skipOccurrence} style={styles.action}>
                <Text weight="semibold" color="primary">
                  {translate('tasks.editor.skip')}
                </Text>
              </Touchable>
            )}
            <Touchable
              onPress={() => deleteTask.mutate(task.id, { onSuccess: closeEditor })}
              style={styles.action}
            >
              <Text weight="semibold" color="error">
                {translate('tasks.editor.delete')}
              </Text>
            </Touchable>
          </ListGroup>
        </>
      )}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  action: { minHeight: 50, alignItems: 'center', justifyContent: 'center' },
});
