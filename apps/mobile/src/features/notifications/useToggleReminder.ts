import { useRequestNotificationAccess } from '@/queries/notificationAccess';
import { useUpdateProfile } from '@/queries/profile';

/** Returns a function that turns a kind of reminder on or off. Turning one on asks for permission. */
export function useToggleReminder(
  field: 'habitRemindersEnabled' | 'weeklyReminderEnabled',
  onDenied?: () => void,
) {
  const updateProfile = useUpdateProfile();
  const requestAccess = useRequestNotificationAccess(onDenied);

  return function toggleReminder(isEnabled: boolean): void {
    updateProfile.mutate({ [field]: isEnabled });
    if (isEnabled) requestAccess.mutate();
  };
}
