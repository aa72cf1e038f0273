import { useState } from 'react';

import { DateTimeForm } from '@/components/forms/DateTimeForm';
import { WeekdayPicker } from '@/components/forms/WeekdayPicker';
import { Sheet } from '@/components/overlays/Sheet';
import { translate } from '@/i18n/translate';
import { useProfile, useUpdateProfile } from '@/queries/profile';

export function WeeklyTimeSheet({ onClose }: { onClose: () => void }) {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const [weekdays, setWeekdays] = useState([profile.weeklyReminderWeekday]);

  function saveTime(weeklyReminderTime: string) {
    updateProfile.mutate({ weeklyReminderWeekday: weekdays[0], weeklyReminderTime });
    onClose();
  }

  return (
    <Sheet title={translate('notifications.settings.weeklyReflection')} onClose={onClose}>
      <WeekdayPicker isSingleChoice value={weekdays} onChange={setWeekdays} />
      <DateTimeForm
        mode="time"
        label={translate('notifications.settings.time')}
        initialValue={profile.weeklyReminderTime}
        onSubmit={saveTime}
      />
    </Sheet>
  );
}
