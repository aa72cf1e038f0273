import { DateSheet } from '@/components/overlays/DateSheet';
import { formatRelativeDate } from '@/i18n/dates';
import { translate } from '@/i18n/translate';
import { useToday } from '@/state/TodayContext';

import { TaskFieldRow } from './TaskFieldRow';
import type { TaskForm } from './useTaskForm';

interface TaskDateRowProps {
  taskForm: TaskForm;
  field: 'dueDate' | 'plannedDate';
}

export function TaskDateRow({ taskForm: { form, values }, field }: TaskDateRowProps) {
  const { today } = useToday();
  const date = values[field];
  return (
    <TaskFieldRow
      field={field}
      valueText={date && formatRelativeDate(date, today)}
      error={form.formState.errors[field]?.message}
      renderPicker={(closePicker) => (
        <DateSheet
          title={translate(`tasks.editor.${field}Title`)}
          value={date}
          today={today}
          onSelect={(selectedDate) => form.setValue(field, selectedDate, { shouldValidate: true })}
          onClear={() => form.setValue(field, null, { shouldValidate: true })}
          onClose={closePicker}
        />
      )}
    />
  );
}
