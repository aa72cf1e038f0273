import { getWeekStart, type CalendarDate } from '@longarc/core/dates/calendarDate';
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
import { useToday } from '@/state/TodayContext';

/** Opens the screen of a tapped reminder. After a cold start the tap waits for the navigator. */
export function ReminderNavigation() {
  const { openedReminder } = useStore(openedReminderStore);
  return openedReminder && <ReminderRedirect openedReminder={openedReminder} />;
}

function ReminderRedirect({ openedReminder }: { openedReminder: OpenedReminder }) {
  const { clock } = useDependencies();
  const { today } = useToday();
  const isNavigatorMounted = useSetupStage().data === 'complete';

  useEffect(() => {
    if (!isNavigatorMounted) return;
    openedReminderStore.setState({ openedReminder: null });
    openReminderScreen(openedReminder, clock.getTimeZone(), today);
  }, [openedReminder, isNavigatorMounted, clock, today]);
  return null;
}

function openReminderScreen(
  { subject, deliveredAt }: OpenedReminder,
  deviceTimeZone: string,
  today: CalendarDate,
): void {
  switch (subject.kind) {
    case 'session-end':
    case 'break-end':
      return router.navigate('/focus');
    case 'habit':
      return router.navigate(`/habit/${subject.habitId}`);
    case 'weekly-reflection':
      return openWeeklyReview(
        getReflectionWeekStart(getZonedDate(deliveredAt, deviceTimeZone)),
        today,
      );
  }
}

function openWeeklyReview(weekStart: CalendarDate, today: CalendarDate): void {
  // The current week has no parameter, so that the tab rolls over on Monday.
  const href = `/review?view=week${weekStart < getWeekStart(today) ? `&week=${weekStart}` : ''}`;
  // From a screen above the tabs, `navigate` would push a second copy of them.
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
