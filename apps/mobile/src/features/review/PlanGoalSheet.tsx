import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import { useState } from 'react';

import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import type { GoalSummary } from '@/data/repositories/goalSummaries';
import { formatDate } from '@/i18n/dates';
import { translate } from '@/i18n/translate';

import { BreakDownSheet } from '../goals/planning/BreakDownSheet';
import { QuickAddSheet } from '../tasks/QuickAddSheet';

interface PlanGoalSheetProps {
  goal: GoalSummary;
  startDate: CalendarDate;
  onClose: () => void;
}

/** Offers the two ways to plan time for a goal, and gives way to the chosen one. */
export function PlanGoalSheet({ goal, startDate, onClose }: PlanGoalSheetProps) {
  const [method, setMethod] = useState<'addTask' | 'breakDown' | null>(null);

  if (method === 'breakDown') return <BreakDownSheet goal={goal} onClose={onClose} />;
  if (method === 'addTask') {
    return (
      <QuickAddSheet defaults={{ goalId: goal.id, plannedDate: startDate }} onClose={onClose} />
    );
  }
  return (
    <Sheet title={goal.title} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="add-circle-outline"
          title={translate('review.outlook.addTask')}
          subtitle={translate('review.outlook.addTaskDescription', {
            date: formatDate(startDate, 'weekday'),
          })}
          onPress={() => setMethod('addTask')}
        />
        <ListRow
          icon="repeat"
          title={translate('goals.breakDown.title')}
          subtitle={translate('review.outlook.breakDownDescription')}
          onPress={() => setMethod('breakDown')}
        />
      </ListGroup>
    </Sheet>
  );
}
