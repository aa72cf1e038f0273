import { buildHabit } from '@longarc/core/test/builders';
import { receiveRow, renderRoutes } from '@test/renderScreen';
import { createSignedInApp } from '@test/testApp';
import { pressButton, pressControl } from '@test/userActions';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { listHabits } from '@/data/repositories/habits';

import { HabitDetailScreen } from '../detail/HabitDetailScreen';
import { HabitCreateScreen } from '../editor/HabitCreateScreen';
import { HabitEditScreen } from '../editor/HabitEditScreen';
import { HabitsScreen } from '../HabitsScreen';

const SCREENS = {
  habits: HabitsScreen,
  'habit/new': HabitCreateScreen,
  'habit/[id]': HabitDetailScreen,
  'habit/edit/[id]': HabitEditScreen,
};

const reading = buildHabit({ name: 'Read', type: 'numeric', target: 20, unit: 'pages' });

async function renderHabitRoute(url, habits = []) {
  const app = await createSignedInApp({ rows: { habit: habits } });
  await renderRoutes(app, SCREENS, url);
  return app;
}

describe('Habits', () => {
  it('takes a check-in back with Undo', async () => {
    await renderHabitRoute('/habits', [buildHabit()]);
    await pressControl('checkbox', 'Stretch');
    await screen.findByText('1 of 1 met');

    await pressButton('Undo');

    expect(await screen.findByText('0 of 1 met')).toBeOnTheScreen();
  });

  it('checks in on the day that is chosen in the week strip', async () => {
    await renderHabitRoute('/habits', [buildHabit()]);
    await pressControl('radio', /January 12/);
    await screen.findByText('Not done');

    await pressControl('checkbox', 'Stretch');

    expect(await screen.findByLabelText('Tuesday, January 12, 1 of 1 met')).toBeOnTheScreen();
  });

  it('saves a number that was typed before midnight on that day', async () => {
    const { clock, dependencies } = await renderHabitRoute('/habits', [reading]);
    await pressButton('Log Read');
    await userEvent.paste(await screen.findByLabelText('Amount'), '20');
    clock.setTime('2027-01-15T00:01:00Z');
    await act(async () => {
      dependencies.appLifecycle.setForeground(false);
      dependencies.appLifecycle.setForeground(true);
    });
    await screen.findByText('Friday, January 15', { includeHiddenElements: true });

    await pressButton('Save');

    expect(await screen.findByLabelText('Thursday, January 14, 1 of 1 met')).toBeOnTheScreen();
  });

  it('explains an unreadable number and keeps it in the field', async () => {
    await renderHabitRoute('/habits', [reading]);
    await pressButton('Log Read');
    await userEvent.paste(await screen.findByLabelText('Amount'), '4,5,6');

    await pressButton('Save');

    expect(await screen.findByText(/Enter a positive number/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('4,5,6');
  });
});

describe('Habit detail', () => {
  it('skips a past day', async () => {
    await renderHabitRoute(`/habit/${reading.id}`, [reading]);
    await userEvent.press(await screen.findByLabelText('Tuesday, January 12, Not met'));

    await pressButton(/^Skip this day/);

    expect(await screen.findByLabelText('Tuesday, January 12, Skipped')).toBeOnTheScreen();
  });

  it('says so when another device deletes the habit', async () => {
    const app = await renderHabitRoute(`/habit/${reading.id}`, [reading]);
    await screen.findByText('Read');

    await receiveRow(app, 'habit', { ...reading, deleted: true });

    expect(await screen.findByText('This habit was deleted')).toBeOnTheScreen();
  });
});

describe('Habit editor', () => {
  it('refuses a target of 0', async () => {
    await renderHabitRoute('/habit/new?suggestion=read');
    await userEvent.paste(await screen.findByLabelText('Daily target'), '0');

    await pressButton('Save');

    expect(await screen.findByText('Enter a target greater than 0.')).toBeOnTheScreen();
  });

  it('gives a reduce check habit a limit of 0', async () => {
    const { store } = await renderHabitRoute('/habit/new?suggestion=coffee');
    await pressControl('radio', 'Yes or no');

    await pressButton('Save');

    await waitFor(async () =>
      expect(await store.read(listHabits)).toMatchObject([
        { kind: 'reduce', target: 0, unit: null },
      ]),
    );
  });

  it('keeps a target that another device changed while it was open', async () => {
    const app = await renderHabitRoute(`/habit/edit/${reading.id}`, [reading]);
    await userEvent.paste(await screen.findByLabelText('Name'), 'Read fiction');
    await receiveRow(app, 'habit', { ...reading, target: 30 });

    await pressButton('Save');

    await waitFor(async () =>
      expect(await app.store.read(listHabits)).toMatchObject([
        { name: 'Read fiction', target: 30 },
      ]),
    );
  });

  it('saves a reminder time together with a changed weekday', async () => {
    const { store } = await renderHabitRoute(`/habit/edit/${reading.id}`, [reading]);
    await pressControl('checkbox', 'Sunday');
    await pressButton('Reminder, Off');
    await pressButton('Done');

    await pressButton('Save');

    await waitFor(async () =>
      expect(await store.read(listHabits)).toMatchObject([
        { reminderTime: '09:00', weekdays: [1, 2, 3, 4, 5, 6] },
      ]),
    );
  });

  it('asks the system nothing when health consent is declined', async () => {
    const { dependencies } = await renderHabitRoute('/habit/new?suggestion=walk');
    await pressButton('Health link, Off');

    await pressButton('Not now');

    expect(await screen.findByRole('button', { name: 'Health link, Off' })).toBeOnTheScreen();
    expect(dependencies.healthSource.calls).toEqual([]);
  });
});
