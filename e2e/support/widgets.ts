import { START_TIME } from './environment';

export const WIDGET_KINDS = ['Focus', 'Today', 'Habits', 'SavedStarts'];

/** Wide enough for the side panel that holds the widget stand-in. */
export const PANEL_OPTIONS = { viewport: { width: 900, height: 1200 } };

export function showWidgets(page, sizeName) {
  return page.getByLabel('Widget size').selectOption(sizeName);
}

export function getWidget(page, kind) {
  return page.getByRole('group', { name: `${kind} widget` });
}

export function setWidgetSnapshot(page, snapshot) {
  return page.evaluate((value) => window.preview.widgets.setState({ snapshot: value }), snapshot);
}

export function buildSetup(name, plannedMin) {
  return { name, plannedMin, presetId: name, taskId: null, goalId: null, resolvedGoalId: null };
}

export function buildTask(title, color, completedAtMs = null) {
  const setup = { ...buildSetup(title, 50), taskId: title };
  return { id: title, title, color, completedAtMs, setup };
}

export function buildHabit(name, input, value, target, overrides = {}) {
  return {
    id: name,
    name,
    kind: 'build',
    input,
    value,
    target,
    isMet: value >= target,
    ...overrides,
  };
}

export function buildSavedStart(label, color, plannedMin) {
  return { id: label, label, color, setup: buildSetup(label, plannedMin) };
}

/** Builds the content of the picker images. `day` overrides fields of its only day. */
export function buildSampleSnapshot({ day = {}, ...overrides } = {}) {
  const sampleDay = {
    date: '2027-01-14',
    endsAtMs: Date.parse(START_TIME) + 3_600_000,
    focusedSec: 4_800,
    omittedTaskCount: 1,
    tasks: [
      buildTask('Write the methods section', 'indigo'),
      buildTask('Easy run by the river', 'green'),
      buildTask('Review the launch checklist', 'blue'),
    ],
    habits: [
      buildHabit('Stretch', 'toggle', 1, 1),
      buildHabit('Read', 'number', 12, 20),
      buildHabit('Steps', 'number', 6_240, 8_000, { isHealthLinked: true }),
      buildHabit('Water', 'increment', 3, 8),
    ],
  };
  return {
    userId: 'sample',
    session: null,
    defaultSetup: buildSetup('Deep work', 50),
    savedStarts: [
      buildSavedStart('Morning pages', 'indigo', 50),
      buildSavedStart('Spanish drill', 'coral', 30),
      buildSavedStart('Clear e-mail', 'blue', 15),
      buildSavedStart('Mobility', 'green', 15),
    ],
    days: [{ ...sampleDay, ...day }],
    ...overrides,
  };
}
