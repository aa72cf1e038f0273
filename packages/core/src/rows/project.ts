import { z } from 'zod';

import { allowNull, createNameSchema, idSchema, ownedRowSchema } from './fields';

export const projectSchema = ownedRowSchema.extend({
  teamId: allowNull(idSchema),
  name: createNameSchema('Give the project a name.'),
  /** Personal to the project's owner: other team members receive null. */
  lifeAreaId: allowNull(idSchema),
  archived: z.boolean().default(false),
});

export type Project = z.output<typeof projectSchema>;
