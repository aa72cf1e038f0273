import { addCalendarDays, type CalendarDate } from '@longarc/core/dates/calendarDate';
import type { DayPlanItem } from '@longarc/core/goals/dayPlan';
import { LIMITS } from '@longarc/core/limits';
import type { RepeatRule, Task } from '@longarc/core/rows/task';
import { getFirstMatchingDate } from '@longarc/core/tasks/repeat';
import { and, eq } from 'drizzle-orm';

import { translate } from '@/i18n/translate';

import type { Transaction } from '../db/localStore';
import { tasks } from '../db/syncedTables';
import { isOpenActionOf } from './goalActions';
import type { GoalSummary } from './goalSummaries';
import { createTask, planTasks, updateTask } from './tasks';

interface DailyActionValues extends Pick<Task, 'title' | 'estimateMin'> {
  goalId: string;
  weekdays: number[];
  today: CalendarDate;
}

/**
 * Creates a task that repeats on `weekdays`, and returns its first date. An open task of the
 * goal with the same title is rescheduled instead, so that planning again adds no duplicate.
 */
export async function saveDailyAction(
  transaction: Transaction,
  { weekdays, today, ...values }: DailyActionValues,
): Promise<CalendarDate> {
  const existingTask = await transaction.db
    .select({ id: tasks.id, plannedDate: tasks.plannedDate })
    .from(tasks)
    .where(and(isOpenActionOf(values.goalId), eq(tasks.title, values.title)))
    .get();
  // A series that has moved past `today` does not return to it.
  const isPastToday = (existingTask?.plannedDate ?? today) > today;
  const repeat: RepeatRule = { type: 'weekly', weekdays };
  const plannedDate = getFirstMatchingDate(repeat, addCalendarDays(today, isPastToday ? 1 : 0));
  const fields = { ...values, plannedDate, repeat };

  if (existingTask) await updateTask(transaction, { id: existingTask.id, patch: fields });
  else await createTask(transaction, fields);
  return plannedDate;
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
