import type { Goal } from '@longarc/core/rows/goal';
import { useEffect, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { playHaptic } from '@/components/haptics';
import { translate } from '@/i18n/translate';
import { useSetGoalStatus, useUpdateGoal } from '@/queries/goals';

/** Offers, once for each goal, to mark a goal that has reached its target as achieved. */
export function GoalReachedOffer({ goal }: { goal: Goal }) {
  const { id, status, achievementOffered } = goal;
  const { mutate: saveGoal } = useUpdateGoal();
  const setGoalStatus = useSetGoalStatus();
  const [isOffered] = useState(status === 'active' && !achievementOffered);
  useEffect(() => {
    if (isOffered) saveGoal({ id, achievementOffered: true });
  }, [id, isOffered, saveGoal]);

  if (!isOffered) return null;
  if (status === 'achieved') {
    return <Banner tone="primary" icon="trophy" message={translate('focus.result.achieved')} />;
  }
  return (
    <Button
      variant="tonal"
      size="small"
      icon="trophy-outline"
      label={translate('focus.result.markAchieved')}
      onPress={() => {
        playHaptic('success');
        setGoalStatus.mutate({ id, status: 'achieved' });
      }}
    />
  );
}
