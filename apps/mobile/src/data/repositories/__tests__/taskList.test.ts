import {
  buildGoal,
  buildLifeArea,
  buildProject,
  buildTask,
  TEST_USER_ID,
} from '@longarc/core/test/builders';
import { createSignedInApp } from '@test/testApp';

import { DEFAULT_TASK_FILTER } from '../taskFilter';
import { listGroupedTasks, NO_DATE_GROUP_KEY, OVERDUE_GROUP_KEY } from '../taskList';
import { listRecentTags } from '../taskSuggestions';

const TODAY = '2027-01-14';
const [study, work] = [buildLifeArea(), buildLifeArea({ name: 'Work' })];
const goal = buildGoal({ lifeAreaId: study.id });
const project = buildProject({ lifeAreaId: work.id });

async function createStore(tasks) {
  const task = tasks.map((values, order) => buildTask({ order, ...values }));
  const rows = { lifeArea: [study, work], goal: [goal], project: [project], task };
  return (await createSignedInApp({ rows })).store;
}

async function listRows(tasks, filter = {}, limit = 60) {
  const options = {
    filter: { ...DEFAULT_TASK_FILTER, ...filter },
    today: TODAY,
    timeZone: 'Pacific/Auckland',
    limit,
  };
  return (await createStore(tasks)).read((context) => listGroupedTasks(context, options));
}

describe('grouping', () => {
  it.each([
    [{ dueDate: '2027-01-13', plannedDate: '2027-01-20' }, OVERDUE_GROUP_KEY],
    [{ plannedDate: '2027-01-10' }, TODAY],
    [{ assigneeId: TEST_USER_ID, dueDate: '2027-01-20' }, TODAY],
    [{ plannedDate: '2027-01-16', dueDate: '2027-01-20' }, '2027-01-16'],
    [{ dueDate: '2027-01-20' }, '2027-01-20'],
    [{}, NO_DATE_GROUP_KEY],
  ])('puts %j in group %s', async (values, groupKey) => {
    expect(await listRows([values])).toMatchObject([{ groupKey }]);
  });

  it('sorts overdue tasks first and undated tasks last', async () => {
    const rows = await listRows([{}, { plannedDate: TODAY }, { dueDate: '2027-01-01' }]);

    expect(rows.map(({ groupKey }) => groupKey)).toEqual([
      OVERDUE_GROUP_KEY,
      TODAY,
      NO_DATE_GROUP_KEY,
    ]);
  });

  it('counts the tasks of a group beyond the limit', async () => {
    expect(await listRows([{}, {}, {}], {}, 1)).toMatchObject([{ groupTaskCount: 3 }]);
  });

  it.each([1, 2, 3])('returns the start of the full list for a limit of %i', async (limit) => {
    const tasks = [
      { plannedDate: '2027-01-20' },
      { assigneeId: TEST_USER_ID },
      { dueDate: '2027-01-15' },
      { plannedDate: '2027-01-10' },
      { plannedDate: '2027-01-25', dueDate: TODAY },
    ].map((values, order) => buildTask({ ...values, order }));

    expect(await listRows(tasks, {}, limit)).toEqual((await listRows(tasks)).slice(0, limit));
  });

  it('groups completed tasks by local date, the latest first', async () => {
    const tasks = ['2027-01-13T10:59:00.000Z', '2027-01-13T11:00:00.000Z'].map((completedAt) => ({
      status: 'done',
      completedAt,
    }));

    expect(await listRows(tasks, { status: 'done' })).toMatchObject([
      { groupKey: TODAY },
      { groupKey: '2027-01-13' },
    ]);
  });
});

describe('filters', () => {
  const tasks = [
    { title: 'Invoice', projectId: project.id, tags: ['Ärzte'], dueDate: '2027-01-15' },
    { title: 'Résumé', projectId: project.id, goalId: goal.id, plannedDate: '2027-01-20' },
    {
      title: 'Library',
      lifeAreaId: study.id,
      tags: ['ärzte', 'errands'],
      notes: 'Pay 100% of the fee',
    },
    { title: 'Archive', tags: ['errands'], status: 'done' },
    { title: 'Deleted', tags: ['errands'], deleted: true },
  ];

  it.each([
    ['project', { projectId: project.id }, ['Invoice', 'Résumé']],
    ['tag in any letter case', { tag: 'ÄRZTE' }, ['Invoice', 'Library']],
    ['whole tag', { tag: 'err' }, []],
    ['life area of the task or its goal', { lifeAreaId: study.id }, ['Résumé', 'Library']],
    ['life area of the project', { lifeAreaId: work.id }, ['Invoice']],
    ['endDate', { endDate: '2027-01-15' }, ['Invoice']],
    ['date range', { startDate: '2027-01-16', endDate: '2027-01-20' }, ['Résumé']],
    ['title without case or accents', { searchTerm: ' RESUME' }, ['Résumé']],
    ['notes, with % as a literal', { searchTerm: '%' }, ['Library']],
    ['project and tag', { projectId: project.id, tag: 'ärzte' }, ['Invoice']],
    ['life area and startDate', { lifeAreaId: study.id, startDate: TODAY }, ['Résumé']],
    ['status and tag', { status: 'done', tag: 'errands' }, ['Archive']],
  ])('matches by %s', async (_, filter, expectedTitles) => {
    expect((await listRows(tasks, filter)).map(({ task }) => task.title)).toEqual(expectedTitles);
  });
});

it('lists each tag once, the most used first', async () => {
  const store = await createStore([
    { tags: ['admin', 'calls'] },
    { tags: ['calls'] },
    { tags: ['Calls', 'tax'], status: 'done' },
  ]);

  expect(await store.read(listRecentTags)).toEqual(['calls', 'admin', 'tax']);
});
