import { choosePreset } from '@longarc/core/presets/choosePreset';
import type { Preset } from '@longarc/core/rows/preset';

import { Button } from '@/components/Button';
import { requestConfirmation } from '@/components/overlays/dialogs';
import { translate } from '@/i18n/translate';
import { useDeletePreset, usePresets } from '@/queries/presets';
import { useSavedStarts } from '@/queries/savedStarts';

/** Deletes a custom preset, after naming the Saved Starts that use it. */
export function DeletePresetButton({ preset, onDelete }: { preset: Preset; onDelete: () => void }) {
  const { data: presets = [] } = usePresets();
  const { data: savedStarts } = useSavedStarts();
  const deletePreset = useDeletePreset();

  function submitDelete() {
    deletePreset.mutate(preset.id);
    onDelete();
  }

  function requestDelete() {
    const dependents = savedStarts?.filter(({ presetId }) => presetId === preset.id) ?? [];
    if (dependents.length === 0) return submitDelete();
    requestConfirmation({
      title: translate('presets.inUse.title', { name: preset.name }),
      message: translate('presets.inUse.message', {
        count: dependents.length,
        labels: dependents.map(({ label }) => `“${label}”`).join(', '),
        fallback: choosePreset(presets, {})?.name ?? '',
      }),
      confirmLabel: translate('common.actions.delete'),
      isDestructive: true,
      onConfirm: submitDelete,
    });
  }

  return (
    <Button
      variant="destructive"
      label={translate('presets.delete')}
      disabled={!savedStarts}
      onPress={requestDelete}
    />
  );
}
