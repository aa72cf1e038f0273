import { addCalendarDays, type CalendarDate } from '../dates/calendarDate';
import { getZonedDate } from '../dates/timeZone';
import type { Habit } from '../rows/habit';

type Schedule = Pick<Habit, 'target' | 'weekdays'>;

/** Returns the target and weekdays that apply on `date`. */
export function getScheduleOnDate(habit: Habit, date: CalendarDate): Schedule {
  return habit.pastSchedules.find(({ untilDate }) => date <= untilDate) ?? habit;
}

/** An archived habit cannot be edited, so its last change is the one that archived it. */
export function getArchiveDate(habit: Habit, timeZone: string): CalendarDate | null {
  return habit.archived ? getZonedDate(habit.updatedAt, timeZone) : null;
}

/** Returns the `pastSchedules` with which a change to `nextSchedule` applies from `today` only. */
export function buildPastSchedules(
  habit: Habit,
  nextSchedule: Schedule,
  today: CalendarDate,
): Habit['pastSchedules'] {
  const { target, weekdays, pastSchedules } = habit;
  const untilDate = addCalendarDays(today, -1);
  const isChanged =
    nextSchedule.target !== target || nextSchedule.weekdays.join() !== weekdays.join();
  const appliedYesterday =
    (habit.startDate ?? today) < today && pastSchedules.every((past) => past.untilDate < untilDate);

  return isChanged && appliedYesterday
    ? [...pastSchedules, { untilDate, target, weekdays }]
    : pastSchedules;
}
