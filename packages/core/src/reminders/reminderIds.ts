import type { CalendarDate } from '../dates/calendarDate';

/** The Swift code also schedules and cancels `session-end`. */
const FIXED_REMINDER_IDS = ['session-end', 'break-end', 'weekly-reflection'] as const;

/** What a reminder is about. Its id holds all of it, so a response needs no further payload. */
export type ReminderSubject =
  | { kind: (typeof FIXED_REMINDER_IDS)[number] }
  | { kind: 'habit'; habitId: string; date: CalendarDate };

export function formatReminderId(subject: ReminderSubject): string {
  return subject.kind === 'habit' ? `habit_${subject.habitId}_${subject.date}` : subject.kind;
}

/** Returns null for the id of a notification that is not a reminder. */
export function parseReminderId(id: string): ReminderSubject | null {
  const [prefix, habitId, date] = id.split('_');
  if (prefix === 'habit' && habitId && date) return { kind: 'habit', habitId, date };
  const kind = FIXED_REMINDER_IDS.find((fixedId) => fixedId === id);
  return kind ? { kind } : null;
}
