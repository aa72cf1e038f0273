import type { WritableTable } from '@longarc/core/sync/tables';

import { showUndoToast } from '@/components/overlays/toasts';
import { reorderRows, type OrderedTable } from '@/data/repositories/rowOrder';
import { deleteRow, restoreRow, updateRow, type RowPatch } from '@/data/repositories/rows';

import { useLocalMutation } from './localStore';

/** Saves a form's changed fields. The form shows a failure itself. */
export function useUpdateRow<Table extends WritableTable>(table: Table) {
  return useLocalMutation(
    (transaction, { id, patch }: { id: string; patch: RowPatch<Table> }) =>
      updateRow(transaction, table, id, patch),
    { hasInlineError: true },
  );
}

/** Deletes a row by its id, and shows `undoMessage` with Undo. */
export function useDeleteRow(table: WritableTable, undoMessage: string, onSuccess?: () => void) {
  const undoDelete = useLocalMutation((transaction, id: string) =>
    restoreRow(transaction, table, id),
  );
  return useLocalMutation((transaction, id: string) => deleteRow(transaction, table, id), {
    onSuccess(_result, id) {
      onSuccess?.();
      showUndoToast(undoMessage, () => undoDelete.mutate(id));
    },
  });
}

export function useReorderRows(table: OrderedTable) {
  return useLocalMutation((transaction, ids: string[]) => reorderRows(transaction, table, ids));
}
