import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';

import { FieldMessage } from '@/components/forms/FieldMessage';
import { FormError } from '@/components/forms/FormError';
import { pickDirtyValues } from '@/components/forms/pickDirtyValues';
import { FormTextField } from '@/components/forms/TextField';
import { WeekdayPicker } from '@/components/forms/WeekdayPicker';
import { Section } from '@/components/lists/Section';
import { EditorScreen } from '@/components/screen/EditorScreen';
import { useDiscardGuard } from '@/components/screen/useDiscardGuard';
import { formatWeekdays } from '@/i18n/dates';
import { translate } from '@/i18n/translate';
import { useCreateHabit, useUpdateHabit } from '@/queries/habits';
import { useToday } from '@/state/TodayContext';
import { useFormSubmit } from '@/state/useFormSubmit';

import type { HabitDefinition } from '../habitDescription';
import { habitFormSchema, toHabitFormValues, type HabitFormValues } from './habitFormSchema';
import { HabitOptionFields } from './HabitOptionFields';
import { HabitTrackingFields } from './HabitTrackingFields';

interface HabitEditorProps {
  /** Null for a new habit. */
  habitId: string | null;
  initialHabit: HabitDefinition;
}

export function HabitEditor({ habitId, initialHabit }: HabitEditorProps) {
  const { today } = useToday();
  const createHabit = useCreateHabit();
  const updateHabit = useUpdateHabit();
  const form = useForm<HabitFormValues, unknown, HabitDefinition>({
    resolver: zodResolver(habitFormSchema),
    defaultValues: toHabitFormValues(initialHabit),
  });
  const { control } = form;
  const { isDirty, isSubmitting, dirtyFields } = form.formState;
  const weekdays = useController({ control, name: 'weekdays' });
  const closeEditor = useDiscardGuard(isDirty);
  const isNew = habitId === null;

  const submitForm = useFormSubmit(form, async (values) => {
    if (isNew) await createHabit.mutateAsync({ ...values, startDate: today });
    else
      await updateHabit.mutateAsync({
        id: habitId,
        patch: pickDirtyValues(values, dirtyFields),
        today,
      });
    closeEditor();
  });

  return (
    <EditorScreen
      title={translate(isNew ? 'habits.form.newTitle' : 'habits.form.editTitle')}
      isSaving={isSubmitting}
      onSave={submitForm}
    >
      <FormError control={control} />
      <FormTextField
        control={control}
        name="name"
        label={translate('habits.form.name')}
        autoFocus={initialHabit.name === ''}
        enterKeyHint="done"
      />
      <HabitTrackingFields form={form} isNew={isNew} />
      <Section
        title={translate('habits.form.weekdays')}
        detail={formatWeekdays(weekdays.field.value)}
      >
        <WeekdayPicker value={weekdays.field.value} onChange={weekdays.field.onChange} />
        <FieldMessage
          error={weekdays.fieldState.error?.message}
          hint={isNew ? undefined : translate('habits.form.appliesFromToday')}
        />
      </Section>
      <HabitOptionFields form={form} />
    </EditorScreen>
  );
}
