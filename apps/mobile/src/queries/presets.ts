import { showUndoToast } from '@/components/overlays/toasts';
import { deletePreset, listPresets } from '@/data/repositories/presets';
import { insertRow, restoreRow, type NewRow } from '@/data/repositories/rows';
import { translate } from '@/i18n/translate';

import { useLocalMutation, useLocalQuery } from './localStore';
import { useUpdateRow } from './rows';

export function usePresets() {
  return useLocalQuery({ queryKey: ['presets'], tables: ['preset'], read: listPresets });
}

export function useCreatePreset() {
  return useLocalMutation(
    (transaction, values: NewRow<'preset'>) => insertRow(transaction, 'preset', values),
    { hasInlineError: true },
  );
}

export function useUpdatePreset() {
  return useUpdateRow('preset');
}

export function useDeletePreset() {
  const undoDelete = useLocalMutation((transaction, id: string) =>
    restoreRow(transaction, 'preset', id),
  );
  return useLocalMutation(deletePreset, {
    onSuccess: (_result, id) =>
      showUndoToast(translate('presets.deleted'), () => undoDelete.mutate(id)),
  });
}
