import { zodResolver } from '@hookform/resolvers/zod';
import { projectSchema, type Project } from '@longarc/core/rows/project';
import { router } from 'expo-router';
import { useController, useForm } from 'react-hook-form';

import { ChipChoice } from '@/components/forms/ChipChoice';
import { pickDirtyValues } from '@/components/forms/pickDirtyValues';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { FormTextField } from '@/components/forms/TextField';
import { Sheet } from '@/components/overlays/Sheet';
import { translate } from '@/i18n/translate';
import { useLifeAreas } from '@/queries/lifeAreas';
import { useCreateProject, useUpdateProject } from '@/queries/projects';
import { useTeams } from '@/queries/teams';
import { useAccount } from '@/state/AccountContext';
import { useFormSubmit } from '@/state/useFormSubmit';

import { filterSelectableLifeAreas, toLifeAreaOption } from '../lifeAreas/lifeAreaOptions';

const formSchema = projectSchema.pick({ name: true, lifeAreaId: true, teamId: true });

interface ProjectFormSheetProps {
  /** The project to edit. Without one the sheet creates a project and opens it. */
  project?: Project;
  /** The team that a new project is shared with. */
  teamId?: string | null;
  onClose: () => void;
}

export function ProjectFormSheet({ project, teamId = null, onClose }: ProjectFormSheetProps) {
  const { userId } = useAccount();
  const { data: teams = [] } = useTeams();
  const { data: lifeAreas = [] } = useLifeAreas();
  const createProject = useCreateProject();
  const updateProject = useUpdateProject({ hasInlineError: true });
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: project?.name ?? '', lifeAreaId: project?.lifeAreaId ?? null, teamId },
  });
  const { control } = form;
  const { dirtyFields, isDirty } = form.formState;
  const { field: teamField } = useController({ control, name: 'teamId' });
  const { field: lifeAreaField } = useController({ control, name: 'lifeAreaId' });

  const submitForm = useFormSubmit(form, async (values) => {
    if (project) {
      await updateProject.mutateAsync({ id: project.id, ...pickDirtyValues(values, dirtyFields) });
    } else {
      const { id } = await createProject.mutateAsync(values);
      router.navigate(`/project/${id}`);
    }
    onClose();
  });

  const isShared = Boolean(project?.teamId ?? teamId);
  const creationTitle = translate(isShared ? 'projects.newSharedProject' : 'projects.newProject');
  const lifeAreaOptions = filterSelectableLifeAreas(lifeAreas, project?.lifeAreaId).map(
    toLifeAreaOption,
  );

  return (
    <Sheet
      title={project ? translate('projects.form.editTitle') : creationTitle}
      hasUnsavedChanges={isDirty}
      footer={
        <SubmitButton
          control={control}
          label={translate(project ? 'common.actions.save' : 'projects.form.create')}
          onPress={submitForm}
        />
      }
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={translate('projects.form.name')}
        autoFocus={!project}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {teamId && (
        <ChipChoice
          label={translate('projects.form.team')}
          options={teams.map(({ id, name }) => ({
            value: id,
            label: name,
            icon: 'people-outline',
          }))}
          selectedValue={teamField.value ?? null}
          onSelect={teamField.onChange}
        />
      )}
      {(!project || project.ownerId === userId) && (
        <ChipChoice
          label={translate('projects.form.lifeArea')}
          detail={isShared ? translate('projects.form.lifeAreaPrivacy') : undefined}
          options={[{ value: null, label: translate('common.none') }, ...lifeAreaOptions]}
          selectedValue={lifeAreaField.value ?? null}
          onSelect={lifeAreaField.onChange}
        />
      )}
    </Sheet>
  );
}
