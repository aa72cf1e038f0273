import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import type { DayPlanItem } from '@longarc/core/goals/dayPlan';
import { LIMITS } from '@longarc/core/limits';
import type { RepeatRule, Task } from '@longarc/core/rows/task';
import { getFirstMatchingDate } from '@longarc/core/tasks/repeat';

import { translate } from '@/i18n/translate';

import type { Transaction } from '../db/localStore';
import type { GoalSummary } from './goalSummaries';
import { createTask, planTasks } from './tasks';

interface DailyActionValues extends Pick<Task, 'goalId' | 'title' | 'estimateMin'> {
  weekdays: number[];
  today: CalendarDate;
}

/** Creates a task that repeats on `weekdays`, planned for the first of them from `today` on. */
export function createDailyAction(
  transaction: Transaction,
  { weekdays, today, ...values }: DailyActionValues,
): Promise<Task> {
  const repeat: RepeatRule = { type: 'weekly', weekdays };
  return createTask(transaction, {
    ...values,
    repeat,
    plannedDate: getFirstMatchingDate(repeat, today),
  });
}

/** Plans the next action of each goal for `plannedDate`. A goal without one gets a new task. */
export async function planGoalActions(
  transaction: Transaction,
  { items, plannedDate }: { items: DayPlanItem<GoalSummary>[]; plannedDate: CalendarDate },
): Promise<void> {
  for (const { goal, neededTodayMin } of items) {
    if (goal.nextAction) {
      await planTasks(transaction, { ids: [goal.nextAction.id], plannedDate });
    } else {
      await createTask(transaction, {
        title: translate('goals.breakDown.defaultActionTitle', { title: goal.title }),
        goalId: goal.id,
        estimateMin: neededTodayMin === null ? null : Math.min(neededTodayMin, LIMITS.plannedMin),
        plannedDate,
      });
    }
  }
}
