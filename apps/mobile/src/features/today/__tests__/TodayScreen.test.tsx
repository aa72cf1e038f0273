import { buildFinishedSession, buildGoal, buildTask } from '@longarc/core/test/builders';
import { receiveRow, renderScreen } from '@test/renderScreen';
import { createSignedInApp } from '@test/testApp';
import { pressButton } from '@test/userActions';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import * as taskDetailsModule from '../../tasks/TaskDetailsLine';
import { TodayScreen } from '../TodayScreen';

const TODAY = '2027-01-14';
const EMPTY_MESSAGE = 'Nothing planned — add a task or pull from Inbox.';
const task = buildTask({ plannedDate: TODAY });

async function renderToday(rows = {}) {
  const app = await createSignedInApp({ rows });
  await renderScreen(app, TodayScreen);
  await screen.findByText('Add a task');
  return app;
}

function buildPlannedTasks(taskCount) {
  return Array.from({ length: taskCount }, (_, order) =>
    buildTask({ title: `Task ${order}`, plannedDate: TODAY, estimateMin: 1, order }),
  );
}

function runAccessibilityAction(title, actionName) {
  fireEvent(screen.getByText(title), 'accessibilityAction', { nativeEvent: { actionName } });
}

async function listPushedChanges({ account, server }) {
  await act(() => account.sync.syncNow());
  return server.pushedChanges;
}

it('shows a task that another device planned', async () => {
  const app = await renderToday();

  await receiveRow(app, 'task', task);

  expect(await screen.findByText(task.title)).toBeOnTheScreen();
});

it('shows the coming due date of a task', async () => {
  await renderToday({ task: [{ ...task, dueDate: '2027-01-15' }] });

  expect(await screen.findByText(/Due tomorrow/)).toBeOnTheScreen();
});

it('summarizes the focused time and the gain of each goal', async () => {
  const goal = buildGoal();
  await renderToday({ goal: [goal], focusSession: [buildFinishedSession({ goalId: goal.id })] });

  expect(
    await screen.findByLabelText('Focused today: 30 min, 25% of 2 h. Thesis draft +30 min'),
  ).toBeOnTheScreen();
});

it('renders only the completed row and the total when one of 200 tasks is completed', async () => {
  const renderSpy = jest.spyOn(taskDetailsModule, 'TaskDetailsLine');
  await renderToday({ task: buildPlannedTasks(200) });
  renderSpy.mockClear();

  await userEvent.press(screen.getByLabelText('Task 7'));

  expect(await screen.findByText('3 h 19 min left')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByLabelText('Task 7')).toBeChecked());
  expect(new Set(renderSpy.mock.calls.map(([props]) => props.task.title))).toEqual(
    new Set(['Task 7']),
  );
});

it('writes one row when a task is moved', async () => {
  const app = await renderToday({ task: buildPlannedTasks(3) });

  runAccessibilityAction('Task 2', 'moveUp');

  await waitFor(() => expect(app.server.pushedChanges).not.toEqual([]));
  expect(await listPushedChanges(app)).toMatchObject([
    { row: { title: 'Task 2', order: 0.5 }, changedFields: ['order'] },
  ]);
});

it('undoes moving a task to tomorrow', async () => {
  await renderToday({ task: [task] });
  runAccessibilityAction(task.title, 'Tomorrow');
  await screen.findByText(EMPTY_MESSAGE);

  await pressButton('Undo');

  expect(await screen.findByText(task.title)).toBeOnTheScreen();
});

it('moves an open task to Unplanned at midnight', async () => {
  const app = await createSignedInApp({ rows: { task: [task] } });
  app.clock.setTime('2027-01-14T23:59:59.900Z');
  await renderScreen(app, TodayScreen);
  await screen.findByText(task.title);

  app.clock.advanceSeconds(1);

  expect(await screen.findByRole('heading', { name: 'Unplanned' })).toBeOnTheScreen();
  expect(screen.getByText('From yesterday')).toBeOnTheScreen();
});

describe('quick add', () => {
  async function renderQuickAdd(text) {
    const app = await renderToday();
    await pressButton('Add a task');
    await userEvent.paste(await screen.findByLabelText('New task'), text);
    return app;
  }

  it('saves the words of a pressed chip as part of the title', async () => {
    const app = await renderQuickAdd('Swim 400m tomorrow');

    await pressButton('6 h 40 min, keep as text');
    await pressButton('Add task');

    await screen.findByText('Added “Swim 400m” · Tomorrow');
    expect(await listPushedChanges(app)).toMatchObject([
      { row: { title: 'Swim 400m', plannedDate: '2027-01-15', estimateMin: null } },
    ]);
  });

  it('keeps a 201-character title and shows the limit', async () => {
    const title = 'a'.repeat(201);
    await renderQuickAdd(title);

    await pressButton('Add task');

    expect(await screen.findByText('Use at most 200 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('New task')).toHaveDisplayValue(title);
  });
});
