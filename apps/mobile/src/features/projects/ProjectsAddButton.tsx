import { useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { translate } from '@/i18n/translate';
import { useTeams } from '@/queries/teams';

import { TeamFormSheet } from '../teams/TeamFormSheet';
import { ProjectFormSheet } from './ProjectFormSheet';
import type { ProjectScope } from './useProjectScope';

/** Creates what `scope` lists, or the team that a first shared project needs. */
export function ProjectsAddButton({ scope }: { scope: ProjectScope }) {
  const { data: teams = [] } = useTeams();
  const [openForm, setOpenForm] = useState<'project' | 'team' | null>(null);
  const teamId = scope === 'shared' ? teams[0]?.id : undefined;
  const createsTeam = scope !== 'personal' && teamId === undefined;
  const closeForm = () => setOpenForm(null);

  return (
    <>
      <IconButton
        icon="add"
        label={translate(createsTeam ? 'teams.newTeam' : 'projects.newProject')}
        onPress={() => setOpenForm(createsTeam ? 'team' : 'project')}
      />
      {openForm === 'team' && <TeamFormSheet onClose={closeForm} />}
      {openForm === 'project' && <ProjectFormSheet teamId={teamId} onClose={closeForm} />}
    </>
  );
}
