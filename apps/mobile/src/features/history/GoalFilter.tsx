import { Chip, ChipRow } from '@/components/Chip';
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
      <Chip
        role="radio"
        label={translate('history.allGoals')}
        isSelected={selectedGoalId === null}
        onPress={() => onSelect(null)}
      />
      {goals.map(({ id, title, color }) => (
        <Chip
          key={id}
          role="radio"
          label={title}
          dotColor={color}
          isSelected={id === selectedGoalId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipRow>
  );
}
