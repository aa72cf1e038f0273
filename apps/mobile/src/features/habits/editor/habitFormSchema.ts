import { CHECK_TARGETS } from '@longarc/core/habits/checkIn';
import { habitSchema, numericTargetSchema } from '@longarc/core/rows/habit';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { formatNumber } from '@/i18n/numbers';

import type { HabitDefinition } from '../habitDescription';
import { createNumberTextSchema } from '../numberTextSchema';

const { name, kind, unit, weekdays, reminderTime, healthMetric } = habitSchema.shape;

const sharedFields = {
  name,
  kind,
  weekdays,
  reminderTime: reminderTime.unwrap(),
  healthMetric: healthMetric.unwrap(),
};

export const habitFormSchema = z
  .discriminatedUnion('type', [
    // A check habit hides the numeric fields, so whatever they hold is ignored.
    z.object({ ...sharedFields, type: z.literal('check'), target: z.string(), unit: z.string() }),
    z.object({
      ...sharedFields,
      type: z.literal('numeric'),
      target: createNumberTextSchema(numericTargetSchema),
      unit: z
        .string()
        .transform((text) => text.trim() || null)
        .pipe(unit.unwrap()),
    }),
  ])
  .transform((values): HabitDefinition =>
    values.type === 'check'
      ? { ...values, target: CHECK_TARGETS[values.kind], unit: null, healthMetric: null }
      : values,
  );

export type HabitFormValues = z.input<typeof habitFormSchema>;

export type HabitForm = UseFormReturn<HabitFormValues, unknown, HabitDefinition>;

export function toHabitFormValues(habit: HabitDefinition): HabitFormValues {
  return {
    name: habit.name,
    kind: habit.kind,
    type: habit.type,
    target: habit.type === 'numeric' ? formatNumber(habit.target) : '',
    unit: habit.unit ?? '',
    weekdays: habit.weekdays,
    reminderTime: habit.reminderTime,
    healthMetric: habit.healthMetric,
  };
}
