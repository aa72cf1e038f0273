import { addCalendarDays, getWeekStart } from '@longarc/core/dates/calendarDate';

import type { SeedBatch } from './seedBatch';

type SeedEntry = [periodsAgo: number, energy: number | null, progress: number | null, text: string];

const DAILY_ENTRIES: SeedEntry[] = [
  [
    1,
    4,
    4,
    'Two sessions before lunch and the outline finally holds together. Afternoons are for admin.',
  ],
  [3, 3, 4, 'Slow start. A walk helped more than the coffee.'],
  [4, 4, 3, 'Understood most of a Spanish podcast without the transcript. First time.'],
  [5, 2, 3, 'Slept badly. Did the smallest version of everything, and that was enough.'],
  [
    6,
    3,
    4,
    'Dr Okafor’s comments were kinder than I feared. The sampling section needs one more pass.',
  ],
  [7, 5, 5, 'Phone in the other room, 900 words by ten. Do that again.'],
  [
    8,
    4,
    4,
    'Coded the last three interviews. The same worry about time comes up in nearly all of them.',
  ],
  [9, 4, 3, 'Intervals in the rain. Legs heavy, head clear.'],
  [10, 2, 3, ''],
  [11, 3, 2, 'Lost the morning to references. Next time, leave a marker and keep writing.'],
  [13, 2, 1, 'Nothing much moved today. Early night.'],
  [16, 4, 4, 'Ordered lunch in Spanish at the café by the library, and understood the answer.'],
  [19, 3, 3, 'Redrew the figures. Dull, but they read well now.'],
  [
    23,
    null,
    null,
    'Idea for the discussion: start from what surprised me, not from the hypotheses.',
  ],
  [30, 5, 4, 'Ran 6 km without stopping.'],
  [
    38,
    3,
    2,
    'Kept rereading the introduction instead of writing. Tomorrow I open the draft at the end.',
  ],
];

const WEEKLY_ENTRIES: SeedEntry[] = [
  [1, 3, 4, 'Mornings carried the thesis. Next week Spanish moves to lunchtime.'],
  [2, 2, 3, 'A tired week, but I showed up most days. Shorter sessions were easier to start.'],
  [
    3,
    4,
    4,
    'The literature review is drafted. Planning the first task the night before made the difference.',
  ],
  [
    5,
    3,
    3,
    'Steady. Friday afternoons are no good for writing, so they are for feedback from now on.',
  ],
];

export function addJournalEntries(batch: SeedBatch): void {
  for (const [daysAgo, energy, progress, text] of DAILY_ENTRIES) {
    const date = batch.getDate(-daysAgo);
    batch.addRow('journalEntry', { type: 'daily', date, energy, progress, text });
  }
  for (const [weeksAgo, energy, progress, text] of WEEKLY_ENTRIES) {
    const date = addCalendarDays(getWeekStart(batch.today), -7 * weeksAgo);
    batch.addRow('journalEntry', { type: 'weekly', date, energy, progress, text });
  }
}
