import { showToast } from '@/components/overlays/toasts';
import { translate } from '@/i18n/translate';
import { useDependencies } from '@/state/AppContext';

import { useToggleReminder } from './useToggleReminder';

/** Returns a function that turns habit reminders on, to call when a habit is given a reminder time. */
export function useEnableHabitReminders(): () => void {
  const { openSettings } = useDependencies().notificationPermissions;
  const toggleHabitReminders = useToggleReminder('habitRemindersEnabled', () =>
    showToast(translate('notifications.settings.enableInSystem'), {
      label: translate('common.actions.openSettings'),
      onPress: openSettings,
    }),
  );
  return () => toggleHabitReminders(true);
}
