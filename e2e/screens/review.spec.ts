import { LIFE_AREA_COLORS } from '@longarc/core/rows/lifeArea';
import { expect } from '@playwright/test';

import { createUser, createUserWithHistory } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { openTab, pressButton, test } from '../support/fixtures';

function addSession(batch, goalId, startedAt, minutes) {
  const endedAt = new Date(Date.parse(startedAt) + minutes * 60_000).toISOString();
  batch.addRow('focusSession', {
    goalId,
    startedAt,
    endedAt,
    plannedMin: minutes,
    state: 'finished',
    source: 'phone',
  });
}

/** Fills last week with 60 hours, over eight life areas. */
function addSixtyHourWeek(batch) {
  const names = [
    'Research',
    'Languages',
    'Health',
    'Work',
    'Music',
    'Family',
    'Volunteering at the community allotments',
    'Money',
  ];
  const baseMinutes = [30, 10, 8, 22, 6, 10, 12, 2];
  const dayFactors = [6, 7, 5, 7, 6, 3, 2];
  for (const [index, name] of names.entries()) {
    const lifeAreaId = batch.addRow('lifeArea', {
      name,
      color: LIFE_AREA_COLORS[index],
      order: index + 1,
    });
    const title =
      index === 0
        ? 'Finish, revise and submit the long article on how people in small towns plan their working days'
        : `${name} goal`;
    const goalId = batch.addRow('goal', { title, lifeAreaId, targetMinutes: 1_000 });
    for (const [dayIndex, factor] of dayFactors.entries()) {
      const startedAt = `${batch.getDate(dayIndex - 10)}T${10 + index}:00:00.000Z`;
      addSession(batch, goalId, startedAt, baseMinutes[index] * factor);
    }
  }
}

function scrollToTopOf(locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

test('review with history', async ({ openDevice }) => {
  const page = await openDevice(await createUserWithHistory());
  await openTab(page, 'Review');
  await expect(page.getByText('on this time last week')).toBeVisible();
  await captureScreen(page, 'review-current');

  await pressButton(page, 'Previous week');
  await expect(page.getByText('Last week', { exact: true })).toBeVisible();
  await captureScreen(page, 'review');

  await page.getByRole('button', { name: /^Tuesday/ }).click();
  await captureScreen(page, 'review-day');

  await scrollToTopOf(page.getByRole('heading', { name: 'Habits' }).last());
  await captureScreen(page, 'review-habits');

  await pressButton(page, 'Next week');
  await expect(page.getByRole('button', { name: 'Save reflection' })).toBeVisible();
  await page.getByRole('radio', { name: '4, Good' }).click();
  await page.getByLabel('Your week').fill('Early starts worked. Keep Friday for feedback.');
  await scrollToTopOf(page.getByRole('heading', { name: 'Reflection' }));
  await captureScreen(page, 'review-reflection');

  await pressButton(page, 'Save reflection');
  await expect(page.getByRole('button', { name: 'Plan Spring 10K' })).toBeInViewport();
  await captureScreen(page, 'review-outlook');

  await pressButton(page, 'Plan Thesis draft');
  await captureScreen(page, 'review-plan');

  await page.getByRole('button', { name: /^Add a task, Planned for Monday/ }).click();
  await captureScreen(page, 'review-plan-task');
});

test('review of a first week', async ({ openDevice }) => {
  const page = await openDevice(await createUser());
  await openTab(page, 'Review');
  await expect(page.getByText('No focus time yet')).toBeVisible();
  await captureScreen(page, 'review-empty');

  await openTab(page, 'Journal');
  await expect(page.getByText('A few lines a day')).toBeVisible();
  await captureScreen(page, 'journal-empty');

  await pressButton(page, 'Write about today');
  await pressButton(page, 'Save');
  await expect(page.getByText('Write a few words')).toBeVisible();
  await captureScreen(page, 'journal-editor-error');
});

test('review of one session', async ({ openDevice }) => {
  const page = await openDevice(
    await createUser((batch) => addSession(batch, null, `${batch.getDate(-1)}T10:00:00.000Z`, 25)),
  );
  await openTab(page, 'Review');
  await expect(page.getByText('No life area')).toBeVisible();
  await captureScreen(page, 'review-one-session');

  await page.context().setOffline(true);
  await pressButton(page, 'This week 25 min');
  await captureScreen(page, 'review-choose-week');
});

test('review of sixty hours', async ({ openDevice }) => {
  const page = await openDevice(await createUser(addSixtyHourWeek));
  await openTab(page, 'Review');
  await pressButton(page, 'Previous week');
  await expect(page.getByText('60 h', { exact: true })).toBeVisible();
  await captureScreen(page, 'review-sixty-hours');

  await scrollToTopOf(page.getByRole('heading', { name: 'Goals' }).last());
  await captureScreen(page, 'review-many-goals');
});

test('journal with history', async ({ openDevice }) => {
  const page = await openDevice(await createUserWithHistory());
  await openTab(page, 'Review');
  await openTab(page, 'Journal');
  await expect(page.getByText('Last 14 days')).toBeVisible();
  await captureScreen(page, 'journal');

  await page.getByText('Two sessions before lunch').click();
  await expect(page.getByText('On this day')).toBeVisible();
  await captureScreen(page, 'journal-editor');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Search the journal');
  await page.getByRole('searchbox').fill('spanish');
  await expect(page.getByText('Slow start')).toBeHidden();
  await captureScreen(page, 'journal-search');

  await page.getByRole('searchbox').fill('marathon');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await captureScreen(page, 'journal-no-results');
});
