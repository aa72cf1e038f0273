import { z } from 'zod';

import { LIMITS } from '../limits';
import { createIntegerSchema, createNameSchema, ownedRowSchema } from './fields';

export const presetSchema = ownedRowSchema.extend({
  name: createNameSchema('Give the preset a name.'),
  durationMin: createIntegerSchema(
    1,
    LIMITS.presetMin,
    `Choose between 1 and ${LIMITS.presetMin} minutes.`,
  ),
  kind: z.enum(['deep', 'creative', 'admin', 'custom']).default('custom'),
  builtIn: z.boolean().default(false),
});

export type Preset = z.output<typeof presetSchema>;
