import type { HabitDay } from '@longarc/core/habits/habitDay';

import { formatNumber } from './numbers';
import { joinDetails } from './text';
import { translate } from './translate';

/** Formats as "20 pages", or as "20" without a unit. */
export function formatHabitAmount(value: number, unit: string | null): string {
  return unit ? `${formatNumber(value)} ${unit}` : formatNumber(value);
}

/** Formats the line under a habit's name: "Done", "12 of 20 pages" or "3 cups · limit 2". */
export function formatHabitProgress(day: HabitDay): string {
  if (day.status === 'skipped') return translate('habits.status.skipped');
  if (day.habit.type === 'check') return formatCheckProgress(day);

  const isFromHealth = day.source === 'health';
  return joinDetails([
    formatNumericProgress(day, isFromHealth ? null : day.habit.unit),
    isFromHealth && translate('habits.progress.fromHealth'),
  ]);
}

function formatCheckProgress({ habit, value, status }: HabitDay): string {
  const isOpen = status === 'pending' || status === 'future';
  if (value > 0) return translate(`habits.progress.${habit.kind}.ticked`);
  return translate(`habits.progress.${habit.kind}.${isOpen ? 'open' : 'unticked'}`);
}

function formatNumericProgress({ habit, value, target }: HabitDay, unit: string | null): string {
  if (habit.kind === 'build') {
    return translate('habits.progress.towardTarget', {
      value: formatNumber(value),
      target: formatHabitAmount(target, unit),
    });
  }
  // The user types a unit in the plural, which does not fit a value of 1.
  const shownUnit = unit && value !== 1 ? unit : translate('habits.progress.defaultUnit');
  return translate('habits.progress.againstLimit', {
    amount: formatHabitAmount(value, shownUnit),
    limit: formatNumber(target),
  });
}
