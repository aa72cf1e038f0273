import { useState } from 'react';

import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { Section } from '@/components/lists/Section';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { formatTimeOfDay, formatWeekday } from '@/i18n/dates';
import { translate } from '@/i18n/translate';
import { useNotificationAccess } from '@/queries/notificationAccess';
import { useProfile } from '@/queries/profile';

import { MissingAccessRow } from './MissingAccessRow';
import { useToggleReminder } from './useToggleReminder';
import { WeeklyTimeSheet } from './WeeklyTimeSheet';

export function ReminderSettingsSection() {
  const profile = useProfile();
  const access = useNotificationAccess();
  const toggleHabitReminders = useToggleReminder('habitRemindersEnabled');
  const toggleWeeklyReminder = useToggleReminder('weeklyReminderEnabled');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const deniedHint =
    access?.permission === 'denied'
      ? translate('notifications.settings.enableInSystem')
      : undefined;
  const hasFullAccess = access?.permission === 'granted' && access.canScheduleExactAlarms;
  return (
    <Section title={translate('notifications.settings.title')}>
      <ListGroup>
        <SwitchRow
          icon="leaf-outline"
          iconColor="primary"
          title={translate('notifications.settings.habits')}
          subtitle={deniedHint}
          isOn={profile.habitRemindersEnabled}
          onChange={toggleHabitReminders}
        />
        <SwitchRow
          icon="book-outline"
          iconColor="primary"
          title={translate('notifications.settings.weeklyReflection')}
          subtitle={deniedHint}
          isOn={profile.weeklyReminderEnabled}
          onChange={toggleWeeklyReminder}
        />
        {profile.weeklyReminderEnabled && (
          <ListRow
            icon="time-outline"
            iconColor="primary"
            title={translate('notifications.settings.dayAndTime')}
            value={translate('notifications.settings.dayAndTimeValue', {
              weekday: formatWeekday(profile.weeklyReminderWeekday, 'weekday'),
              time: formatTimeOfDay(profile.weeklyReminderTime),
            })}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        {access && !hasFullAccess && <MissingAccessRow permission={access.permission} />}
      </ListGroup>
      {isSheetOpen && <WeeklyTimeSheet onClose={() => setIsSheetOpen(false)} />}
    </Section>
  );
}
