import { ChipRow } from '@/components/Chip';
import { OptionChips } from '@/components/forms/OptionChips';
import { translate } from '@/i18n/translate';
import { useActiveGoals, useGoalProgress } from '@/queries/goalProgress';

interface GoalFilterProps {
  /** The goal that the history was opened for. It comes first, and need not be active. */
  linkedGoalId: string | null;
  selectedGoalId: string | null;
  onSelect: (goalId: string | null) => void;
}

export function GoalFilter({ linkedGoalId, selectedGoalId, onSelect }: GoalFilterProps) {
  const { data: activeGoals = [] } = useActiveGoals();
  const { data: linkedGoal } = useGoalProgress(linkedGoalId);
  const otherGoals = activeGoals.filter(({ id }) => id !== linkedGoalId);
  const goals = linkedGoal ? [linkedGoal, ...otherGoals] : otherGoals;
  if (goals.length === 0 && selectedGoalId === null) return null;

  return (
    <ChipRow>
      <OptionChips
        options={[
          { value: null, label: translate('history.allGoals') },
          ...goals.map(({ id, title, color }) => ({ value: id, label: title, dotColor: color })),
        ]}
        selectedValue={selectedGoalId}
        onSelect={onSelect}
      />
    </ChipRow>
  );
}
