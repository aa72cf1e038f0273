import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'background-refresh';
const MINIMUM_INTERVAL_MIN = 30;

/** Has the system run `refresh` now and then. Call it as the bundle loads: a background launch renders nothing. */
export function registerBackgroundRefresh(refresh: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await refresh();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.error(error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN }).catch(console.error);
}
