import { OptionSheet } from '@/components/overlays/OptionSheet';
import type { GoalProgress } from '@/data/repositories/goalProgress';
import { translate } from '@/i18n/translate';
import { useActiveGoals } from '@/queries/goalProgress';

import { formatGoalProgress } from './goalText';

interface GoalPickerSheetProps {
  selectedGoalId: string | null;
  onSelect: (goal: GoalProgress | null) => void;
  onClose: () => void;
}

export function GoalPickerSheet({ selectedGoalId, onSelect, onClose }: GoalPickerSheetProps) {
  const { data: goals = [] } = useActiveGoals();
  const goalOptions = goals.map((goal) => ({
    value: goal.id,
    label: goal.title,
    description: formatGoalProgress(goal),
    dotColor: goal.color,
  }));
  return (
    <OptionSheet
      title={translate('goals.pickerTitle')}
      options={[
        { value: null, label: translate('goals.noGoal'), icon: 'remove-circle-outline' },
        ...goalOptions,
      ]}
      selectedValue={selectedGoalId}
      onSelect={(goalId) => onSelect(goals.find(({ id }) => id === goalId) ?? null)}
      onClose={onClose}
    />
  );
}
