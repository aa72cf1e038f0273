import { zodResolver } from '@hookform/resolvers/zod';
import { taskSchema } from '@longarc/core/rows/task';
import { listChangedFields } from '@longarc/core/sync/changedFields';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';

const taskFormSchema = taskSchema.pick({
  title: true,
  notes: true,
  status: true,
  projectId: true,
  assigneeId: true,
  dueDate: true,
  estimateMin: true,
  tags: true,
  plannedDate: true,
  repeat: true,
  lifeAreaId: true,
  goalId: true,
});

const optionalFieldsSchema = taskFormSchema.omit({ title: true });

export type TaskFormValues = z.output<typeof taskFormSchema>;

export type TaskForm = ReturnType<typeof useTaskForm>;

/** Creates the editor's form. Only the first `source` is read, so that a sync never replaces an edit. */
export function useTaskForm(source: z.input<typeof taskFormSchema>) {
  const [initialValues] = useState<TaskFormValues>(() => ({
    ...optionalFieldsSchema.parse(source),
    title: source.title,
  }));
  const form = useForm({ resolver: zodResolver(taskFormSchema), defaultValues: initialValues });
  // `initialValues` holds every field, so none of the watched values is undefined.
  const values = useWatch({ control: form.control }) as TaskFormValues;

  /** Returns the fields of `editedValues` that differ from those that the editor opened with. */
  function pickChangedValues(editedValues: TaskFormValues): Partial<TaskFormValues> {
    const changedFields = listChangedFields('task', initialValues, editedValues);
    return Object.fromEntries(
      Object.entries(editedValues).filter(([field]) => changedFields.includes(field)),
    );
  }

  return {
    form,
    values,
    initialValues,
    pickChangedValues,
    hasChanges: Object.keys(pickChangedValues(values)).length > 0,
  };
}
