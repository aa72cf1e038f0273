import { showUndoToast } from '@/components/overlays/toasts';
import { deleteRow, restoreRow, updateRow, type RowPatch } from '@/data/repositories/rows';
import {
  createSavedStart,
  listSavedStarts,
  reorderSavedStarts,
  SAVED_START_TABLES,
} from '@/data/repositories/savedStarts';
import { translate } from '@/i18n/translate';

import { useLocalMutation, useLocalQuery } from './localStore';

export function useSavedStarts() {
  return useLocalQuery({
    queryKey: ['savedStarts'],
    tables: SAVED_START_TABLES,
    read: listSavedStarts,
  });
}

export function useCreateSavedStart() {
  return useLocalMutation(createSavedStart, { hasInlineError: true });
}

export function useUpdateSavedStart() {
  return useLocalMutation(
    (transaction, { id, ...patch }: RowPatch<'savedStart'> & { id: string }) =>
      updateRow(transaction, 'savedStart', id, patch),
    { hasInlineError: true },
  );
}

export function useReorderSavedStarts() {
  return useLocalMutation(reorderSavedStarts);
}

export function useDeleteSavedStart() {
  const restore = useLocalMutation((transaction, id: string) =>
    restoreRow(transaction, 'savedStart', id),
  );
  return useLocalMutation((transaction, id: string) => deleteRow(transaction, 'savedStart', id), {
    onSuccess: (_result, id) =>
      showUndoToast(translate('presets.savedStarts.deleted'), () => restore.mutate(id)),
  });
}
