import { zodResolver } from '@hookform/resolvers/zod';
import { renameTeamRequestSchema } from '@longarc/core/api/teams';
import type { Team } from '@longarc/core/rows/team';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { SubmitButton } from '@/components/forms/SubmitButton';
import { FormTextField } from '@/components/forms/TextField';
import { Sheet } from '@/components/overlays/Sheet';
import { translate } from '@/i18n/translate';
import { useCreateTeam, useRenameTeam } from '@/queries/teams';
import { useDependencies } from '@/state/AppContext';
import { useFormSubmit } from '@/state/useFormSubmit';

interface TeamFormSheetProps {
  /** The team to rename. Without one the sheet creates a team and opens it. */
  team?: Team;
  onClose: () => void;
}

export function TeamFormSheet({ team, onClose }: TeamFormSheetProps) {
  // One id for every attempt, so that trying again after a lost reply creates no second team.
  const [newTeamId] = useState(useDependencies().createId);
  const createTeam = useCreateTeam();
  const renameTeam = useRenameTeam();
  const form = useForm({
    resolver: zodResolver(renameTeamRequestSchema),
    defaultValues: { name: team?.name ?? '' },
  });

  const submitForm = useFormSubmit(form, async ({ name }) => {
    if (team) {
      await renameTeam.mutateAsync({ id: team.id, name });
    } else {
      await createTeam.mutateAsync({ id: newTeamId, name });
      router.navigate(`/team/${newTeamId}`);
    }
    onClose();
  });

  return (
    <Sheet
      title={translate(team ? 'teams.menu.rename' : 'teams.newTeam')}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={translate('teams.form.name')}
        hint={team ? undefined : translate('teams.form.hint')}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <SubmitButton
        control={form.control}
        label={translate(team ? 'common.actions.save' : 'teams.form.create')}
        onPress={submitForm}
      />
    </Sheet>
  );
}
