import { expect } from '@playwright/test';

import { createUser, createUserWithHistory } from '../support/accounts';
import { captureScreen, captureWithText } from '../support/captureScreen';
import { pressButton, skipTime, test } from '../support/fixtures';
import { createUserWithGoal, startTask } from '../support/sessions';

function dismissSheet(page) {
  return page.mouse.click(195, 20);
}

test('focus from ready to break', async ({ openDevice }) => {
  const page = await openDevice(await createUserWithHistory());
  await pressButton(page, 'Focus');
  await pressButton(page, 'Task, None');
  await captureWithText(page, 'No task', 'focus-task-picker');
  await page.getByRole('searchbox').fill('passport');
  await captureWithText(page, '“passport”', 'focus-task-picker-no-results');
  await page.getByRole('searchbox').fill('methods');
  await page.getByRole('radio', { name: 'Write the methods section' }).click();
  await captureWithText(page, 'Morning pages', 'focus-ready');

  await pressButton(page, 'Start');
  await captureWithText(page, 'Not now', 'focus-first-session');
  await pressButton(page, 'Not now');
  await skipTime(page, 18 * 60);
  await captureWithText(page, 'Ends at', 'focus-running');
  await skipTime(page, 34 * 60);
  await captureWithText(page, 'Overtime', 'focus-overtime');

  await pressButton(page, 'Finish');
  await page.getByRole('radio', { name: '4, Good' }).click();
  await expect(page.getByRole('radio', { name: '4, Good' })).toBeChecked();
  await captureWithText(page, 'Session saved', 'focus-finish');
  await pressButton(page, '10 min break');
  await captureWithText(page, 'Take a break', 'focus-break');
  await pressButton(page, 'Close');
  await captureScreen(page, 'focus-break-button');
  await pressButton(page, 'Focus');
  await skipTime(page, 10 * 60);
  await captureWithText(page, 'Your break is over', 'focus-break-over');
});

test('focus paused, its options and the session bar', async ({ openDevice }) => {
  const page = await openDevice(await createUserWithGoal());
  await startTask(page);
  await pressButton(page, 'Not now');
  await skipTime(page, 18 * 60);
  await pressButton(page, 'Pause');
  await captureWithText(page, 'Resume', 'focus-paused');
  await pressButton(page, 'Session options');
  await captureWithText(page, 'Discard session', 'focus-options');
  await dismissSheet(page);

  await pressButton(page, 'Resume');
  await expect(page.getByText('Ends at')).toBeVisible();
  await pressButton(page, 'Close');
  await captureWithText(page, 'In focus', 'focus-session-bar');
  await pressButton(page, 'Start focus on Call the bank');
  await captureWithText(page, 'Keep going', 'focus-finish-first');
  await pressButton(page, 'Keep going');
  await skipTime(page, 23 * 3_600);
  await pressButton(page, 'Start focus on Call the bank');
  await captureWithText(page, 'Keep all and start', 'focus-finish-first-overtime');
  await pressButton(page, 'Cut to 50 min and start');
  await captureWithText(page, 'Link a goal', 'focus-no-goal');
  await pressButton(page, 'Link a goal');
  await captureWithText(page, '50 min of 1 h', 'focus-goal-picker');
  await page.getByRole('radio', { name: 'Thesis draft' }).click();
  await pressButton(page, 'Finish');
  await captureWithText(page, 'Under a minute', 'focus-under-a-minute');
});

test('focus forgotten, with a long title and a goal reached', async ({ openDevice }) => {
  const title = 'Rewrite the sampling section with the pilot data and the feedback. '
    .repeat(3)
    .trim();
  const page = await openDevice(await createUserWithGoal(title));
  await startTask(page, title);
  await pressButton(page, 'Not now');
  await skipTime(page, 170 * 60);
  await captureWithText(page, 'Overtime', 'focus-long-overtime');
  await pressButton(page, 'Finish');
  await captureWithText(page, 'Keep all', 'focus-finish-overtime');
  await pressButton(page, 'Keep all');
  await captureWithText(page, 'Mark as achieved', 'focus-goal-reached');
  await pressButton(page, 'Mark as achieved');
  await captureWithText(page, 'Well done', 'focus-goal-achieved');

  await page.goto('/history');
  await page.getByRole('button', { name: 'of overtime' }).click();
  await captureWithText(page, 'Keep all', 'history-trim');
});

test('focus on first use', async ({ openDevice }) => {
  const page = await openDevice(await createUser());
  await pressButton(page, 'Focus');
  await captureWithText(page, 'Quick admin', 'focus-first-use');
  await pressButton(page, 'Change length, 50 min');
  await captureWithText(page, 'Length of this session', 'focus-length');
  await dismissSheet(page);
  await pressButton(page, 'Save this set-up');
  await captureWithText(page, 'New Saved Start', 'saved-start-new');

  await page.goto('/saved-starts');
  await captureWithText(page, 'No Saved Starts yet', 'saved-starts-empty');
  await page.goto('/history');
  await captureWithText(page, 'No sessions yet', 'history-empty');
  await page.getByRole('button', { name: 'Add a past session' }).last().click();
  await page.getByRole('button', { name: 'Ended' }).click();
  await page.getByRole('textbox', { name: 'Ended' }).fill('11:00');
  await pressButton(page, 'Done');
  await captureWithText(page, 'in the future', 'history-add-error');
  await page.goto('/session/unknown');
  await captureWithText(page, 'This session was deleted', 'history-missing');
});

test('presets and Saved Starts', async ({ openDevice }) => {
  const page = await openDevice(await createUserWithHistory());
  await pressButton(page, 'Focus');
  await pressButton(page, 'Edit presets');
  await pressButton(page, 'New preset');
  await page.getByLabel('Name').fill('Reading');
  await page.getByLabel('Length in minutes').fill('200');
  await pressButton(page, 'Save');
  await captureWithText(page, 'between 1 and 180', 'preset-error');
  await pressButton(page, '25 min');
  await pressButton(page, 'Save');
  await captureWithText(page, 'Yours', 'presets');
  await pressButton(page, 'Deep work, 50 min');
  await captureWithText(page, 'Reset to', 'preset-built-in');
  await dismissSheet(page);

  await pressButton(page, 'Back');
  await pressButton(page, 'Edit Saved Starts');
  await captureWithText(page, 'Touch and hold', 'saved-starts');
  await page.getByRole('button', { name: /^Morning pages/ }).click();
  await captureWithText(page, 'Edit Saved Start', 'saved-start-edit');

  await page.getByRole('dialog').getByRole('radio', { name: 'Reading' }).click();
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit presets');
  await pressButton(page, 'Reading, 25 min');
  await pressButton(page, 'Delete preset');
  await captureWithText(page, 'uses it', 'preset-in-use');
});

test('history and the session editor', async ({ openDevice }) => {
  const page = await openDevice(await createUserWithHistory());
  await pressButton(page, 'Focus');
  await pressButton(page, 'History');
  await captureWithText(page, 'This month', 'history');
  await page.getByRole('button', { name: /\d–\d/ }).first().click();
  await captureWithText(page, 'Delete session', 'history-editor');
});

test('history after two offline starts', async ({ openDevice }) => {
  const user = await createUser((batch, lifeAreaId) => {
    const goalId = batch.addRow('goal', { title: 'Thesis draft', lifeAreaId, targetMinutes: 600 });
    const addSession = (start, end, values = {}) =>
      batch.addRow('focusSession', {
        goalId,
        plannedMin: 50,
        state: 'finished',
        startedAt: `${batch.today}T${start}.000Z`,
        endedAt: `${batch.today}T${end}.000Z`,
        source: 'phone',
        ...values,
      });
    addSession('06:00:00', '06:00:40');
    addSession('07:00:00', '07:50:00', { energy: 4, note: 'The sampling argument finally works.' });
    addSession('07:30:00', '08:00:00');
    addSession('09:00:00', '09:20:00', { autoFinished: true });
  });
  const page = await openDevice(user);
  await captureWithText(page, 'Got it', 'focus-auto-finished');
  await pressButton(page, 'Got it');
  await pressButton(page, 'Focus');
  await pressButton(page, 'History');
  await captureWithText(page, 'Overlaps another session', 'history-marks');
});
