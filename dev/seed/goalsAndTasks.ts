import { toUtcDate } from '@longarc/core/dates/calendarDate';

import { HISTORY_DAY_COUNT, type SeedBatch } from './seedBatch';

export type SeedGoalIds = ReturnType<typeof addGoalsAndTasks>;

/** Adds life areas, goals, projects and open tasks, and returns the ids of the goals. */
export function addGoalsAndTasks(batch: SeedBatch) {
  const { today } = batch;
  const study = batch.addRow('lifeArea', { name: 'Study', color: 'indigo', order: 0 });
  const languages = batch.addRow('lifeArea', { name: 'Languages', color: 'coral', order: 1 });
  const health = batch.addRow('lifeArea', { name: 'Health', color: 'green', order: 2 });
  const work = batch.addRow('lifeArea', { name: 'Work', color: 'blue', order: 3 });

  const createdAt = toUtcDate(batch.getDate(-HISTORY_DAY_COUNT)).toISOString();
  const thesis = batch.addRow('goal', {
    title: 'Thesis draft',
    lifeAreaId: study,
    targetMinutes: 60 * 60,
    dueDate: batch.getDate(45),
    createdAt,
  });
  const spanish = batch.addRow('goal', {
    title: 'Spanish B1',
    lifeAreaId: languages,
    targetMinutes: 80 * 60,
    dueDate: batch.getDate(106),
    createdAt,
  });
  const running = batch.addRow('goal', {
    title: 'Spring 10K',
    lifeAreaId: health,
    targetMinutes: 20 * 60,
    createdAt,
  });
  const course = batch.addRow('goal', {
    title: 'Bookkeeping course',
    lifeAreaId: work,
    targetMinutes: 6 * 60,
    status: 'achieved',
    achievementOffered: true,
    createdAt,
  });

  const chapter = batch.addRow('project', { name: 'Methods chapter', lifeAreaId: study });
  const freelance = batch.addRow('project', { name: 'Freelance', lifeAreaId: work });

  const thesisTask = { goalId: thesis, lifeAreaId: study };
  const spanishTask = { goalId: spanish, lifeAreaId: languages };
  const tasks = [
    {
      title: 'Write the methods section',
      ...thesisTask,
      projectId: chapter,
      plannedDate: today,
      estimateMin: 120,
      tags: ['writing'],
    },
    {
      title: 'Easy run by the river',
      goalId: running,
      lifeAreaId: health,
      plannedDate: today,
      estimateMin: 30,
    },
    { title: 'Pay the electricity bill', dueDate: today, estimateMin: 15, tags: ['admin'] },
    {
      title: 'Return the library books',
      lifeAreaId: study,
      dueDate: batch.getDate(-2),
      tags: ['errands'],
    },
    {
      title: 'Read one paper',
      ...thesisTask,
      plannedDate: batch.getDate(1),
      estimateMin: 30,
      repeat: { type: 'weekly' as const, weekdays: [1, 3, 5] },
    },
    {
      title: 'Book a conversation class',
      ...spanishTask,
      plannedDate: batch.getDate(1),
      tags: ['calls'],
    },
    {
      title: 'Send this month’s invoice',
      projectId: freelance,
      dueDate: batch.getDate(1),
      estimateMin: 15,
      tags: ['admin'],
    },
    {
      title: 'Send the chapter to Dr Okafor',
      ...thesisTask,
      projectId: chapter,
      dueDate: batch.getDate(8),
      notes: 'Ask whether the sampling section needs the pilot data.',
    },
    { title: 'Update the portfolio', projectId: freelance, estimateMin: 90 },
  ];
  for (const [order, task] of tasks.entries()) batch.addRow('task', { ...task, order });

  return { thesis, spanish, running, course };
}
