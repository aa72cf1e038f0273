import { choosePreset } from '@longarc/core/presets/choosePreset';
import type { Preset } from '@longarc/core/rows/preset';
import type { SavedStart } from '@longarc/core/rows/savedStart';
import { eq } from 'drizzle-orm';

import type { ReadContext, TableName, Transaction } from '../db/localStore';
import { savedStarts } from '../db/syncedTables';
import { listPresets } from './presets';
import { getNextOrder } from './rowOrder';
import { insertRow, type NewRow } from './rows';
import type { SessionSetup } from './sessionCommands';
import { describeSessionLinks, resolveCurrentLinks, type SessionLinkDetails } from './sessionLinks';
import { toPresetSetup } from './sessionSetup';

/** A Saved Start with what it would start now. */
export interface SavedStartSummary extends SavedStart, SessionLinkDetails {
  setup: SessionSetup;
  presetName: string | null;
}

export const SAVED_START_TABLES: TableName[] = [
  'savedStart',
  'preset',
  'task',
  'goal',
  'project',
  'lifeArea',
];

export async function listSavedStarts(context: ReadContext): Promise<SavedStartSummary[]> {
  const presets = await listPresets(context);
  const rows = await context.db
    .select()
    .from(savedStarts)
    .where(eq(savedStarts.deleted, false))
    .orderBy(savedStarts.order, savedStarts.id);
  const summaries: SavedStartSummary[] = [];
  for (const row of rows) summaries.push(await summarizeSavedStart(context, row, presets));
  return summaries;
}

/** Adds a Saved Start after the existing ones. */
export async function createSavedStart(
  transaction: Transaction,
  values: NewRow<'savedStart'>,
): Promise<SavedStart> {
  const order = await getNextOrder(transaction, 'savedStart');
  return insertRow(transaction, 'savedStart', { ...values, order });
}

async function summarizeSavedStart(
  context: ReadContext,
  savedStart: SavedStart,
  presets: Preset[],
): Promise<SavedStartSummary> {
  const preset = choosePreset(presets, { preferredPresetId: savedStart.presetId });
  const links = await resolveCurrentLinks(context, savedStart);
  return {
    ...savedStart,
    ...(await describeSessionLinks(context, links)),
    presetName: preset?.name ?? null,
    setup: { ...toPresetSetup(preset), ...links },
  };
}
