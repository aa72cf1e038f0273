import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import { calculateNeededMinPerDay } from '@longarc/core/goals/pace';
import { useWatch } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { formatDayAndMonth } from '@/i18n/dates';
import { formatMinutes } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';
import { useToday } from '@/state/TodayContext';

import { targetTextSchema, type GoalForm } from './useGoalForm';

/** Shows how the typed target was read, and the daily time that it takes. */
export function PacePreview({ form, focusedSec }: { form: GoalForm; focusedSec: number }) {
  const { today } = useToday();
  const [targetText, dueDate] = useWatch({
    control: form.control,
    name: ['targetMinutes', 'dueDate'],
  });
  const targetMinutes = targetTextSchema.safeParse(targetText).data ?? 0;
  const remainingMin = Math.ceil(targetMinutes - focusedSec / 60);
  if (remainingMin <= 0) return null;
  return (
    <Banner
      tone="primary"
      icon="trending-up"
      message={formatPreview(remainingMin, dueDate ?? null, today)}
    />
  );
}

function formatPreview(
  remainingMin: number,
  dueDate: CalendarDate | null,
  today: CalendarDate,
): string {
  const remaining = formatMinutes(remainingMin);
  if (dueDate === null) return translate('goals.form.previewWithoutDate', { remaining });
  if (dueDate < today) return translate('goals.form.previewPastDate');
  return translate('goals.form.preview', {
    remaining,
    date: formatDayAndMonth(dueDate, today),
    needed: formatMinutes(calculateNeededMinPerDay(remainingMin, today, dueDate)),
  });
}
