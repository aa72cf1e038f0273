import { expect } from '@playwright/test';

import { createUser } from './accounts';
import { pressButton } from './fixtures';

export const TASK_TITLE = 'Write the methods section';

/** Creates an account with a 60-minute goal, a task for it and a second task, both planned for today. */
export function createUserWithGoal(title = TASK_TITLE) {
  return createUser((batch, lifeAreaId) => {
    const goalId = batch.addRow('goal', { title: 'Thesis draft', lifeAreaId, targetMinutes: 60 });
    batch.addRow('task', { title, goalId, plannedDate: batch.today });
    batch.addRow('task', { title: 'Call the bank', plannedDate: batch.today, order: 1 });
  });
}

/** Presses a task's play button, and waits for the running timer. */
export async function startTask(page, title = TASK_TITLE) {
  await pressButton(page, `Start focus on ${title}`);
  await expect(page.getByRole('button', { name: 'Finish', exact: true })).toBeVisible();
}
