import { zodResolver } from '@hookform/resolvers/zod';
import { WEEKDAYS } from '@longarc/core/dates/calendarDate';
import { proposeDailyMin } from '@longarc/core/goals/dailyAction';
import { weekdaysSchema } from '@longarc/core/rows/fields';
import { focusSessionSchema } from '@longarc/core/rows/focusSession';
import { taskSchema } from '@longarc/core/rows/task';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { FieldMessage } from '@/components/forms/FieldMessage';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { FormTextField } from '@/components/forms/TextField';
import { WeekdayPicker } from '@/components/forms/WeekdayPicker';
import { playHaptic } from '@/components/haptics';
import { DurationSheet } from '@/components/overlays/DurationSheet';
import { Sheet } from '@/components/overlays/Sheet';
import { SheetDescription } from '@/components/overlays/SheetDescription';
import { showToast } from '@/components/overlays/toasts';
import type { GoalSummary } from '@/data/repositories/goalSummaries';
import { formatDayAndMonth, formatRelativeDate } from '@/i18n/dates';
import { formatMinutes } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';
import { useSaveDailyAction } from '@/queries/goals';
import { useToday } from '@/state/TodayContext';
import { useFormSubmit } from '@/state/useFormSubmit';

import { DailyTimeCard } from './DailyTimeCard';

const SUGGESTIONS_MIN = [15, 30, 45, 60, 90];

const formSchema = taskSchema.pick({ title: true }).extend({ weekdays: weekdaysSchema });

/** Turns a goal into a repeating task that is sized to its due date. */
export function BreakDownSheet({ goal, onClose }: { goal: GoalSummary; onClose: () => void }) {
  const { today } = useToday();
  const saveDailyAction = useSaveDailyAction();
  const [customMin, setCustomMin] = useState<number | null>(null);
  const [isDurationOpen, setIsDurationOpen] = useState(false);
  const { nextAction } = goal;
  const currentRule = nextAction?.repeat;
  const form = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onChange',
    defaultValues:
      nextAction && currentRule?.type === 'weekly'
        ? { title: nextAction.title, weekdays: currentRule.weekdays }
        : {
            title: translate('goals.breakDown.defaultActionTitle', { title: goal.title }),
            weekdays: WEEKDAYS,
          },
  });
  const { control, formState } = form;
  const weekdays = useController({ control, name: 'weekdays' });

  const { pace } = goal;
  const dueDate = pace.status === 'overdue' ? null : goal.dueDate;
  const remaining = formatMinutes(pace.remainingMin);
  const schedule = { remainingMin: pace.remainingMin, weekdays: weekdays.field.value, today };
  const proposedMin = proposeDailyMin(schedule, dueDate);
  const dailyMin = customMin ?? proposedMin;

  const submitForm = useFormSubmit(form, async (values) => {
    const firstDate = await saveDailyAction.mutateAsync({
      ...values,
      goalId: goal.id,
      estimateMin: dailyMin,
      today,
    });
    playHaptic('success');
    showToast(
      translate('goals.breakDown.added', {
        date: formatRelativeDate(firstDate, today),
      }),
    );
    onClose();
  });

  return (
    <>
      <Sheet
        title={translate('goals.breakDown.title')}
        hasUnsavedChanges={formState.dirtyFields.title}
        onClose={onClose}
      >
        <SheetDescription>
          {dueDate
            ? translate('goals.breakDown.remainingByDate', {
                remaining,
                date: formatDayAndMonth(dueDate, today),
              })
            : translate('goals.breakDown.remaining', { remaining })}
        </SheetDescription>
        <View>
          <WeekdayPicker value={weekdays.field.value} onChange={weekdays.field.onChange} />
          <FieldMessage error={weekdays.fieldState.error?.message} />
        </View>
        {schedule.weekdays.length > 0 && (
          <DailyTimeCard
            schedule={schedule}
            dailyMin={dailyMin}
            dueDate={dueDate}
            onChange={() => setIsDurationOpen(true)}
          />
        )}
        <FormTextField
          control={control}
          name="title"
          label={translate('goals.breakDown.actionTitle')}
          selectTextOnFocus
          enterKeyHint="done"
        />
        <SubmitButton
          control={control}
          label={translate('goals.breakDown.submit')}
          onPress={submitForm}
        />
      </Sheet>
      {isDurationOpen && (
        <DurationSheet
          title={translate('goals.breakDown.dailyTime')}
          valueMin={dailyMin}
          suggestionsMin={[...new Set([proposedMin, ...SUGGESTIONS_MIN])]}
          minutesSchema={focusSessionSchema.shape.plannedMin}
          onSelect={(minutes) => setCustomMin(minutes === proposedMin ? null : minutes)}
          onClose={() => setIsDurationOpen(false)}
        />
      )}
    </>
  );
}
