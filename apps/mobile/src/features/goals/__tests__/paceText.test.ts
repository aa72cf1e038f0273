import { formatDayAndMonth } from '@/i18n/dates';

import { formatPace } from '../paceText';

const TODAY = '2027-01-14';
const PACE = {
  dueDate: '2027-02-28',
  remainingMin: 1_320,
  neededMinPerDay: 29,
  likelyFinishDate: null,
};
const dueDateText = formatDayAndMonth(PACE.dueDate, TODAY);

it.each([
  ['onPace', `On pace for ${dueDateText}`],
  ['behind', `Needs 29 min a day for ${dueDateText}`],
  ['tooFewSessions', `29 min a day gets you there by ${dueDateText}`],
  ['zeroAverage', `Restart with 29 min a day for ${dueDateText}`],
  ['overdue', `Was due ${dueDateText}, 22 h to go`],
  ['noDueDate', '22 h to go'],
  ['reached', 'Target reached'],
])('formats the status %s as "%s"', (status, expectedText) => {
  expect(formatPace({ ...PACE, status }, TODAY)).toBe(expectedText);
});
