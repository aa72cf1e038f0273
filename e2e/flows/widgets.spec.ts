import { TEST_LOGIN_PASSWORD } from '@longarc/dev/testLogins';
import { expect } from '@playwright/test';

import { createUser } from '../support/accounts';
import { pressButton, test } from '../support/fixtures';
import { addHabit } from '../support/habits';
import { TASK_TITLE } from '../support/sessions';
import { getWidget, PANEL_OPTIONS, showWidgets } from '../support/widgets';

async function createUserWithRows() {
  const ids = {};
  const user = await createUser((batch) => {
    batch.addRow('task', { title: TASK_TITLE, plannedDate: batch.today });
    ids.taskId = batch.addRow('task', { title: 'Call the bank', plannedDate: batch.today });
    ids.habitId = addHabit(batch);
  });
  return { user, ...ids };
}

function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

test('a link that arrives while signed out opens after sign-in', async ({ openDevice }) => {
  const { user, habitId } = await createUserWithRows();
  const page = await openDevice();
  await page.goto(`/habit/${habitId}`);

  await pressButton(page, 'Sign in');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(user.profile.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_LOGIN_PASSWORD);
  await pressButton(page, 'Sign in');

  await expect(getHeading(page, 'Stretch')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
});

test('each link opens its screen from a cold start, and starts nothing', async ({ openDevice }) => {
  const { user, taskId, habitId } = await createUserWithRows();
  const page = await openDevice(user);
  const startButton = page.getByRole('button', { name: 'Start focus on Call the bank' });
  await expect(startButton).toBeVisible();
  const expectedElements = {
    [`/focus?taskId=${taskId}&prompt=finishFirst`]: page.getByRole('button', {
      name: /^Task.*Call the bank/,
    }),
    [`/task/${taskId}`]: page.getByRole('textbox', { name: 'Title' }),
    [`/habit/${habitId}`]: getHeading(page, 'Stretch'),
    '/habits': page.getByRole('tab', { name: 'Habits', selected: true }),
    '/saved-starts': getHeading(page, 'Saved Starts'),
    '/review?view=week&week=2027-01-04': page.getByRole('tab', { name: 'Review', selected: true }),
    '/task/new': getHeading(page, 'New task'),
    '/journal/new': getHeading(page, 'New entry'),
    '/': startButton,
  };

  for (const [path, expectedElement] of Object.entries(expectedElements)) {
    await page.goto(path);
    await expect(expectedElement, path).toBeVisible();
  }
});

test('a widget start during a session asks to finish that one first', async ({ openDevice }) => {
  const { user, taskId } = await createUserWithRows();
  const page = await openDevice(user, PANEL_OPTIONS);
  await showWidgets(page, 'Wide');
  await pressButton(getWidget(page, 'Today'), `Start focus on ${TASK_TITLE}`);
  await expect(getWidget(page, 'Focus')).toContainText(TASK_TITLE);

  await page.goto(`/focus?taskId=${taskId}&prompt=finishFirst`);
  await pressButton(page, 'Keep going');
  await showWidgets(page, 'Wide');
  await expect(getWidget(page, 'Focus')).toContainText(TASK_TITLE);

  await pressButton(getWidget(page, 'Today'), 'Start focus on Call the bank');
  await pressButton(page, 'Finish and start');
  await expect(getWidget(page, 'Focus')).toContainText('Call the bank');
});
