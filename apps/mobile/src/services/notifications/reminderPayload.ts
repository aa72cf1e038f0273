import type { HabitDay } from '@longarc/core/habits/habitDay';
import type { Reminder } from '@longarc/core/reminders/planReminders';
import { formatReminderId } from '@longarc/core/reminders/reminderIds';

import { formatHabitAmount } from '@/i18n/habitText';
import { formatMinutes } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';
import type { NotificationPayload } from '@/platform/pushService';

export function buildReminderPayload(reminder: Reminder): NotificationPayload {
  const id = formatReminderId(reminder);
  switch (reminder.kind) {
    case 'session-end':
      return {
        id,
        channel: 'timer',
        title: translate('notifications.sessionEnd.title', {
          duration: formatMinutes(reminder.plannedMin),
        }),
        body: translate('notifications.sessionEnd.body', { name: reminder.name }),
      };
    case 'break-end':
      return {
        id,
        channel: 'timer',
        title: translate('notifications.breakEnd.title'),
        body: translate('notifications.breakEnd.body'),
      };
    case 'weekly-reflection':
      return {
        id,
        channel: 'reflection',
        title: translate('notifications.weeklyReflection.title'),
        body: translate('notifications.weeklyReflection.body'),
      };
    case 'habit':
      return { id, channel: 'habits', ...buildHabitContent(reminder.day) };
  }
}

function buildHabitContent({ habit, target }: HabitDay) {
  const isCheck = habit.type === 'check';
  const amount = formatHabitAmount(target, habit.unit);
  return {
    title: habit.name,
    body: isCheck
      ? translate(`notifications.checkHabit.${habit.kind}`)
      : translate(`notifications.numericHabit.${habit.kind}`, { amount }),
    // Ticking a reduce habit would record a slip.
    hasDoneAction: isCheck && habit.kind === 'build',
  };
}
