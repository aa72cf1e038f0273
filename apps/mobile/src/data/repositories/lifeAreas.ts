import type { LifeArea } from '@longarc/core/rows/lifeArea';
import { eq } from 'drizzle-orm';

import type { ReadContext } from '../db/localStore';
import { lifeAreas } from '../db/syncedTables';

/** Lists the life areas in the user's order, archived ones included. */
export function listLifeAreas({ db }: ReadContext): Promise<LifeArea[]> {
  return db
    .select()
    .from(lifeAreas)
    .where(eq(lifeAreas.deleted, false))
    .orderBy(lifeAreas.order, lifeAreas.name);
}
