import { getZonedDate } from '@longarc/core/dates/timeZone';
import { getReflectionWeekStart } from '@longarc/core/reminders/weeklyTime';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useSetupStage } from '@/queries/onboarding';
import {
  openedReminderStore,
  type OpenedReminder,
} from '@/services/notifications/reminderResponses';
import { useDependencies } from '@/state/AppContext';

/** Opens the screen of a tapped reminder. After a cold start the tap waits for the navigator. */
export function ReminderNavigation() {
  const { openedReminder } = useStore(openedReminderStore);
  return openedReminder && <ReminderRedirect openedReminder={openedReminder} />;
}

function ReminderRedirect({ openedReminder }: { openedReminder: OpenedReminder }) {
  const { clock } = useDependencies();
  const isNavigatorMounted = useSetupStage().data === 'complete';

  useEffect(() => {
    if (!isNavigatorMounted) return;
    openedReminderStore.setState({ openedReminder: null });
    router.navigate(getReminderRoute(openedReminder, clock.getTimeZone()));
  }, [openedReminder, isNavigatorMounted, clock]);
  return null;
}

function getReminderRoute(
  { subject, deliveredAt }: OpenedReminder,
  deviceTimeZone: string,
): string {
  switch (subject.kind) {
    case 'session-end':
    case 'break-end':
      return '/focus';
    case 'habit':
      return `/habit/${subject.habitId}`;
    case 'weekly-reflection':
      return `/review?view=week&week=${getReflectionWeekStart(getZonedDate(deliveredAt, deviceTimeZone))}`;
  }
}
