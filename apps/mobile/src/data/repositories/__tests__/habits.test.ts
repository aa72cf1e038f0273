import { addCalendarDays, listDates } from '@longarc/core/dates/calendarDate';
import { deriveHabitLogId } from '@longarc/core/sync/derivedIds';
import { buildHabit, buildHabitLog } from '@longarc/core/test/builders';
import { createSignedInApp } from '@test/testApp';
import { lt } from 'drizzle-orm';

import { removeStoredRows } from '../../db/storedRows';
import { habitLogs } from '../../db/syncedTables';
import { editHabitDay } from '../habitDayEdits';
import * as habitDaysModule from '../habitDays';
import { restoreHabitLogs, setHabitValue } from '../habitLogs';
import { createHabit, findHabit, listHabits, reorderHabits, updateHabit } from '../habits';
import { skipHabitRange, unarchiveHabit, unskipHabitRange } from '../habitSkips';
import { readStreaks } from '../habitStreaks';
import { findHabitHistory, readHabitOverview } from '../habitSummaries';
import { updateRow } from '../rows';

const { listHabitCompletion, listHabitDays } = habitDaysModule;

const YESTERDAY = '2027-01-13';
const TODAY = '2027-01-14';
const NUMERIC = { type: 'numeric', target: 5 };

const buildMetLogs = (startDate, endDate) =>
  listDates(startDate, endDate).map((date) => ({ date }));

async function createAppWithHabit(overrides = {}, logs = [], otherHabits = []) {
  const habit = buildHabit(overrides);
  const habitId = habit.id;
  const habitLog = logs
    .map((values) => buildHabitLog({ habitId, ...values }))
    .map((log) => ({ ...log, id: deriveHabitLogId(log) }));
  const { store, runWrite } = await createSignedInApp({
    rows: { habit: [habit, ...otherHabits], habitLog },
  });
  const listDays = (date = TODAY) => store.read((context) => listHabitDays(context, date, TODAY));
  return {
    habit,
    store,
    listDays,
    getDay: async (date?) => (await listDays(date))[0],
    getHistory: () => store.read((context) => findHabitHistory(context, habitId, TODAY, 'UTC')),
    runWrite,
    editDay: (edit, date = TODAY) =>
      store.write((transaction) => editHabitDay(transaction, { habitId, date }, edit, TODAY)),
  };
}

describe('checking in', () => {
  it('counts every one of three simultaneous taps', async () => {
    const { editDay, getDay } = await createAppWithHabit(NUMERIC);

    await Promise.all([1, 2, 3].map(() => editDay({ type: 'tap' })));

    expect((await getDay()).value).toBe(3);
  });

  it('leaves today undecided when a slip is unticked', async () => {
    const { editDay } = await createAppWithHabit({ kind: 'reduce', target: 0 }, [{ value: 1 }]);

    expect((await editDay({ type: 'tap' })).day.status).toBe('pending');
  });

  it.each([
    ['no log', [], { source: null }],
    ['the earlier value', [{ value: 2 }], { value: 2 }],
    ['the skip', [{ value: 0, skipped: true }], { status: 'skipped' }],
    ['the health value', [{ value: 4, source: 'health' }], { value: 4, source: 'health' }],
  ])('returns to %s on Undo', async (_description, logs, expectedDay) => {
    const { editDay, runWrite, getDay } = await createAppWithHabit(NUMERIC, logs);
    const { previousLogs } = await editDay({ type: 'setValue', value: 9 });

    await runWrite(restoreHabitLogs, previousLogs);

    expect(await getDay()).toMatchObject(expectedDay);
  });

  it('writes nothing for a deleted habit', async () => {
    const { habit, runWrite } = await createAppWithHabit({ deleted: true });

    expect(await runWrite(setHabitValue, { habitId: habit.id, date: TODAY, value: 1 })).toEqual([]);
  });

  it('refuses a negative value', async () => {
    const { editDay } = await createAppWithHabit(NUMERIC);

    await expect(editDay({ type: 'setValue', value: -1 })).rejects.toThrow('between 0 and');
  });
});

describe('the start date', () => {
  it.each([
    ['moves back to an earlier check-in', TODAY, {}, YESTERDAY],
    ['ignores an earlier health log', TODAY, { source: 'health' }, TODAY],
    ['ignores an earlier skip', TODAY, { skipped: true }, TODAY],
    ['ignores an undone check-in', TODAY, { deleted: true }, TODAY],
    ['is the first log when none is stored', null, { source: 'health' }, YESTERDAY],
  ])('%s', async (_description, startDate, log, expectedDate) => {
    const { habit, store } = await createAppWithHabit({ startDate }, [{ date: YESTERDAY, ...log }]);

    expect((await store.read((context) => findHabit(context, habit.id))).startDate).toBe(
      expectedDate,
    );
  });
});

describe('editing', () => {
  it('keeps yesterday met when the target is raised', async () => {
    const { habit, runWrite, getDay } = await createAppWithHabit(NUMERIC, [
      { date: YESTERDAY, value: 5 },
    ]);

    await runWrite(updateHabit, { id: habit.id, patch: { target: 10 }, today: TODAY });

    expect(await getDay(YESTERDAY)).toMatchObject({ target: 5, status: 'met' });
  });
});

describe('skipping', () => {
  const range = { habitId: null, startDate: YESTERDAY, endDate: '2027-01-20', today: TODAY };

  it('leaves a day that is already met', async () => {
    const { runWrite, getDay } = await createAppWithHabit({}, [{ date: YESTERDAY }]);

    await runWrite(skipHabitRange, range);

    expect((await getDay(YESTERDAY)).status).toBe('met');
  });

  it('covers every habit when habitId is null', async () => {
    const { runWrite, listDays } = await createAppWithHabit({}, [], [buildHabit({ name: 'Yoga' })]);

    await runWrite(skipHabitRange, range);

    expect(await listDays(range.endDate)).toMatchObject([
      { status: 'skipped' },
      { status: 'skipped' },
    ]);
  });

  it('covers only the habit of habitId', async () => {
    const { habit, runWrite, listDays } = await createAppWithHabit(
      {},
      [],
      [buildHabit({ name: 'Yoga' })],
    );

    await runWrite(skipHabitRange, { ...range, habitId: habit.id });

    expect(await listDays()).toMatchObject([{ status: 'skipped' }, { status: 'pending' }]);
  });

  it('reports the skipped habits and dates from today on', async () => {
    const { runWrite, store } = await createAppWithHabit({}, [], [buildHabit({ name: 'Yoga' })]);

    await runWrite(skipHabitRange, range);

    const { upcomingSkips } = await store.read((context) =>
      readHabitOverview(context, TODAY, TODAY),
    );
    expect(upcomingSkips).toEqual({ habitCount: 2, startDate: TODAY, endDate: range.endDate });
  });

  it('reports nothing when only today is skipped', async () => {
    const { getHistory } = await createAppWithHabit({}, [{ value: 0, skipped: true }]);

    expect((await getHistory()).upcomingSkips).toBeNull();
  });

  it('brings a typed number back when the skip ends', async () => {
    const { runWrite, getDay } = await createAppWithHabit(NUMERIC, [{ value: 2 }]);
    await runWrite(skipHabitRange, range);

    await runWrite(unskipHabitRange, range);

    expect(await getDay()).toMatchObject({ value: 2, status: 'pending' });
  });
});

describe('archiving', () => {
  const archivedOnSaturday = { archived: true, updatedAt: '2027-01-09T10:00:00.000Z' };

  it('leaves an archived habit out of the check-ins', async () => {
    expect(await (await createAppWithHabit(archivedOnSaturday)).listDays()).toEqual([]);
  });

  it('adds no days to the streak of an archived reduce habit', async () => {
    const { getHistory } = await createAppWithHabit({
      ...archivedOnSaturday,
      kind: 'reduce',
      target: 0,
    });

    expect((await getHistory()).currentStreak).toBe(5);
  });

  it('continues the streak after a restore', async () => {
    const logs = buildMetLogs('2027-01-04', '2027-01-08');
    const { habit, runWrite, getHistory } = await createAppWithHabit(archivedOnSaturday, logs);

    await runWrite(unarchiveHabit, { id: habit.id, timeZone: 'UTC' });

    expect(await getHistory()).toMatchObject({ habit: { archived: false }, currentStreak: 5 });
  });
});

describe('streaks', () => {
  const startDate = addCalendarDays(TODAY, -499);

  it('counts a streak that spans many pages', async () => {
    const { habit, store } = await createAppWithHabit(
      { startDate },
      buildMetLogs(startDate, TODAY),
    );

    const streaks = await store.read((context) => readStreaks(context, habit, TODAY, TODAY));

    expect(streaks.currentStreak).toBe(500);
  });

  it('stops reading at the latest break', async () => {
    const { habit, store } = await createAppWithHabit(
      { startDate },
      buildMetLogs(startDate, '2027-01-10'),
    );
    const readHabitDays = jest.spyOn(habitDaysModule, 'readHabitDays');

    await store.read((context) => readStreaks(context, habit, TODAY, TODAY));

    const pageStartDates = readHabitDays.mock.calls.map(([, , pageStartDate]) => pageStartDate);
    expect(pageStartDates).toEqual([TODAY, '2026-12-29']);
  });

  describe('after one has been counted', () => {
    async function createCountedStreak() {
      const app = await createAppWithHabit({ startDate }, buildMetLogs(startDate, TODAY));
      async function readCurrentStreak(today) {
        const streaks = await app.store.read(async (context) =>
          readStreaks(context, await findHabit(context, app.habit.id), today, today),
        );
        return streaks.currentStreak;
      }
      await readCurrentStreak(YESTERDAY);
      return { ...app, readCurrentStreak };
    }

    it('continues from the checkpoint without reading earlier logs', async () => {
      const { store, readCurrentStreak } = await createCountedStreak();

      await store.write(({ db }) => db.delete(habitLogs).where(lt(habitLogs.date, YESTERDAY)));

      expect(await readCurrentStreak(TODAY)).toBe(500);
    });

    it('counts again after an earlier log is edited', async () => {
      const { editDay, readCurrentStreak } = await createCountedStreak();

      await editDay({ type: 'tap' }, '2027-01-04');

      expect(await readCurrentStreak(TODAY)).toBe(10);
    });

    it('counts again after an earlier log is removed', async () => {
      const { habit, store, readCurrentStreak } = await createCountedStreak();
      const logId = deriveHabitLogId({ habitId: habit.id, date: '2027-01-04', source: 'manual' });

      await store.write((transaction) => removeStoredRows(transaction, 'habitLog', [logId]));

      expect(await readCurrentStreak(TODAY)).toBe(10);
    });

    it('counts again after the habit changes', async () => {
      const { habit, store, readCurrentStreak } = await createCountedStreak();

      await store.write((transaction) => updateRow(transaction, 'habit', habit.id, NUMERIC));

      expect(await readCurrentStreak(TODAY)).toBe(0);
    });
  });

  it('counts the whole of a best streak that began over a year ago', async () => {
    const logs = buildMetLogs(startDate, addCalendarDays(startDate, 199));
    const { getHistory } = await createAppWithHabit({ startDate }, logs);

    expect(await getHistory()).toMatchObject({ currentStreak: 0, bestStreak: 200 });
  });
});

it('lists the completion of the habits that had started by that week', async () => {
  const laterHabit = buildHabit({ startDate: TODAY });
  const { store } = await createAppWithHabit({}, buildMetLogs('2027-01-04', '2027-01-08'), [
    laterHabit,
  ]);

  const completion = await store.read((context) =>
    listHabitCompletion(context, '2027-01-04', '2027-01-10', TODAY, 'UTC'),
  );

  expect(completion).toMatchObject([{ metCount: 5, scheduledCount: 7 }]);
});

it.each([
  ['2026-01-01', '2026-11-30', '2027-01-17'],
  ['2027-01-06', '2027-01-04', '2027-02-21'],
])('gives a habit from %s a grid from %s to %s', async (startDate, firstDate, lastDate) => {
  const { getHistory } = await createAppWithHabit({ startDate });

  expect((await getHistory()).days.map(({ date }) => date)).toEqual(listDates(firstDate, lastDate));
});

describe('order', () => {
  const buildHabits = (...names) =>
    names.map((name, index) => buildHabit({ name, order: index + 1 }));
  const listNames = async (store) => (await store.read(listHabits)).map(({ name }) => name);

  it('adds a habit after those of its kind when a reduce habit has a lower order', async () => {
    const { store, runWrite } = await createAppWithHabit(
      { name: 'Coffee', kind: 'reduce' },
      [],
      buildHabits('Read', 'Walk'),
    );

    await runWrite(createHabit, buildHabit({ name: 'Stretch' }));

    expect(await listNames(store)).toEqual(['Read', 'Walk', 'Stretch', 'Coffee']);
  });

  it('keeps the index of a habit that is not among the reordered ones', async () => {
    const [read, walk] = buildHabits('Read', 'Walk');
    const { store, runWrite } = await createAppWithHabit({ name: 'Yoga' }, [], [read, walk]);

    await runWrite(reorderHabits, [walk.id, read.id]);

    expect(await listNames(store)).toEqual(['Yoga', 'Walk', 'Read']);
  });
});
