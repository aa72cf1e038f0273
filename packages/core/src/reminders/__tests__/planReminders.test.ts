import { expect, it } from 'vitest';

import {
  buildHabit,
  buildHabitLog,
  buildProfile,
  buildRunningSession,
} from '../../../test/builders';
import { TEST_NOW } from '../../../test/testClock';
import { listDates } from '../../dates/calendarDate';
import { evaluateHabitDays } from '../../habits/habitDay';
import { planReminders } from '../planReminders';

const TODAY = '2027-01-14';
const habit = buildHabit({ reminderTime: '20:00' });

function createPlan({
  habits = [habit],
  logs = [],
  profile = {},
  deviceTimeZone = 'UTC',
  ...sources
} = {}) {
  const dates = listDates(TODAY, '2027-01-16');
  return planReminders(
    {
      profile: buildProfile({ habitRemindersEnabled: true, ...profile }),
      activeSession: null,
      breakEndsAt: null,
      habitDays: habits.flatMap((item) => evaluateHabitDays(item, dates, logs, TODAY)),
      ...sources,
    },
    new Date(TEST_NOW),
    deviceTimeZone,
  );
}

const listPlannedDates = (options) => createPlan(options).map(({ date }) => date);

it('plans a habit on its weekdays only', () => {
  expect(listPlannedDates({ habits: [{ ...habit, weekdays: [4, 6] }] })).toEqual([
    TODAY,
    '2027-01-16',
  ]);
});

it.each([
  ['met', { value: 1 }],
  ['skipped', { value: 0, skipped: true }],
])('plans nothing for a day that is %s', (_status, log) => {
  expect(listPlannedDates({ logs: [buildHabitLog(log)] })).toEqual(['2027-01-15', '2027-01-16']);
});

it('keeps the reminder of a day that is short of its target', () => {
  const habits = [{ ...habit, type: 'numeric', target: 20 }];

  expect(listPlannedDates({ habits, logs: [buildHabitLog({ value: 12 })] })).toContain(TODAY);
});

it.each([
  ['an archived habit', { habits: [{ ...habit, archived: true }] }],
  ['a habit without a reminder time', { habits: [{ ...habit, reminderTime: null }] }],
  ['a profile with reminders off', { profile: { habitRemindersEnabled: false } }],
])('plans nothing for %s', (_description, options) => {
  expect(createPlan(options)).toEqual([]);
});

it('follows the time zone of the device', () => {
  const [reminder] = createPlan({ deviceTimeZone: 'Asia/Tokyo' });

  expect(reminder.at).toEqual(new Date('2027-01-14T20:00:00+09:00'));
});

it('assigns a reminder to the date that the profile has at its time', () => {
  const [, reminder] = createPlan({ deviceTimeZone: 'America/Los_Angeles' });

  expect(reminder).toMatchObject({ date: '2027-01-15', at: new Date('2027-01-14T20:00:00-08:00') });
});

it('plans no break end during a session', () => {
  const plan = createPlan({
    habits: [],
    activeSession: buildRunningSession(),
    breakEndsAt: '2027-01-14T09:05:00.000Z',
  });

  expect(plan.map(({ kind }) => kind)).toEqual(['session-end']);
});

it('limits the plan to the planned end, the weekly reflection and the 58 earliest habit reminders', () => {
  const plan = createPlan({
    habits: Array.from({ length: 40 }, () => buildHabit({ reminderTime: '09:01' })),
    activeSession: buildRunningSession(),
    profile: { weeklyReminderEnabled: true },
  });

  expect(plan.map(({ date, kind }) => date ?? kind)).toEqual([
    'session-end',
    'weekly-reflection',
    ...Array(40).fill(TODAY),
    ...Array(18).fill('2027-01-15'),
  ]);
});
