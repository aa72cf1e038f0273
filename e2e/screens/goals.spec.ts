import { expect } from '@playwright/test';

import { createUser, createUserWithHistory } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { openTab, pressButton, test } from '../support/fixtures';
import { fillGoalForm, getGoalCard } from '../support/goals';

const LONG_TITLE =
  'Translate the collected letters of my great-grandmother from Portuguese and bind them for the family';

/** Adds a goal with a one-hour session on each of `dayOffsets`. */
function addGoal(batch, values, dayOffsets = []) {
  const goalId = batch.addRow('goal', values);
  for (const dayOffset of dayOffsets) {
    batch.addRow('focusSession', {
      goalId,
      plannedMin: 60,
      state: 'finished',
      startedAt: `${batch.getDate(dayOffset)}T06:00:00.000Z`,
      endedAt: `${batch.getDate(dayOffset)}T07:00:00.000Z`,
      source: 'phone',
    });
  }
}

test('goals with history', async ({ openDevice }) => {
  const page = await openDevice(await createUserWithHistory());
  await openTab(page, 'Goals');
  await expect(page.getByText('On pace')).toBeVisible();
  await captureScreen(page, 'goals');

  await getGoalCard(page, 'Thesis draft').click();
  await captureScreen(page, 'goal-on-pace');
  await pressButton(page, 'Goal options');
  await captureScreen(page, 'goal-menu');
  await pressButton(page, 'Edit goal');
  await captureScreen(page, 'goal-edit');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await getGoalCard(page, 'Spanish B1').click();
  await captureScreen(page, 'goal-behind');
  await pressButton(page, 'Back');

  await page.getByRole('radio', { name: 'Work' }).click();
  await captureScreen(page, 'goals-no-results');
  await pressButton(page, 'Achieved, 1');
  await captureScreen(page, 'goals-achieved');
  await getGoalCard(page, 'Bookkeeping course').click();
  await captureScreen(page, 'goal-achieved');
});

test('first goal', async ({ openDevice }) => {
  const page = await openDevice(await createUser());
  await openTab(page, 'Goals');
  await captureScreen(page, 'goals-empty');

  await pressButton(page, 'Add a goal');
  await fillGoalForm(page, '', '0');
  await pressButton(page, 'Save');
  await captureScreen(page, 'goal-form-errors');

  await fillGoalForm(page, 'Thesis draft', '60', 'In 10 weeks');
  await pressButton(page, 'Save');
  await captureScreen(page, 'goals-one');

  await getGoalCard(page, 'Thesis draft').click();
  await captureScreen(page, 'goal-new');
  await pressButton(page, 'Break it down');
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await captureScreen(page, 'goal-break-down');
});

test('goals in other states', async ({ openDevice }) => {
  const user = await createUser((batch, lifeAreaId) => {
    addGoal(batch, { lifeAreaId, title: 'First aid course', targetMinutes: 150 }, [-9, -5, -1]);
    addGoal(
      batch,
      { lifeAreaId, title: 'Tax return', targetMinutes: 600, dueDate: batch.getDate(-3) },
      [-20, -8],
    );
    addGoal(
      batch,
      { lifeAreaId, title: LONG_TITLE, targetMinutes: 90_030, dueDate: batch.getDate(400) },
      [-60, -50, -40],
    );
  });
  const page = await openDevice(user);
  await openTab(page, 'Goals');
  await captureScreen(page, 'goals-states');

  const titles = { reached: 'First aid course', overdue: 'Tax return', 'long-title': LONG_TITLE };
  for (const [state, title] of Object.entries(titles)) {
    await getGoalCard(page, title).click();
    await captureScreen(page, `goal-${state}`);
    await pressButton(page, 'Back');
  }

  await page.goto('/goal/00000000-0000-4000-8000-000000000000');
  await expect(page.getByText('This goal was deleted')).toBeVisible();
  await captureScreen(page, 'goal-deleted');
});

test('plan my day', async ({ openDevice }) => {
  const page = await openDevice(await createUserWithHistory());
  await pressButton(page, 'Plan my day');
  await captureScreen(page, 'goals-plan-my-day');
});

test('plan my day with nothing left', async ({ openDevice }) => {
  const user = await createUser((batch, lifeAreaId) =>
    addGoal(
      batch,
      { lifeAreaId, title: 'Thesis draft', targetMinutes: 3_600, dueDate: batch.getDate(70) },
      [0],
    ),
  );
  const page = await openDevice(user);
  await pressButton(page, 'Plan my day');
  await captureScreen(page, 'goals-plan-my-day-covered');

  await pressButton(page, 'Done');
  await openTab(page, 'Goals');
  await getGoalCard(page, 'Thesis draft').click();
  await page.context().setOffline(true);
  await captureScreen(page, 'goal-first-session-offline');
});

test('life areas', async ({ openDevice }) => {
  const page = await openDevice(await createUserWithHistory());
  await openTab(page, 'Goals');
  await pressButton(page, 'Life areas');
  await pressButton(page, 'Work');
  await captureScreen(page, 'life-area-edit');
  await pressButton(page, 'Archive');
  await captureScreen(page, 'life-areas');

  await pressButton(page, 'New life area');
  await page.getByRole('textbox', { name: 'Name' }).fill('health ');
  await pressButton(page, 'Save');
  await captureScreen(page, 'life-area-duplicate');
});
