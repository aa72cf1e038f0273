import { z } from 'zod';

import { LIMITS } from '../limits';
import { createNameSchema, ownedRowSchema } from './fields';

export const LIFE_AREA_COLORS = [
  'indigo',
  'coral',
  'green',
  'blue',
  'violet',
  'rose',
  'teal',
  'ochre',
] as const;

export type LifeAreaColor = (typeof LIFE_AREA_COLORS)[number];

export const lifeAreaSchema = ownedRowSchema.extend({
  name: createNameSchema('Give the life area a name.', LIMITS.lifeAreaNameLength),
  /** One of `LIFE_AREA_COLORS`. Any name is valid, so that a new colour does not break older apps. */
  color: createNameSchema('Choose a colour.', 32),
  order: z.int32().default(0),
  archived: z.boolean().default(false),
});

export type LifeArea = z.output<typeof lifeAreaSchema>;
