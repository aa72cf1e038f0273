import { buildTask } from '@longarc/core/test/builders';
import { receiveRow, renderScreen } from '@test/renderScreen';
import { createSignedInApp } from '@test/testApp';
import { screen, userEvent } from '@testing-library/react-native';

import { TodayScreen } from '../TodayScreen';

const task = buildTask({ plannedDate: '2027-01-14' });

it('keeps a completed task on the list, ticked', async () => {
  await renderScreen(await createSignedInApp({ rows: { task: [task] } }), TodayScreen);

  await userEvent.press(await screen.findByRole('checkbox', { name: task.title }));

  expect(
    await screen.findByRole('checkbox', { name: task.title, checked: true }),
  ).toBeOnTheScreen();
});

it('shows a task that another device planned', async () => {
  const app = await createSignedInApp();
  await renderScreen(app, TodayScreen);

  await receiveRow(app, 'task', task);

  expect(await screen.findByText(task.title)).toBeOnTheScreen();
});
