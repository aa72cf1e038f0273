import { choosePreset } from '@longarc/core/presets/choosePreset';

import { showToast } from '@/components/overlays/toasts';
import type { SetupSelection } from '@/data/repositories/sessionSetup';
import { translate } from '@/i18n/translate';
import { usePresets } from '@/queries/presets';
import { useCreateSavedStart } from '@/queries/savedStarts';
import { useSessionLinkDetails } from '@/queries/sessionSetup';

import { SavedStartFormSheet } from './SavedStartFormSheet';

interface NewSavedStartSheetProps {
  /** The set-up or past session to fill the form from. */
  selection: SetupSelection;
  onClose: () => void;
}

export function NewSavedStartSheet({ selection, onClose }: NewSavedStartSheetProps) {
  const initialLinks = { taskId: selection.taskId ?? null, goalId: selection.goalId ?? null };
  const { data: details } = useSessionLinkDetails(initialLinks);
  const { data: presets = [] } = usePresets();
  const createSavedStart = useCreateSavedStart();
  const preset = choosePreset(presets, { preferredPresetId: selection.presetId });
  if (!details || !preset) return null;

  return (
    <SavedStartFormSheet
      title={translate('presets.savedStarts.new')}
      defaultValues={{
        label: details.taskTitle ?? details.goalTitle ?? preset.name,
        presetId: preset.id,
        links: initialLinks,
      }}
      onSave={async ({ links, ...values }) => {
        await createSavedStart.mutateAsync({ ...values, ...links });
        showToast(translate('presets.savedStarts.created'));
      }}
      onClose={onClose}
    />
  );
}
