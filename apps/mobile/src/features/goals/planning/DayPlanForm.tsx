import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import type { DayPlanItem } from '@longarc/core/goals/dayPlan';
import { useController, useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { FormError } from '@/components/forms/FormError';
import { playHaptic } from '@/components/haptics';
import { ListGroup } from '@/components/lists/ListGroup';
import { SheetDescription } from '@/components/overlays/SheetDescription';
import { showToast } from '@/components/overlays/toasts';
import type { GoalSummary } from '@/data/repositories/goalSummaries';
import { translate } from '@/i18n/translate';
import { usePlanGoalActions } from '@/queries/goals';
import { useToday } from '@/state/TodayContext';
import { useFormSubmit } from '@/state/useFormSubmit';

import { DayPlanRow } from './DayPlanRow';

interface DayPlanFormProps {
  items: DayPlanItem<GoalSummary>[];
  onClose: () => void;
}

export function DayPlanForm({ items, onClose }: DayPlanFormProps) {
  const { today } = useToday();
  const planGoalActions = usePlanGoalActions();
  const form = useForm({
    defaultValues: {
      goalIds: items.filter(({ goal }) => isPreselected(goal, today)).map(({ goal }) => goal.id),
    },
  });
  const { value: goalIds, onChange: setGoalIds } = useController({
    control: form.control,
    name: 'goalIds',
  }).field;
  const selectedItems = items.filter(({ goal }) => goalIds.includes(goal.id));
  const count = selectedItems.length;

  function toggleGoal(goalId: string) {
    playHaptic('selection');
    setGoalIds(
      goalIds.includes(goalId) ? goalIds.filter((id) => id !== goalId) : [...goalIds, goalId],
    );
  }

  const submitForm = useFormSubmit(form, async () => {
    await planGoalActions.mutateAsync({ items: selectedItems, plannedDate: today });
    playHaptic('success');
    showToast(translate('goals.planMyDay.planned', { count }));
    onClose();
  });

  return (
    <>
      <SheetDescription>{translate('goals.planMyDay.description')}</SheetDescription>
      <ListGroup>
        {items.map((item) => (
          <DayPlanRow
            key={item.goal.id}
            {...item}
            isSelected={goalIds.includes(item.goal.id)}
            onToggle={() => toggleGoal(item.goal.id)}
          />
        ))}
      </ListGroup>
      <FormError control={form.control} />
      {count > 0 ? (
        <Button
          label={translate('goals.planMyDay.submit', { count })}
          isBusy={form.formState.isSubmitting}
          onPress={submitForm}
        />
      ) : (
        <Button variant="secondary" label={translate('common.actions.done')} onPress={onClose} />
      )}
    </>
  );
}

/** An action starts unticked when it is planned for `today` already, or next repeats on a later day. */
function isPreselected({ nextAction }: GoalSummary, today: CalendarDate): boolean {
  if (!nextAction?.plannedDate) return true;
  return nextAction.repeat ? nextAction.plannedDate < today : nextAction.plannedDate !== today;
}
