import type { Row, WritableTable } from '@longarc/core/sync/tables';

import type { SyncTransaction } from '../syncTransaction';
import { createFocusSessionRules } from './focusSession';
import { createHealthConsentRules } from './healthConsent';
import { createInboxItemRules } from './inboxItem';
import { createLifeAreaRules } from './lifeArea';
import { createPresetRules } from './preset';
import { createProfileRules } from './profile';
import { createProjectRules } from './project';
import type { TableRules } from './tableRules';
import { createTaskRules } from './task';

type RulesFactory<Table extends WritableTable> = (
  transaction: SyncTransaction,
) => TableRules<Row<Table>> | Promise<TableRules<Row<Table>>>;

/** A table without an entry is private to its owner and merges field by field. */
const RULES_FACTORIES: { [Table in WritableTable]?: RulesFactory<Table> } = {
  profile: createProfileRules,
  lifeArea: createLifeAreaRules,
  project: createProjectRules,
  task: createTaskRules,
  preset: createPresetRules,
  focusSession: createFocusSessionRules,
  healthConsent: createHealthConsentRules,
  inboxItem: createInboxItemRules,
};

export async function loadTableRules<Table extends WritableTable>(
  transaction: SyncTransaction,
  table: Table,
): Promise<TableRules<Row<Table>>> {
  return (await RULES_FACTORIES[table]?.(transaction)) ?? {};
}
