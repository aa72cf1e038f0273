import type { CompanionDay, CompanionHabit, CompanionTask } from '@longarc/core/companion/snapshot';
import { addCalendarDays, listDates } from '@longarc/core/dates/calendarDate';
import { getInstantRange, getZonedDate } from '@longarc/core/dates/timeZone';
import { requiresNumberEntry } from '@longarc/core/habits/checkIn';
import { isCheckInDue, type HabitDay } from '@longarc/core/habits/habitDay';

import type { ReadContext } from '@/data/db/localStore';
import { isStartedWithin, readFocusedSec } from '@/data/repositories/focusTotals';
import { listHabitDays } from '@/data/repositories/habitDays';
import { getProfile } from '@/data/repositories/profile';
import type { SessionSetup } from '@/data/repositories/sessionCommands';
import { createSetupResolver } from '@/data/repositories/sessionSetup';
import type { TaskSummary } from '@/data/repositories/taskSummaries';
import { listDayTasks } from '@/data/repositories/today';

const DAY_COUNT = 3;

/** Builds today and the following days, so that a surface rolls over at midnight by itself. */
export async function buildSnapshotDays(
  context: ReadContext,
  now: Date,
  maxListLength: number,
): Promise<CompanionDay[]> {
  const { timezone } = await getProfile(context);
  const today = getZonedDate(now, timezone);
  const completeSetup = await createSetupResolver(context);
  // An open task appears on each day, and resolving its setup takes a query.
  const entriesByTaskId = new Map<string, CompanionTask>();
  const days: CompanionDay[] = [];

  for (const date of listDates(today, addCalendarDays(today, DAY_COUNT - 1))) {
    const { planned, unplanned, openUnplannedIds } = await listDayTasks(context, date, timezone);
    const dayTasks = [...planned, ...unplanned];
    const openTasks = dayTasks.filter(({ status }) => status === 'open');
    const doneTasks = dayTasks.filter(({ status }) => status === 'done');
    const openTaskCount =
      planned.filter(({ status }) => status === 'open').length + openUnplannedIds.length;
    const tasks: CompanionTask[] = [];
    for (const task of [...openTasks, ...doneTasks].slice(0, maxListLength)) {
      const entry =
        entriesByTaskId.get(task.id) ?? toTaskEntry(task, await completeSetup({ task }));
      entriesByTaskId.set(task.id, entry);
      tasks.push(entry);
    }

    const range = getInstantRange(date, date, timezone);
    // Each day is evaluated as it will stand once it is today.
    const habitDays = await listHabitDays(context, date, date);
    days.push({
      date,
      startsAtMs: Date.parse(range.start),
      endsAtMs: Date.parse(range.end),
      focusedSec: await readFocusedSec(context, isStartedWithin(range)),
      tasks,
      omittedTaskCount: openTaskCount - Math.min(openTasks.length, maxListLength),
      habits: habitDays.filter(isCheckInDue).slice(0, maxListLength).map(toHabitEntry),
    });
  }
  return days;
}

function toTaskEntry(task: TaskSummary, setup: SessionSetup): CompanionTask {
  const { id, title, color, status, completedAt, goalId } = task;
  return {
    id,
    title,
    color,
    completedAtMs: status === 'done' && completedAt ? Date.parse(completedAt) : null,
    setup: { ...setup, name: title, resolvedGoalId: goalId },
  };
}

function toHabitEntry(day: HabitDay): CompanionHabit {
  const { id, name, kind, unit, healthMetric } = day.habit;
  return {
    id,
    name,
    kind,
    input: getHabitInput(day),
    unit,
    target: day.target,
    value: day.value,
    isMet: day.status === 'met',
    isHealthLinked: healthMetric !== null,
  };
}

function getHabitInput(day: HabitDay): CompanionHabit['input'] {
  if (day.habit.type === 'check') return 'toggle';
  return requiresNumberEntry(day) ? 'number' : 'increment';
}
