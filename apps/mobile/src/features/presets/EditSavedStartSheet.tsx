import { Button } from '@/components/Button';
import type { SavedStartSummary } from '@/data/repositories/savedStarts';
import { translate } from '@/i18n/translate';
import { useDeleteSavedStart, useUpdateSavedStart } from '@/queries/savedStarts';

import { SavedStartFormSheet } from './SavedStartFormSheet';

interface EditSavedStartSheetProps {
  savedStart: SavedStartSummary;
  onClose: () => void;
}

export function EditSavedStartSheet({ savedStart, onClose }: EditSavedStartSheetProps) {
  const { id, label, setup } = savedStart;
  const updateSavedStart = useUpdateSavedStart();
  const deleteSavedStart = useDeleteSavedStart();
  const defaultValues = {
    label,
    presetId: setup.presetId ?? savedStart.presetId,
    links: { taskId: setup.taskId, goalId: setup.goalId },
  };

  return (
    <SavedStartFormSheet
      title={translate('presets.savedStarts.edit')}
      defaultValues={defaultValues}
      onSave={(_values, { links, ...patch }) =>
        updateSavedStart.mutateAsync({ id, patch: { ...patch, ...links } })
      }
      onClose={onClose}
    >
      <Button
        variant="destructive"
        label={translate('presets.savedStarts.delete')}
        onPress={() => {
          deleteSavedStart.mutate(id);
          onClose();
        }}
      />
    </SavedStartFormSheet>
  );
}
