import { isReminderDue, planReminders, type Reminder } from '@longarc/core/reminders/planReminders';
import { formatReminderId, parseReminderId } from '@longarc/core/reminders/reminderIds';

import { readReminderSources } from '@/data/repositories/reminderSources';
import type { PushService } from '@/platform/pushService';

import type { Account } from '../auth/account';
import { buildReminderPayload } from './reminderPayload';

/** Keeps the system's notifications equal to the plan, by applying the difference. */
export function createReminderScheduler(
  { store, dependencies }: Account,
  pushService: PushService,
) {
  const { clock, notificationPermissions } = dependencies;
  // What this process scheduled under each id. It starts empty, so a launch schedules everything
  // again: Android drops the alarms of a force-stopped app while still listing them as pending.
  const signaturesById = new Map<string, string>();

  async function updateReminders(): Promise<void> {
    const { permission, canScheduleExactAlarms } = await notificationPermissions.getAccess();
    if (permission !== 'granted') return cancelRemindersExcept([]);

    const timeZone = clock.getTimeZone();
    const sources = await store.read((context) => readReminderSources(context, clock.now()));
    const reminders = planReminders(sources, clock.now(), timeZone);
    await cancelRemindersExcept(reminders);

    const pendingIds = new Set(await pushService.listPendingIds());
    for (const reminder of reminders) {
      const payload = buildReminderPayload(reminder);
      // Android fixes the time zone and the exactness of an alarm when it is set.
      const signature = JSON.stringify([reminder.at, payload, timeZone, canScheduleExactAlarms]);
      const isChanged = signature !== signaturesById.get(payload.id);

      if (isReminderDue(reminder, clock.now())) {
        if (isChanged && signaturesById.has(payload.id)) await pushService.cancel(payload.id);
      } else if (isChanged || !pendingIds.has(payload.id)) {
        await pushService.scheduleLocal(reminder.at, payload);
      }
      signaturesById.set(payload.id, signature);
    }
  }

  async function cancelRemindersExcept(reminders: Reminder[]): Promise<void> {
    const plannedIds = new Set(reminders.map(formatReminderId));
    const ids = [
      ...(await pushService.listPendingIds()),
      ...(await pushService.listDeliveredIds()),
    ];
    const obsoleteIds = ids.filter((id) => parseReminderId(id) !== null && !plannedIds.has(id));
    for (const id of obsoleteIds) {
      await pushService.cancel(id);
      signaturesById.delete(id);
    }
  }

  return { updateReminders, cancelAllReminders: () => cancelRemindersExcept([]) };
}
