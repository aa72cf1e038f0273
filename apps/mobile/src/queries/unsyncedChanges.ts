import { showUndoToast } from '@/components/overlays/toasts';
import {
  clearRejectedChanges,
  countRejectedChanges,
  deleteRejectedChange,
  listRejectedChanges,
  restoreRejectedChange,
} from '@/data/repositories/rejectedChanges';
import { countUnsyncedRows } from '@/data/sync/outbox';
import { translate } from '@/i18n/translate';

import { useLocalMutation, useLocalQuery, usePagedLocalQuery } from './localStore';

/** Returns the number of rows with an edit that is waiting to be pushed. */
export function usePendingRowCount(): number {
  const query = useLocalQuery({
    queryKey: ['pendingRowCount'],
    tables: ['outbox'],
    read: countUnsyncedRows,
  });
  return query.data ?? 0;
}

export function useRejectedChangeCount(): number {
  const query = useLocalQuery({
    queryKey: ['rejectedChangeCount'],
    tables: ['rejectedChange'],
    read: countRejectedChanges,
  });
  return query.data ?? 0;
}

export function useRejectedChanges() {
  return usePagedLocalQuery({
    queryKey: ['rejectedChanges'],
    tables: ['rejectedChange'],
    read: listRejectedChanges,
  });
}

export function useDismissRejectedChange() {
  const restoreChange = useLocalMutation(restoreRejectedChange);
  return useLocalMutation(deleteRejectedChange, {
    onSuccess: (_result, change) =>
      showUndoToast(translate('sync.rejected.dismissed'), () => restoreChange.mutate(change)),
  });
}

export function useClearRejectedChanges() {
  return useLocalMutation(clearRejectedChanges);
}
