import { describe, expect, it } from 'vitest';

import { getFirstMatchingDate, getNextOccurrenceDates } from '../repeat';

const DAILY = { type: 'weekly', weekdays: [1, 2, 3, 4, 5, 6, 7] };
const MON_WED_FRI = { type: 'weekly', weekdays: [1, 3, 5] };
const THURSDAY = '2027-01-14';

function getNextPlannedDate(rule, plannedDate, today = plannedDate) {
  return getNextOccurrenceDates(rule, { plannedDate, dueDate: null }, today).plannedDate;
}

describe('getNextOccurrenceDates', () => {
  it.each([
    ['2027-01-30', '2027-02-28'],
    ['2027-02-28', '2027-03-30'],
    ['2028-01-30', '2028-02-29'],
    ['2027-12-30', '2028-01-30'],
  ])('follows %s with %s when monthly on day 30', (date, expectedDate) => {
    expect(getNextPlannedDate({ type: 'monthly', dayOfMonth: 30 }, date)).toBe(expectedDate);
  });

  it.each([
    ['2026-09-26', '2026-09-27'],
    ['2026-09-27', '2026-09-28'],
  ])('follows %s with %s across the Pacific/Auckland offset change', (date, expectedDate) => {
    expect(getNextPlannedDate(DAILY, date)).toBe(expectedDate);
  });

  it('leaves out missed days', () => {
    expect(getNextPlannedDate(MON_WED_FRI, '2027-01-04', THURSDAY)).toBe('2027-01-15');
  });

  it('counts from the plannedDate of an occurrence that is completed early', () => {
    expect(getNextPlannedDate(MON_WED_FRI, '2027-01-15', THURSDAY)).toBe('2027-01-18');
  });

  it('plans the successor of an occurrence without dates', () => {
    expect(getNextPlannedDate(DAILY, null, THURSDAY)).toBe('2027-01-15');
  });

  it('sets only dueDate after an occurrence with only a dueDate', () => {
    expect(
      getNextOccurrenceDates(DAILY, { plannedDate: null, dueDate: THURSDAY }, THURSDAY),
    ).toEqual({ plannedDate: null, dueDate: '2027-01-15' });
  });

  it('does not repeat a dueDate that was met early', () => {
    const dates = { plannedDate: '2027-01-28', dueDate: '2027-02-01' };

    const { dueDate } = getNextOccurrenceDates(
      { type: 'monthly', dayOfMonth: 1 },
      dates,
      '2027-01-28',
    );

    expect(dueDate).toBe('2027-03-01');
  });
});

describe('getFirstMatchingDate', () => {
  it('includes startDate', () => {
    expect(getFirstMatchingDate(DAILY, THURSDAY)).toBe(THURSDAY);
  });
});
