import { useState } from 'react';

import { Chip } from '@/components/Chip';
import { translate } from '@/i18n/translate';
import { useHasActiveGoal } from '@/queries/today';
import { useUpdateSession } from '@/queries/sessions';

import { GoalPickerSheet } from '../../goals/GoalPickerSheet';

/** Links a goal to a session that has none. It is hidden while the user has no active goal. */
export function LinkGoalChip({ sessionId }: { sessionId: string }) {
  const { data: hasActiveGoal } = useHasActiveGoal();
  const updateSession = useUpdateSession();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (!hasActiveGoal) return null;

  return (
    <>
      <Chip
        icon="flag-outline"
        label={translate('focus.links.addGoal')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <GoalPickerSheet
          selectedGoalId={null}
          onSelect={(goal) => updateSession.mutate({ id: sessionId, goalId: goal?.id ?? null })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
