import { getWeekStart, type CalendarDate } from '@longarc/core/dates/calendarDate';
import { calculateNeededMinInWeek, getFirstRemainingDate } from '@longarc/core/review/weekOutlook';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { ColorDot } from '@/components/ColorDot';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { Section } from '@/components/lists/Section';
import type { GoalSummary } from '@/data/repositories/goalSummaries';
import { formatDayAndMonth } from '@/i18n/dates';
import { formatMinutes } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';
import { useActiveGoalSummaries } from '@/queries/goals';
import { useToday } from '@/state/TodayContext';

import { PlanGoalSheet } from './PlanGoalSheet';

/** What each active goal needs in the week of `weekStart`, with a way to plan it. */
export function OutlookSection({ weekStart }: { weekStart: CalendarDate }) {
  const { today } = useToday();
  const { data: activeGoals = [] } = useActiveGoalSummaries();
  const goals = activeGoals.filter(({ pace }) => pace.status !== 'reached');
  const [plannedGoal, setPlannedGoal] = useState<GoalSummary | null>(null);
  if (goals.length === 0) return null;

  const isCurrentWeek = weekStart === getWeekStart(today);
  return (
    <Section
      title={translate(isCurrentWeek ? 'review.outlook.thisWeek' : 'review.outlook.nextWeek')}
    >
      <ListGroup>
        {goals.map((goal) => (
          <ListRow
            key={goal.id}
            leading={<ColorDot color={goal.color} size={10} />}
            title={goal.title}
            subtitle={formatGoalNeed(goal, weekStart, today)}
            trailing={
              <Button
                size="small"
                variant="tonal"
                label={translate('review.outlook.plan')}
                aria-label={translate('review.outlook.planGoal', { title: goal.title })}
                onPress={() => setPlannedGoal(goal)}
              />
            }
          />
        ))}
      </ListGroup>
      {plannedGoal && (
        <PlanGoalSheet
          goal={plannedGoal}
          startDate={getFirstRemainingDate(weekStart, today)}
          onClose={() => setPlannedGoal(null)}
        />
      )}
    </Section>
  );
}

function formatGoalNeed(
  { dueDate, pace: { remainingMin } }: GoalSummary,
  weekStart: CalendarDate,
  today: CalendarDate,
): string {
  if (dueDate === null)
    return translate('review.outlook.noDueDate', { duration: formatMinutes(remainingMin) });
  return translate(dueDate < today ? 'review.outlook.overdue' : 'review.outlook.needed', {
    duration: formatMinutes(calculateNeededMinInWeek({ remainingMin, dueDate }, weekStart, today)),
    date: formatDayAndMonth(dueDate, today),
  });
}
