import { taskSchema, type Task } from '@longarc/core/rows/task';
import { removeDuplicateNames } from '@longarc/core/text/names';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { playHaptic } from '@/components/haptics';
import { formatRelativeDate } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';
import { translate } from '@/i18n/translate';
import { useCreateTask } from '@/queries/tasks';
import { getErrorMessage } from '@/services/errorMessage';
import { useToday } from '@/state/TodayContext';
import { useFormSubmit } from '@/state/useFormSubmit';

import { useParsedTask } from './useParsedTask';

/** The values of a new task whose text does not set them. */
export type TaskDefaults = Partial<
  Pick<Task, 'goalId' | 'projectId' | 'lifeAreaId' | 'plannedDate' | 'tags'>
>;

const typedFieldsSchema = taskSchema.pick({ title: true, tags: true, estimateMin: true });

export function useQuickAddForm(initialDefaults: TaskDefaults) {
  const { today } = useToday();
  const createTask = useCreateTask();
  const [defaults, setDefaults] = useState(initialDefaults);
  const [literalTexts, setLiteralTexts] = useState<string[]>([]);
  const [confirmation, setConfirmation] = useState<string | null>(null);
  const form = useForm({ defaultValues: { text: '' } });
  const text = useWatch({ control: form.control, name: 'text' });
  const { values, tokens, mentionTargets, isShared } = useParsedTask(
    text,
    literalTexts,
    defaults.projectId,
  );
  const taskValues = {
    ...defaults,
    ...values,
    tags: removeDuplicateNames([...(defaults.tags ?? []), ...values.tags]),
  };

  async function addTask() {
    const { error } = typedFieldsSchema.safeParse(taskValues);
    if (error) return form.setError('text', { message: getErrorMessage(error) });

    const { title, plannedDate } = await createTask.mutateAsync(taskValues);
    const message = joinDetails([
      translate('tasks.quickAdd.added', { title }),
      plannedDate && formatRelativeDate(plannedDate, today),
    ]);
    // Characters typed during the save belong to the next task.
    form.setValue('text', form.getValues('text').replace(text, ''));
    setLiteralTexts([]);
    setConfirmation(message);
    playHaptic('selection');
    AccessibilityInfo.announceForAccessibility(message);
  }

  return {
    form,
    text,
    tokens,
    defaults,
    taskValues,
    mentionTargets,
    isShared,
    confirmation,
    submitForm: useFormSubmit(form, addTask, { isRepeatable: true }),
    keepAsText: (tokenText: string) => setLiteralTexts([...literalTexts, tokenText]),
    removeDefault: (field: keyof TaskDefaults) => setDefaults({ ...defaults, [field]: undefined }),
  };
}

export type QuickAddState = ReturnType<typeof useQuickAddForm>;
