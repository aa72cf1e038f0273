import { groupBy } from '@longarc/core/collections';
import { writableTableSchema } from '@longarc/core/sync/tables';

import { detachOrphanedTasks } from '../teams/orphanedTasks';
import { changeTargetSchema, parseChange, type ParsedChange } from './parseChange';
import { pushTable } from './pushTable';
import { toRejection, type Rejection } from './rejection';
import type { SyncTransaction } from './syncTransaction';

/** Applies the valid elements of `inputs` and returns a rejection for each of the others. */
export async function pushChanges(
  transaction: SyncTransaction,
  inputs: unknown[],
  clockLeadMs: number,
): Promise<Rejection[]> {
  const { userId } = transaction;
  const changes: ParsedChange[] = [];
  const rejections: Rejection[] = [];
  for (const [index, input] of inputs.entries()) {
    try {
      changes.push(parseChange(input, index, userId, clockLeadMs));
    } catch (error) {
      rejections.push(toRejection(error, index));
    }
  }

  // The registry lists parents first, so a row may refer to any other row of the same batch.
  const changesByTable = groupBy(changes, (change) => change.table);
  for (const table of writableTableSchema.options) {
    const tableChanges = changesByTable.get(table);
    if (tableChanges) rejections.push(...(await pushTable(transaction, table, tableChanges)));
  }
  if (changesByTable.has('project') || changesByTable.has('task')) {
    await detachOrphanedTasks(transaction);
  }

  // The next pull replaces each rejected row on the device with the server's, or removes it.
  for (const { index } of rejections) {
    const target = changeTargetSchema.safeParse(inputs[index]).data;
    if (target) transaction.logChange([userId], target.table, target.row.id);
  }
  return rejections.sort((a, b) => a.index - b.index);
}
