import { useLocalSearchParams } from 'expo-router';

import { EditorScreen } from '@/components/screen/EditorScreen';
import { useDiscardGuard } from '@/components/screen/useDiscardGuard';
import { translate } from '@/i18n/translate';
import { useCreateTask } from '@/queries/tasks';
import { useFormSubmit } from '@/state/useFormSubmit';

import { newTaskParamsSchema } from './newTaskParams';
import { TaskFields } from './TaskFields';
import { useTaskForm } from './useTaskForm';

export function TaskCreateScreen() {
  const taskForm = useTaskForm(newTaskParamsSchema.parse(useLocalSearchParams()));
  const { form, values, hasChanges } = taskForm;
  const createTask = useCreateTask();
  // A title that came from quick add is unsaved too.
  const closeEditor = useDiscardGuard(hasChanges || values.title !== '');
  const submitForm = useFormSubmit(form, async (validValues) => {
    await createTask.mutateAsync(validValues);
    closeEditor();
  });

  return (
    <EditorScreen
      title={translate('tasks.editor.newTitle')}
      isSaving={form.formState.isSubmitting}
      onSave={submitForm}
    >
      <TaskFields taskForm={taskForm} isCreator />
    </EditorScreen>
  );
}
