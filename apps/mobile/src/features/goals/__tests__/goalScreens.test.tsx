import {
  buildFinishedSession,
  buildGoal,
  buildLifeArea,
  buildTask,
} from '@longarc/core/test/builders';
import { receiveRow, renderRoutes } from '@test/renderScreen';
import { createSignedInApp } from '@test/testApp';
import { fillField, pressButton, pressControl } from '@test/userActions';
import { screen, waitFor } from '@testing-library/react-native';

import { findRow } from '@/data/repositories/rows';
import { listDayTasks } from '@/data/repositories/today';

import { LifeAreaFormSheet } from '../../lifeAreas/LifeAreaFormSheet';
import { GoalDetailScreen } from '../detail/GoalDetailScreen';
import { GoalEditScreen } from '../editor/GoalEditScreen';
import { PlanMyDaySheet } from '../PlanMyDaySheet';

const lifeArea = buildLifeArea({ name: 'Health' });
const goal = buildGoal({ lifeAreaId: lifeArea.id, targetMinutes: 3_600, dueDate: '2027-03-25' });

const ROUTES = {
  'goal/[id]': GoalDetailScreen,
  'goal/edit/[id]': GoalEditScreen,
  'new-life-area': () => <LifeAreaFormSheet allLifeAreas={[lifeArea]} onClose={() => {}} />,
  plan: () => <PlanMyDaySheet onClose={() => {}} />,
};

async function openRoute(url, rows = {}) {
  const app = await createSignedInApp({ rows: { lifeArea: [lifeArea], goal: [goal], ...rows } });
  await renderRoutes(app, ROUTES, url);
  return app;
}

it('shows an error for a zero target and keeps what was typed', async () => {
  await openRoute(`/goal/edit/${goal.id}`);
  await fillField('Focus time to reach it', '0 h');

  await pressButton('Save');

  expect(await screen.findByText(/Choose a target between/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('0 h')).toBeOnTheScreen();
});

it('keeps a title that another device changed while the target was edited', async () => {
  const app = await openRoute(`/goal/edit/${goal.id}`);
  await fillField('Focus time to reach it', '90 min');
  await receiveRow(app, 'goal', { ...goal, title: 'Dissertation' });

  await pressButton('Save');

  await waitFor(async () => {
    const savedGoal = await app.store.read((context) => findRow(context, 'goal', goal.id));
    expect(savedGoal).toMatchObject({ title: 'Dissertation', targetMinutes: 90 });
  });
});

it('offers to mark a goal achieved once its target is reached', async () => {
  await openRoute(`/goal/${goal.id}`, {
    goal: [{ ...goal, targetMinutes: 30 }],
    focusSession: [buildFinishedSession({ goalId: goal.id })],
  });

  await pressButton('Mark as achieved');

  expect(await screen.findByText('You achieved this goal with 30 min of focus.')).toBeOnTheScreen();
});

it('says so when the open goal is deleted on another device', async () => {
  const app = await openRoute(`/goal/${goal.id}`);
  await screen.findByText(goal.title);

  await receiveRow(app, 'goal', { ...goal, deleted: true });

  expect(await screen.findByText('This goal was deleted')).toBeOnTheScreen();
});

it('resizes the daily action when a weekday is removed', async () => {
  await openRoute(`/goal/${goal.id}`);
  await pressButton('Break it down');

  await pressControl('checkbox', 'Sunday');

  expect(await screen.findByText('1 h')).toBeOnTheScreen();
});

it('plans only the ticked actions', async () => {
  const otherGoal = buildGoal({ title: 'Spanish B1' });
  const task = buildTask({ goalId: goal.id });
  const app = await openRoute('/plan', { goal: [goal, otherGoal], task: [task] });
  await pressControl('checkbox', /Work on Spanish B1/);

  await pressButton('Plan 1 action');

  await waitFor(async () => {
    const { planned } = await app.store.read((context) =>
      listDayTasks(context, '2027-01-14', 'UTC'),
    );
    expect(planned).toMatchObject([{ id: task.id }]);
  });
});

it('shows an error for a duplicate life area and keeps what was typed', async () => {
  await openRoute('/new-life-area');
  await fillField('Name', 'health');

  await pressButton('Save');

  expect(
    await screen.findByText('You already have a life area called “Health”.'),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue('health')).toBeOnTheScreen();
});
