import { useState } from 'react';

import { ActionRow } from '@/components/lists/ActionRow';
import { ListGroup } from '@/components/lists/ListGroup';
import { Section } from '@/components/lists/Section';
import { QueryView } from '@/components/QueryView';
import { ListSkeleton } from '@/components/Skeleton';
import type { GoalSummary } from '@/data/repositories/goalSummaries';
import { translate } from '@/i18n/translate';
import { useGoalActions } from '@/queries/goals';

import { QuickAddSheet } from '../../tasks/QuickAddSheet';
import { TaskListItem } from '../../tasks/TaskListItem';
import { BreakDownOffer } from './BreakDownOffer';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 20;

export function GoalActionsSection({
  goal,
  onBreakDown,
}: {
  goal: GoalSummary;
  onBreakDown: () => void;
}) {
  const [isQuickAddOpen, setIsQuickAddOpen] = useState(false);
  const openQuickAdd = () => setIsQuickAddOpen(true);
  const isActive = goal.status === 'active';
  const needsAction = isActive && goal.pace.status !== 'reached' && !goal.nextAction;
  return (
    <>
      {needsAction && <BreakDownOffer onBreakDown={onBreakDown} onAddAction={openQuickAdd} />}
      {goal.nextAction && (
        <Section
          title={translate('goals.detail.actions')}
          action={
            isActive
              ? { label: translate('goals.detail.addAction'), onPress: openQuickAdd }
              : undefined
          }
        >
          <ActionList goalId={goal.id} />
        </Section>
      )}
      {isQuickAddOpen && (
        <QuickAddSheet defaults={{ goalId: goal.id }} onClose={() => setIsQuickAddOpen(false)} />
      )}
    </>
  );
}

function ActionList({ goalId }: { goalId: string }) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  // The extra row tells whether there are more.
  const query = useGoalActions(goalId, rowCount + 1);
  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
      {(tasks) => (
        <ListGroup>
          {tasks.slice(0, rowCount).map((task) => (
            <TaskListItem key={task.id} task={task} listKind="goal" />
          ))}
          {tasks.length > rowCount && (
            <ActionRow
              icon="chevron-down"
              title={translate('common.actions.showMore')}
              onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
            />
          )}
        </ListGroup>
      )}
    </QueryView>
  );
}
