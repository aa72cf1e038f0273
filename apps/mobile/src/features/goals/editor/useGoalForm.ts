import { zodResolver } from '@hookform/resolvers/zod';
import { goalSchema } from '@longarc/core/rows/goal';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { createDurationTextSchema } from '@/components/forms/durationTextSchema';
import type { GoalValues } from '@/data/repositories/goals';
import { translate } from '@/i18n/translate';

/** A number without a unit is read as hours. */
export const targetTextSchema = createDurationTextSchema(goalSchema.shape.targetMinutes, 'hours');

const goalFormSchema = goalSchema.pick({ title: true, dueDate: true }).extend({
  targetMinutes: targetTextSchema,
  lifeAreaId: z.string().min(1, translate('goals.form.lifeAreaRequired')),
});

export type GoalForm = ReturnType<typeof useGoalForm>;

export function useGoalForm({
  title = '',
  lifeAreaId = '',
  targetMinutes = 0,
  dueDate = null,
}: Partial<GoalValues>) {
  return useForm({
    resolver: zodResolver(goalFormSchema),
    defaultValues: { title, lifeAreaId, dueDate, targetMinutes: formatTargetText(targetMinutes) },
  });
}

/** Formats without the locale's digits and grouping, so that `targetTextSchema` reads it back. */
function formatTargetText(targetMinutes: number): string {
  const hours = Math.floor(targetMinutes / 60);
  const minutes = targetMinutes % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}
