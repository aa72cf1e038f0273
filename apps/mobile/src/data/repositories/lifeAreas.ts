import {
  createLifeAreaValuesSchema,
  type LifeAreaValues,
} from '@longarc/core/lifeAreas/valuesSchema';
import type { LifeArea } from '@longarc/core/rows/lifeArea';
import { eq } from 'drizzle-orm';

import { translate } from '@/i18n/translate';

import type { ReadContext, Transaction } from '../db/localStore';
import { lifeAreas } from '../db/syncedTables';
import { UserError } from '../userError';
import { getNextOrder } from './rowOrder';
import { insertRow, updateRow } from './rows';

/** Lists the life areas in the user's order, archived ones included. */
export function listLifeAreas({ db }: ReadContext): Promise<LifeArea[]> {
  return db
    .select()
    .from(lifeAreas)
    .where(eq(lifeAreas.deleted, false))
    .orderBy(lifeAreas.order, lifeAreas.name);
}

/** Creates a life area that sorts after all others. */
export async function createLifeArea(
  transaction: Transaction,
  { id, ...values }: LifeAreaValues & { id?: string },
): Promise<LifeArea> {
  const otherLifeAreas = await listLifeAreas(transaction);
  return insertRow(transaction, 'lifeArea', {
    ...createLifeAreaValuesSchema(otherLifeAreas).parse(values),
    id,
    order: await getNextOrder(transaction, 'lifeArea'),
  });
}

export async function updateLifeArea(
  transaction: Transaction,
  { id, ...patch }: Pick<LifeArea, 'id'> & Partial<LifeAreaValues>,
): Promise<LifeArea> {
  const schema = createLifeAreaValuesSchema(await listOtherLifeAreas(transaction, id));
  return updateRow(transaction, 'lifeArea', id, schema.partial().parse(patch));
}

export async function setLifeAreaArchived(
  transaction: Transaction,
  { id, archived }: Pick<LifeArea, 'id' | 'archived'>,
): Promise<LifeArea> {
  const otherLifeAreas = await listOtherLifeAreas(transaction, id);
  if (archived && otherLifeAreas.every((other) => other.archived))
    throw new UserError(translate('lifeAreas.lastLifeArea'));
  return updateRow(transaction, 'lifeArea', id, { archived });
}

async function listOtherLifeAreas(context: ReadContext, lifeAreaId: string): Promise<LifeArea[]> {
  return (await listLifeAreas(context)).filter(({ id }) => id !== lifeAreaId);
}
