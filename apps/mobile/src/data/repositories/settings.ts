import { eq } from 'drizzle-orm';
import type { z } from 'zod';

import type { ReadContext, Transaction } from '../db/localStore';
import { settings } from '../db/localTables';

/** A value kept on this device only. Each feature defines its own. */
export interface LocalSetting<Value> {
  key: string;
  /** Parses the stored value. Its default is the value before the first write. */
  schema: z.ZodType<Value>;
}

export async function readSetting<Value>(
  { db }: ReadContext,
  setting: LocalSetting<Value>,
): Promise<Value> {
  const row = await db.select().from(settings).where(eq(settings.key, setting.key)).get();
  return setting.schema.parse(row && JSON.parse(row.json));
}

/** Stores `value`. `isSilent` skips the change notification, for a value that no screen shows. */
export async function writeSetting<Value>(
  transaction: Transaction,
  { key }: LocalSetting<Value>,
  value: NoInfer<Value>,
  { isSilent = false } = {},
): Promise<void> {
  const json = JSON.stringify(value);
  await transaction.db
    .insert(settings)
    .values({ key, json })
    .onConflictDoUpdate({ target: settings.key, set: { json } });
  if (!isSilent) transaction.changedTables.add('setting');
}

export async function deleteSetting(
  transaction: Transaction,
  { key }: LocalSetting<unknown>,
): Promise<void> {
  await transaction.db.delete(settings).where(eq(settings.key, key));
  transaction.changedTables.add('setting');
}
