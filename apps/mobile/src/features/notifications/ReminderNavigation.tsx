import type { CalendarDate } from '@longarc/core/dates/calendarDate';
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
    openReminderScreen(openedReminder, clock.getTimeZone());
  }, [openedReminder, isNavigatorMounted, clock]);
  return null;
}

function openReminderScreen(
  { subject, deliveredAt }: OpenedReminder,
  deviceTimeZone: string,
): void {
  switch (subject.kind) {
    case 'session-end':
    case 'break-end':
      return router.navigate('/focus');
    case 'habit':
      return router.navigate(`/habit/${subject.habitId}`);
    case 'weekly-reflection':
      return openWeeklyReview(getReflectionWeekStart(getZonedDate(deliveredAt, deviceTimeZone)));
  }
}

function openWeeklyReview(weekStart: CalendarDate): void {
  const href = `/review?view=week&week=${weekStart}`;
  // From a screen above the tabs, `navigate` would push a second copy of them.
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
