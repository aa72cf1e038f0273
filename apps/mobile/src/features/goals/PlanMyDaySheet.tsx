import { listGoalsNeedingTime } from '@longarc/core/goals/dayPlan';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Sheet } from '@/components/overlays/Sheet';
import { QueryView } from '@/components/QueryView';
import { ListSkeleton } from '@/components/Skeleton';
import type { GoalSummary } from '@/data/repositories/goalSummaries';
import { translate } from '@/i18n/translate';
import { useActiveGoalSummaries } from '@/queries/goals';
import { useToday } from '@/state/TodayContext';

import { DayPlanForm } from './planning/DayPlanForm';

/** Proposes today's actions from the goals that need time. */
export function PlanMyDaySheet({ onClose }: { onClose: () => void }) {
  const query = useActiveGoalSummaries();
  return (
    <Sheet title={translate('goals.planMyDay.title')} onClose={onClose}>
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {(goals) => <DayPlanContent goals={goals} onClose={onClose} />}
      </QueryView>
    </Sheet>
  );
}

function DayPlanContent({ goals, onClose }: { goals: GoalSummary[]; onClose: () => void }) {
  const { today } = useToday();
  const items = listGoalsNeedingTime(goals, today);
  if (items.length > 0) return <DayPlanForm items={items} onClose={onClose} />;

  return (
    <EmptyState
      icon="checkmark-done"
      title={translate('goals.planMyDay.coveredTitle')}
      message={translate('goals.planMyDay.coveredMessage')}
    >
      <Button size="small" label={translate('common.actions.done')} onPress={onClose} />
    </EmptyState>
  );
}
