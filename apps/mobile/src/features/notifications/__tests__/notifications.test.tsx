import { buildHabit, buildLifeArea, buildRunningSession } from '@longarc/core/test/builders';
import { renderRoutes, renderScreen } from '@test/renderScreen';
import { createSignedInApp } from '@test/testApp';
import { pressButton, pressControl } from '@test/userActions';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useUnstableGlobalHref } from 'expo-router';
import { Text } from 'react-native';

import { Button } from '@/components/Button';
import { requestNotificationAccess } from '@/services/notifications/notificationAccess';

import { ReminderSettingsSection } from '../ReminderSettingsSection';
import { SessionAlertPrompt } from '../SessionAlertPrompt';
import { useEnableHabitReminders } from '../useEnableHabitReminders';

const habit = buildHabit({ reminderTime: '20:00' });

async function renderWithSystemState(Screen, state, options?) {
  const app = await createSignedInApp(options);
  app.dependencies.notifications.setState(state);
  await renderScreen(app, Screen);
  return app.dependencies;
}

it('says what is lost when the session prompt is refused', async () => {
  await renderWithSystemState(SessionAlertPrompt, { promptAnswer: 'denied' });

  await pressButton('Allow');

  expect(await screen.findByText(/no alert when time is up/)).toBeOnTheScreen();
});

it('asks for exact alarms once notifications are allowed', async () => {
  await renderWithSystemState(SessionAlertPrompt, { canScheduleExactAlarms: false });

  await pressButton('Allow');

  expect(await screen.findByText(/Alarms & reminders/)).toBeOnTheScreen();
});

it('hides the session prompt after Not now', async () => {
  await renderWithSystemState(SessionAlertPrompt, {});

  await pressButton('Not now');

  await waitFor(() => expect(screen.queryByText(/Allow notifications/)).not.toBeOnTheScreen());
});

it('points both toggles to the system settings until permission is granted there', async () => {
  const { appLifecycle } = await renderWithSystemState(ReminderSettingsSection, {
    permission: 'denied',
  });
  expect(await screen.findAllByText('Enable notifications in system settings')).toHaveLength(2);

  await pressButton('Open system settings');
  await act(async () => {
    appLifecycle.setForeground(false);
    appLifecycle.setForeground(true);
  });

  await waitFor(() => expect(screen.queryByText(/system settings/)).not.toBeOnTheScreen());
});

it('says so when a habit reminder is chosen without permission', async () => {
  const HabitForm = () => <Button label="Choose a time" onPress={useEnableHabitReminders()} />;
  await renderWithSystemState(HabitForm, { promptAnswer: 'denied' });

  await pressButton('Choose a time');

  expect(await screen.findByText('Enable notifications in system settings')).toBeOnTheScreen();
});

it('schedules the weekly reflection for the chosen day and time', async () => {
  const { notifications } = await renderWithSystemState(
    ReminderSettingsSection,
    { permission: 'granted' },
    { profile: { weeklyReminderEnabled: true } },
  );

  await pressButton(/^When, Sunday/);
  await pressControl('radio', 'Friday');
  fireEvent.changeText(screen.getByLabelText('Time'), '16:30');
  await pressButton('Done');

  await waitFor(() =>
    expect(notifications.getState().pending).toMatchObject([{ dueAt: '2027-01-15T16:30:00.000Z' }]),
  );
});

it.each([
  ['session-end', '/focus'],
  [`habit_${habit.id}_2027-01-14`, `/habit/${habit.id}`],
  ['weekly-reflection', '/review?view=week'],
])(
  'opens the screen of %s when the tap comes before the first render',
  async (id, expectedHref) => {
    const app = await createSignedInApp({
      profile: { habitRemindersEnabled: true, weeklyReminderEnabled: true },
      rows: { lifeArea: [buildLifeArea()], habit: [habit], focusSession: [buildRunningSession()] },
    });
    const { notifications } = app.dependencies;
    await requestNotificationAccess(app.account);
    await waitFor(() => notifications.deliverNotification(id));
    const Href = () => <Text>{useUnstableGlobalHref()}</Text>;

    notifications.tapNotification(id);
    await renderRoutes(app, { focus: Href, 'habit/[id]': Href, review: Href });

    expect(await screen.findByText(expectedHref)).toBeOnTheScreen();
  },
);
