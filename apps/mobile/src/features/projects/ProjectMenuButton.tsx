import { router } from 'expo-router';
import { useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { MenuSheet } from '@/components/overlays/MenuSheet';
import { navigateBack } from '@/components/screen/navigateBack';
import type { ProjectDetail } from '@/data/repositories/projectSummaries';
import { translate } from '@/i18n/translate';
import { useProfile } from '@/queries/profile';
import { useDeleteProject, useUpdateProject } from '@/queries/projects';

import { ProjectFormSheet } from './ProjectFormSheet';

export function ProjectMenuButton({ project }: { project: ProjectDetail }) {
  const profile = useProfile();
  const [openSheet, setOpenSheet] = useState<'menu' | 'form' | null>(null);
  const updateProject = useUpdateProject();
  const deleteProject = useDeleteProject(navigateBack);
  const { id, teamId, archived } = project;
  const canDelete = profile.id === project.ownerId || profile.id === project.teamOwnerId;
  const archiveDescription = translate(
    teamId ? 'projects.menu.archiveSharedDescription' : 'projects.menu.archiveDescription',
  );

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={translate('projects.menu.label')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'form' && (
        <ProjectFormSheet project={project} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'menu' && (
        <MenuSheet
          title={project.name}
          onClose={() => setOpenSheet(null)}
          items={[
            {
              label: translate('projects.form.editTitle'),
              icon: 'create-outline',
              onPress: () => setOpenSheet('form'),
            },
            teamId !== null &&
              profile.mode === 'advanced' && {
                label: translate('projects.menu.openTeam'),
                icon: 'people-outline',
                onPress: () => router.navigate(`/team/${teamId}`),
              },
            {
              label: translate(archived ? 'common.actions.restore' : 'common.actions.archive'),
              description: archived ? undefined : archiveDescription,
              icon: 'archive-outline',
              onPress: () => updateProject.mutate({ id, archived: !archived }),
            },
            canDelete && {
              label: translate('projects.menu.delete'),
              description: translate(
                teamId
                  ? 'projects.menu.deleteSharedDescription'
                  : 'projects.menu.deleteDescription',
              ),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => deleteProject.mutate(id),
            },
          ]}
        />
      )}
    </>
  );
}
