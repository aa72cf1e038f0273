import { expect } from '@playwright/test';

import { createUser, createUserWithHistory } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { pressButton, test } from '../support/fixtures';
import { getTaskButton, submitQuickAdd, swipeTask } from '../support/tasks';
import { addSeedTeams } from '../support/teams';

test('today with history', async ({ openDevice }) => {
  const user = await createUserWithHistory();
  await addSeedTeams(user);
  const page = await openDevice(user);

  await expect(getTaskButton(page, 'Review the launch checklist')).toBeVisible();
  await captureScreen(page, 'today');
  await page.context().setOffline(true);
  await swipeTask(page, 'Easy run by the river', -170);
  await expect(page.getByRole('button', { name: 'Pick a day' })).toBeVisible();
  await captureScreen(page, 'today-swipe-offline');
  await pressButton(page, 'Pick a day');
  await captureScreen(page, 'today-pick-day');
});

test('today without tasks, and quick add', async ({ openDevice }) => {
  const user = await createUser((batch, lifeAreaId) => {
    batch.addRow('goal', { title: 'Thesis draft', targetMinutes: 600, lifeAreaId });
  });
  const page = await openDevice(user);

  await expect(page.getByText('Nothing planned')).toBeVisible();
  await captureScreen(page, 'today-empty');
  await pressButton(page, 'Add a task');
  await captureScreen(page, 'quick-add-empty');
  await submitQuickAdd(page, 'Water the plants');
  await page.getByRole('textbox').fill('Outline by Friday 45m #writing @thesis');
  await captureScreen(page, 'quick-add');
});

test('today with a long title and many unplanned tasks', async ({ openDevice }) => {
  const user = await createUser((batch) => {
    batch.addRow('task', {
      title: 'Go through a draft. '.repeat(10),
      dueDate: batch.getDate(-20),
      order: -1,
    });
    for (let order = 0; order < 500; order += 1)
      batch.addRow('task', {
        title: `Scan page ${order + 1}`,
        plannedDate: batch.getDate(-1),
        order,
      });
  });
  const page = await openDevice(user);

  await expect(getTaskButton(page, 'Go through')).toBeVisible();
  await captureScreen(page, 'today-many');
  await page.getByRole('button', { name: /^Show more/ }).hover();
  await captureScreen(page, 'today-many-end');
});
