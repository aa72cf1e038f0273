import { addCalendarDays } from '@longarc/core/dates/calendarDate';
import { getZonedDate } from '@longarc/core/dates/timeZone';
import type { ReminderSources } from '@longarc/core/reminders/planReminders';

import type { ReadContext, TableName } from '../db/localStore';
import { BREAK_SETTING } from './breaks';
import { readHabitDays } from './habitDays';
import { HABIT_TABLES, listActiveHabits } from './habits';
import { getProfile } from './profile';
import { findActiveSession, SESSION_SUMMARY_TABLES } from './sessionSummaries';
import { readSetting } from './settings';

const LOOKAHEAD_DAY_COUNT = 28;

export const REMINDER_SOURCE_TABLES: TableName[] = [
  'profile',
  'setting',
  ...HABIT_TABLES,
  ...SESSION_SUMMARY_TABLES,
];

export async function readReminderSources(
  context: ReadContext,
  now: Date,
): Promise<ReminderSources> {
  const profile = await getProfile(context);
  const today = getZonedDate(now, profile.timezone);
  const lastDate = addCalendarDays(today, LOOKAHEAD_DAY_COUNT);
  const habits = (await listActiveHabits(context)).filter((habit) => habit.reminderTime !== null);
  const currentBreak = await readSetting(context, BREAK_SETTING);
  return {
    profile,
    activeSession: await findActiveSession(context),
    breakEndsAt: currentBreak?.endsAt ?? null,
    habitDays: await readHabitDays(context, habits, today, lastDate, today),
  };
}
