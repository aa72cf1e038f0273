import { groupBy } from '../collections';
import { getIsoWeekday, type CalendarDate } from '../dates/calendarDate';
import type { Habit } from '../rows/habit';
import type { HabitLog } from '../rows/habitLog';
import { getScheduleOnDate } from './schedule';

/** `pending` is today while it is undecided. `unscheduled` includes the days before the start. */
export type HabitDayStatus = 'met' | 'missed' | 'pending' | 'future' | 'skipped' | 'unscheduled';

type LoggedValue = Pick<HabitLog, 'date' | 'value' | 'source' | 'skipped'>;

/** One habit on one date. */
export interface HabitDay {
  habit: Habit;
  date: CalendarDate;
  /** 0 when the day has no log. */
  value: number;
  /** The target that applied on `date`. */
  target: number;
  /** The source of `value`, or null when the day has no log. */
  source: HabitLog['source'] | null;
  /** True for a skipped day too. */
  isScheduled: boolean;
  status: HabitDayStatus;
}

/** Evaluates `habit` on each of `dates`. `logs` are that habit's logs on those dates. */
export function evaluateHabitDays(
  habit: Habit,
  dates: CalendarDate[],
  logs: LoggedValue[],
  today: CalendarDate,
): HabitDay[] {
  const logsByDate = groupBy(logs, (log) => log.date);
  return dates.map((date) => {
    const dayLogs = logsByDate.get(date) ?? [];
    const log = dayLogs.find(({ source }) => source === 'manual') ?? dayLogs[0];
    const { target, weekdays } = getScheduleOnDate(habit, date);
    const day = {
      habit,
      date,
      value: log?.value ?? 0,
      target,
      source: log?.source ?? null,
      isScheduled: date >= (habit.startDate ?? today) && weekdays.includes(getIsoWeekday(date)),
    };
    return { ...day, status: getStatus(day, log, today) };
  });
}

export function isTargetMet({ habit, value, target }: Omit<HabitDay, 'status'>): boolean {
  return habit.kind === 'build' ? value >= target : value <= target;
}

/** Whether the user is expected to check in: the day is scheduled and not skipped. */
export function isCheckInDue(day: HabitDay): boolean {
  return day.isScheduled && day.status !== 'skipped';
}

function getStatus(
  day: Omit<HabitDay, 'status'>,
  log: LoggedValue | undefined,
  today: CalendarDate,
): HabitDayStatus {
  if (!day.isScheduled) return 'unscheduled';
  if (log?.skipped) return 'skipped';
  if (day.date > today) return 'future';
  if (day.date === today && !log) return 'pending';
  if (isTargetMet(day)) return 'met';
  // A target can still be reached later today, whereas an exceeded limit stays exceeded.
  return day.date === today && day.habit.kind === 'build' ? 'pending' : 'missed';
}
