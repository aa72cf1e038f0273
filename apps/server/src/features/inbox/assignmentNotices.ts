import type { Task } from '@longarc/core/rows/task';

import type { RowWrite } from '../sync/merge';
import type { SyncTransaction } from '../sync/syncTransaction';
import { addInboxItems, deleteInboxItems } from './inboxItems';

/** Moves the notice of each reassigned task to its new assignee, unless that is the writer. */
export async function updateAssignmentNotices(
  transaction: SyncTransaction,
  writes: RowWrite<Task>[],
): Promise<void> {
  const reassignedTasks = writes
    .filter(({ previous, next }) => (previous?.row.assigneeId ?? null) !== next.row.assigneeId)
    .map(({ next }) => next.row);
  const targets = reassignedTasks.flatMap(({ id, assigneeId }) =>
    assigneeId && assigneeId !== transaction.userId ? { userId: assigneeId, refId: id } : [],
  );
  await deleteInboxItems(
    transaction,
    reassignedTasks.map(({ id }) => id),
  );
  await addInboxItems(transaction, 'assignment', targets);
}
