import type { Habit } from '@longarc/core/rows/habit';

import { formatWeekdays } from '@/i18n/dates';
import { formatHabitAmount } from '@/i18n/habitText';
import { joinDetails } from '@/i18n/text';
import { translate } from '@/i18n/translate';

export type HabitDefinition = Pick<
  Habit,
  'name' | 'kind' | 'type' | 'target' | 'unit' | 'weekdays' | 'reminderTime' | 'healthMetric'
>;

/** Formats as "Build · 8,000 steps · Every day". */
export function describeHabit({ kind, type, target, unit, weekdays }: HabitDefinition): string {
  const amount = formatHabitAmount(target, unit);
  const goal = kind === 'build' ? amount : translate('habits.detail.limit', { amount });
  return joinDetails([
    translate(`habits.kinds.${kind}`),
    type === 'numeric' && goal,
    formatWeekdays(weekdays),
  ]);
}
