import {
  buildFinishedSession,
  buildGoal,
  buildPreset,
  buildRunningSession,
  buildSavedStart,
  buildTask,
} from '@longarc/core/test/builders';
import { receiveRow, renderRoutes } from '@test/renderScreen';
import { createSignedInApp } from '@test/testApp';
import { fillField, pressButton, pressControl } from '@test/userActions';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { Text } from '@/components/Text';
import { findActiveSession } from '@/data/repositories/sessionSummaries';

import { SessionEditScreen } from '../../history/SessionEditScreen';
import { PresetsScreen } from '../../presets/PresetsScreen';
import { FocusScreen } from '../FocusScreen';
import { FinishFirstSheet } from '../prompts/FinishFirstSheet';

// Records which texts are rendered.
jest.mock('@/components/Text', () => ({
  Text: jest.fn(jest.requireActual('@/components/Text').Text),
}));

const goal = buildGoal({ targetMinutes: 60 });
const task = buildTask({ goalId: goal.id });
const preset = buildPreset({ name: 'Reading', durationMin: 25 });
const savedStart = buildSavedStart({ presetId: preset.id, goalId: goal.id });

async function renderAt(url, rows = {}) {
  const app = await createSignedInApp({
    rows: { goal: [goal], task: [task], preset: [preset], savedStart: [savedStart], ...rows },
  });
  const screens = {
    focus: () => (
      <>
        <FocusScreen />
        <FinishFirstSheet />
      </>
    ),
    presets: PresetsScreen,
    'session/[id]': SessionEditScreen,
  };
  await renderRoutes(app, screens, url);
  return app;
}

/** Opens Focus at 09:00 on a 25-minute session that started at `startTime`. */
async function renderSession(startTime, rows = {}) {
  const session = buildRunningSession({
    startedAt: `2027-01-14T${startTime}.000Z`,
    taskId: task.id,
    resolvedGoalId: goal.id,
  });
  return { ...(await renderAt('/focus', { focusSession: [session], ...rows })), session };
}

describe('ready', () => {
  it('preselects a linked Saved Start without starting it', async () => {
    const { store } = await renderAt(`/focus?savedStartId=${savedStart.id}`);

    await screen.findByRole('radio', { name: 'Reading, 25 min', checked: true });

    expect(await store.read(findActiveSession)).toBeNull();
  });

  it('starts with a one-off length', async () => {
    await renderAt('/focus');
    await pressButton('Change length, 50 min');
    await pressButton('45 min');
    await screen.findByText('45:00');

    await pressButton('Start');

    expect(await screen.findByText('Deep work · 45 min')).toBeOnTheScreen();
  });
});

describe('a tick', () => {
  async function runTick() {
    const { clock, store } = await renderSession('08:49:30');
    await screen.findByText('+10 min');
    clock.advanceSeconds(1);
    await screen.findByText('14:29');
    const storeSpies = [jest.spyOn(store, 'read'), jest.spyOn(store, 'write')];
    Text.mockClear();
    clock.advanceSeconds(1);
    await screen.findByText('14:28');
    return storeSpies.flatMap((spy) => spy.mock.calls);
  }

  it('renders no text outside the dial', async () => {
    await runTick();

    expect(Text.mock.calls.map(([{ children }]) => children)).toEqual([
      '14:28',
      expect.stringContaining('Ends at'),
    ]);
  });

  it('neither reads nor writes the store', async () => {
    expect(await runTick()).toEqual([]);
  });
});

describe('the finish sheet', () => {
  it('keeps a note when it is dismissed at once', async () => {
    const app = await renderSession('08:30:00');
    await pressButton('Finish');

    await fillField('Note', 'Found the thread');
    await pressButton('5 min break');

    await screen.findByText('Take a break');
    await waitFor(async () =>
      expect((await app.findRow('focusSession', app.session.id)).note).toBe('Found the thread'),
    );
  });

  it('cuts a forgotten timer back to its planned length', async () => {
    await renderSession('06:00:00');
    await pressButton('Finish');

    await pressButton('Cut to 25 min');

    expect(await screen.findByText('41%')).toBeOnTheScreen();
  });

  it('ends a forgotten timer at a chosen time', async () => {
    await renderSession('06:00:00');
    await pressButton('Finish');
    await pressButton('Set end');

    fireEvent.changeText(await screen.findByDisplayValue('06:25'), '06:45');
    await pressButton('Done');

    expect(await screen.findByText('45 min')).toBeOnTheScreen();
  });

  it('marks the task as done', async () => {
    const app = await renderSession('08:30:00');
    await pressButton('Finish');

    await pressControl('checkbox', 'Mark the task as done');

    await screen.findByRole('checkbox', { checked: true });
    expect((await app.findRow('task', task.id)).status).toBe('done');
  });

  it('marks a reached goal as achieved', async () => {
    const app = await renderSession('08:30:00', { goal: [{ ...goal, targetMinutes: 30 }] });
    await pressButton('Finish');

    await pressButton('Mark as achieved');

    await screen.findByText('Goal achieved. Well done.');
    expect(await app.findRow('goal', goal.id)).toMatchObject({
      status: 'achieved',
      achievementOffered: true,
    });
  });

  it('does not offer an achievement a second time', async () => {
    const offeredGoal = { ...goal, targetMinutes: 30, achievementOffered: true };
    await renderSession('08:30:00', { goal: [offeredGoal] });

    await pressButton('Finish');

    await screen.findByText('You reached your target of 30 min.');
    expect(screen.queryByText('Mark as achieved')).toBeNull();
  });

  it('opens when another device finishes the session', async () => {
    const app = await renderSession('08:30:00');
    await screen.findByText('+5:00');
    const { id, startedAt } = app.session;

    await receiveRow(app, 'focusSession', buildFinishedSession({ id, startedAt }));

    expect(await screen.findByText('Session saved')).toBeOnTheScreen();
  });
});

it('does not offer to extend a forgotten timer', async () => {
  await renderSession('06:00:00');

  await screen.findByText('+2:35:00');

  expect(screen.queryByLabelText('Add 5 minutes')).toBeNull();
});

it.each([
  ['Cut to 25 min and start', 25 * 60],
  ['Keep all and start', 12 * 3_600],
])('ends a forgotten timer on a second start with "%s"', async (label, expectedSec) => {
  const session = buildRunningSession({ startedAt: '2027-01-13T21:00:00.000Z' });
  const app = await renderAt(`/focus?prompt=finishFirst&taskId=${task.id}`, {
    focusSession: [session],
  });

  await pressButton(label);

  await screen.findByRole('heading', { name: task.title });
  expect((await app.findRow('focusSession', session.id)).focusedSec).toBe(expectedSec);
});

it('names the Saved Starts that use a preset before deleting it', async () => {
  await renderAt('/presets');
  await pressButton('Reading, 25 min');

  await userEvent.press(
    await screen.findByRole('button', { name: 'Delete preset', disabled: false }),
  );

  expect(await screen.findByText(/“Morning pages” uses it/)).toBeOnTheScreen();
});

it('keeps an edit from another device when the session editor saves a different field', async () => {
  const session = buildFinishedSession();
  const app = await renderAt(`/session/${session.id}`, { focusSession: [session] });
  await userEvent.type(await screen.findByLabelText('Note'), 'Calm');
  const remoteEdit = { energy: 5, focusedSec: 2_400, goalId: goal.id };
  await receiveRow(app, 'focusSession', buildFinishedSession({ id: session.id, ...remoteEdit }));

  await pressButton('Save');

  await waitFor(async () =>
    expect(await app.findRow('focusSession', session.id)).toMatchObject({
      ...remoteEdit,
      note: 'Calm',
    }),
  );
});

it('saves a note on a session under a minute', async () => {
  const session = buildFinishedSession({ state: 'abandoned', focusedSec: 40 });
  const app = await renderAt(`/session/${session.id}`, { focusSession: [session] });
  await userEvent.type(await screen.findByLabelText('Note'), 'Call');

  await pressButton('Save');

  await waitFor(async () =>
    expect((await app.findRow('focusSession', session.id)).note).toBe('Call'),
  );
});

it('restores a deleted session with Undo after its editor has closed', async () => {
  const session = buildFinishedSession();
  const app = await renderAt(`/session/${session.id}`, { focusSession: [session] });
  await pressButton('Delete session');

  await pressButton('Undo');

  await waitFor(async () => expect(await app.findRow('focusSession', session.id)).not.toBeNull());
});

it('shows the time gained when a session leaves the goal’s percentage unchanged', async () => {
  await renderSession('08:40:00', { goal: [{ ...goal, targetMinutes: 6_000 }] });

  await pressButton('Finish');

  await screen.findByText(/more like this/);
  expect(screen.getByText('+20 min')).toBeOnTheScreen();
});
