import { expect } from '@playwright/test';

import { createUser } from '../support/accounts';
import { captureScreen, OUTPUT_DIRECTORY } from '../support/captureScreen';
import { START_TIME } from '../support/environment';
import { pressButton, test } from '../support/fixtures';
import {
  buildHabit,
  buildSampleSnapshot,
  buildSavedStart,
  buildSetup,
  buildTask,
  PANEL_OPTIONS,
  setWidgetSnapshot,
  showWidgets,
} from '../support/widgets';

const NOW_MS = Date.parse(START_TIME);
const LONG_TITLE = 'Rewrite the literature review with the new sources '.repeat(4);
const taskSetup = buildTask('Write the methods section', 'indigo').setup;

function buildSession(setup, elapsedSec, overrides = {}) {
  const startedAtMs = NOW_MS - elapsedSec * 1_000;
  const timing = {
    startedAtMs,
    stateChangedAtMs: startedAtMs,
    pausedAtMs: null,
    pausedTotalSec: 0,
  };
  return { id: 'session', setup, state: 'running', ...timing, ...overrides };
}

const SNAPSHOTS = {
  idle: buildSampleSnapshot(),
  running: buildSampleSnapshot({ session: buildSession(taskSetup, 1_116) }),
  'paused-all-done': buildSampleSnapshot({
    session: buildSession(buildSetup('Morning pages', 50), 1_116, {
      state: 'paused',
      pausedAtMs: NOW_MS,
    }),
    day: {
      tasks: [buildTask('Call the bank', null, NOW_MS)],
      omittedTaskCount: 0,
      habits: ['Stretch', 'Read', 'Walk'].map((name) => buildHabit(name, 'toggle', 1, 1)),
    },
  }),
  'overtime-long-titles': buildSampleSnapshot({
    session: buildSession(buildSetup(LONG_TITLE, 50), 3_130),
    savedStarts: [LONG_TITLE.trim(), 'Inbox', 'Scales'].map((label) =>
      buildSavedStart(label, null, 95),
    ),
    day: {
      tasks: [buildTask(LONG_TITLE, 'rose'), buildTask('Call the bank', 'ochre', NOW_MS)],
      omittedTaskCount: 1_200,
      habits: [
        buildHabit(LONG_TITLE, 'toggle', 0, 1),
        buildHabit('Coffee', 'increment', 3, 2, { kind: 'reduce' }),
        buildHabit('Sweets', 'toggle', 0, 0, { kind: 'reduce' }),
        ...buildSampleSnapshot().days[0].habits,
      ],
    },
  }),
  empty: buildSampleSnapshot({
    savedStarts: [],
    day: { tasks: [], omittedTaskCount: 0, habits: [], focusedSec: 0 },
  }),
  'out-of-date': buildSampleSnapshot({ day: { endsAtMs: 0 } }),
  'signed-out': null,
};

test('the help page', async ({ openDevice }) => {
  const page = await openDevice(await createUser());
  await pressButton(page, 'Settings');
  await pressButton(page, 'Widgets and watch');
  await expect(page.getByLabel('Example of the Focus widget')).toBeVisible();
  await captureScreen(page, 'widgets-help');

  await page.getByText('How to add one').scrollIntoViewIfNeeded();
  await captureScreen(page, 'widgets-help-steps');

  await page.getByText('App icon', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'widgets-help-end');
});

test('the Android widgets', async ({ openDevice }) => {
  const page = await openDevice(null, PANEL_OPTIONS);
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    for (const sizeName of ['Smallest', 'Wide', 'Large']) {
      await showWidgets(page, sizeName);
      for (const [stateName, snapshot] of Object.entries(SNAPSHOTS)) {
        await setWidgetSnapshot(page, snapshot);
        const path = `${OUTPUT_DIRECTORY}/widgets-${stateName}.${colorScheme}.${sizeName}.png`;
        await page
          .locator('.widgets')
          .screenshot({ path, style: '.panel { height: 100vh !important; }' });
      }
    }
  }
});
