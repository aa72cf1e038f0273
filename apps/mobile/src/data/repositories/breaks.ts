import { z } from 'zod';

import type { Transaction } from '../db/localStore';
import { readSetting, writeSetting } from './settings';

const breakSchema = z.object({ endsAt: z.string(), durationMin: z.number() });

export type Break = z.output<typeof breakSchema>;

/** The current break. It stays on this device and counts toward nothing. `endsAt` may have passed. */
export const BREAK_SETTING = { key: 'focus.break', schema: breakSchema.nullable().default(null) };

export function startBreak(transaction: Transaction, durationMin: number): Promise<void> {
  const endsAt = new Date(transaction.now.getTime() + durationMin * 60_000).toISOString();
  return writeSetting(transaction, BREAK_SETTING, { endsAt, durationMin });
}

export async function endBreak(transaction: Transaction): Promise<void> {
  if (await readSetting(transaction, BREAK_SETTING)) {
    await writeSetting(transaction, BREAK_SETTING, null);
  }
}
