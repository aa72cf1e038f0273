import { WEEKDAYS } from '@longarc/core/dates/calendarDate';

export function addHabit(batch, values = {}) {
  return batch.addRow('habit', {
    name: 'Stretch',
    kind: 'build',
    type: 'check',
    target: 1,
    weekdays: WEEKDAYS,
    startDate: batch.getDate(-3),
    ...values,
  });
}

export function openHabit(page, name) {
  return page.getByRole('button', { name: new RegExp(`^${name}.*,`) }).click();
}

/** Sets what the stand-in health store answers: `granted`, `denied`, `no data` or `unavailable`. */
export function setHealthAnswer(page, answer) {
  return page.evaluate((value) => window.preview.setHealthAnswer(value), answer);
}
