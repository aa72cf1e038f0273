import { useToggleReminder } from './useToggleReminder';

/** Returns a function that turns habit reminders on, to call when a habit is given a reminder time. */
export function useEnableHabitReminders(): () => void {
  const toggleHabitReminders = useToggleReminder('habitRemindersEnabled');
  return () => toggleHabitReminders(true);
}
