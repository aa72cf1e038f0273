import { groupBy } from '../collections';
import { addCalendarDays, type CalendarDate } from '../dates/calendarDate';
import { getZonedDate, getZonedInstant } from '../dates/timeZone';
import type { HabitDay } from '../habits/habitDay';
import type { FocusSession } from '../rows/focusSession';
import type { Profile } from '../rows/profile';
import { calculatePlannedEnd } from '../sessions/timing';
import type { WeeklyTime } from './weeklyTime';

/** iOS keeps at most 64 pending notifications. */
const MAX_PENDING_COUNT = 60;

interface HabitDayReminder {
  kind: 'habit';
  at: Date;
  habitId: string;
  date: CalendarDate;
  day: HabitDay;
}

export type Reminder =
  | { kind: 'session-end'; at: Date; name: string; plannedMin: number }
  | { kind: 'break-end'; at: Date }
  | { kind: 'weekly-reflection'; at: WeeklyTime }
  | HabitDayReminder;

export interface ReminderSources {
  profile: Profile;
  activeSession: (FocusSession & { name: string }) | null;
  breakEndsAt: string | null;
  /** The days of each habit, from today on. */
  habitDays: HabitDay[];
}

/**
 * Lists every reminder that applies at `now`. Those whose time has passed are included, so that
 * the caller leaves them in the notification centre; they do not count toward the limit.
 */
export function planReminders(
  sources: ReminderSources,
  now: Date,
  deviceTimeZone: string,
): Reminder[] {
  const reminders = listFixedReminders(sources);
  if (!sources.profile.habitRemindersEnabled) return reminders;

  let pendingCount = reminders.filter((reminder) => !isReminderDue(reminder, now)).length;
  for (const reminder of generateHabitReminders(sources, deviceTimeZone)) {
    if (pendingCount === MAX_PENDING_COUNT) break;
    reminders.push(reminder);
    if (!isReminderDue(reminder, now)) pendingCount += 1;
  }
  return reminders;
}

export function isReminderDue({ at }: Reminder, now: Date): boolean {
  return at instanceof Date && at <= now;
}

function listFixedReminders({ profile, activeSession, breakEndsAt }: ReminderSources): Reminder[] {
  const reminders: Reminder[] = [];
  if (activeSession?.state === 'running') {
    const { name, plannedMin } = activeSession;
    reminders.push({
      kind: 'session-end',
      at: calculatePlannedEnd(activeSession),
      name,
      plannedMin,
    });
  }
  if (breakEndsAt && !activeSession) {
    reminders.push({ kind: 'break-end', at: new Date(breakEndsAt) });
  }
  if (profile.weeklyReminderEnabled) {
    const at = { weekday: profile.weeklyReminderWeekday, time: profile.weeklyReminderTime };
    reminders.push({ kind: 'weekly-reflection', at });
  }
  return reminders;
}

/** Yields in time order, and lazily, because time zone conversions are slow. */
function* generateHabitReminders(
  { profile, habitDays }: ReminderSources,
  deviceTimeZone: string,
): Generator<HabitDayReminder> {
  const openDays = habitDays
    .filter(({ habit, status }) => !habit.archived && (status === 'pending' || status === 'future'))
    .sort((a, b) => Date.parse(a.date) - Date.parse(b.date));

  for (const [date, days] of groupBy(openDays, (day) => day.date)) {
    const dayStart = getZonedInstant(date, '00:00', profile.timezone);
    const reminders = days.flatMap((day): HabitDayReminder[] => {
      const { id: habitId, reminderTime } = day.habit;
      if (!reminderTime) return [];
      const at = getFirstInstantAtTime(reminderTime, dayStart, deviceTimeZone);
      return [{ kind: 'habit', at, habitId, date, day }];
    });
    yield* reminders.sort((a, b) => a.at.getTime() - b.at.getTime());
  }
}

/** Returns the first instant from `start` on at which it is `time` in `timeZone`. */
function getFirstInstantAtTime(time: string, start: Date, timeZone: string): Date {
  const date = getZonedDate(start, timeZone);
  const instant = getZonedInstant(date, time, timeZone);
  return instant >= start ? instant : getZonedInstant(addCalendarDays(date, 1), time, timeZone);
}
