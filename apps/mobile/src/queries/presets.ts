import { showUndoToast } from '@/components/overlays/toasts';
import { deletePreset, listPresets } from '@/data/repositories/presets';
import {
  insertRow,
  restoreRow,
  updateRow,
  type NewRow,
  type RowPatch,
} from '@/data/repositories/rows';
import { translate } from '@/i18n/translate';

import { useLocalMutation, useLocalQuery } from './localStore';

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
  return useLocalMutation(
    (transaction, { id, ...patch }: RowPatch<'preset'> & { id: string }) =>
      updateRow(transaction, 'preset', id, patch),
    { hasInlineError: true },
  );
}

export function useDeletePreset() {
  const restore = useLocalMutation((transaction, id: string) =>
    restoreRow(transaction, 'preset', id),
  );
  return useLocalMutation(deletePreset, {
    onSuccess: (_result, id) =>
      showUndoToast(translate('presets.deleted'), () => restore.mutate(id)),
  });
}
