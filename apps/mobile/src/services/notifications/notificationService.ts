import { REMINDER_SOURCE_TABLES } from '@/data/repositories/reminderSources';

import type { Account, AccountService } from '../auth/account';
import { coalesceRuns } from '../coalesceRuns';
import { startDeviceRegistration, uploadDeviceToken } from './deviceRegistration';
import { handleReminderResponse, openedReminderStore } from './reminderResponses';
import { createReminderScheduler } from './reminderScheduler';

/** Schedules reminders, handles the responses to them and registers the device. */
export function startNotificationService(account: Account): AccountService {
  const { appLifecycle, createPushService, reportError } = account.dependencies;
  const pushService = createPushService((token) => uploadDeviceToken(account, token));
  const scheduler = createReminderScheduler(account, pushService);
  const updateReminders = coalesceRuns(scheduler.updateReminders);
  let latestUpdate = Promise.resolve();

  function requestUpdate() {
    latestUpdate = updateReminders().catch(reportError);
  }

  const unsubscribeFunctions = [
    account.store.subscribe((changedTables) => {
      if (REMINDER_SOURCE_TABLES.some((table) => changedTables.has(table))) requestUpdate();
    }),
    appLifecycle.subscribe(requestUpdate),
    // A background refresh extends the plan even when it changes no row.
    account.sync.status.subscribe(() => {
      if (!appLifecycle.isForeground()) requestUpdate();
    }),
    pushService.subscribeToResponses((response) => {
      handleReminderResponse(account, response).catch(reportError);
    }),
    startDeviceRegistration(account, pushService),
  ];
  requestUpdate();

  return {
    stop() {
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      openedReminderStore.setState({ openedReminder: null });
      return latestUpdate;
    },
    clear: scheduler.cancelAllReminders,
  };
}
