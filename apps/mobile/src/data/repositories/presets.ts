import { BUILT_IN_PRESETS } from '@longarc/core/presets/builtInPresets';
import type { Preset } from '@longarc/core/rows/preset';
import { eq } from 'drizzle-orm';

import { translate } from '@/i18n/translate';

import type { ReadContext, Transaction } from '../db/localStore';
import { presets } from '../db/syncedTables';
import { UserError } from '../userError';
import { deleteRow, findRow } from './rows';

/** Lists the built-in presets in their fixed order, then the custom ones by name. */
export async function listPresets({ db }: ReadContext): Promise<Preset[]> {
  const rows = await db.select().from(presets).where(eq(presets.deleted, false));
  return rows.sort((a, b) => getSortIndex(a) - getSortIndex(b) || a.name.localeCompare(b.name));
}

export async function deletePreset(transaction: Transaction, id: string): Promise<void> {
  const preset = await findRow(transaction, 'preset', id);
  if (preset?.builtIn) throw new UserError(translate('presets.builtInHint'));
  await deleteRow(transaction, 'preset', id);
}

function getSortIndex(preset: Preset): number {
  return preset.builtIn
    ? BUILT_IN_PRESETS.findIndex(({ kind }) => kind === preset.kind)
    : BUILT_IN_PRESETS.length;
}
