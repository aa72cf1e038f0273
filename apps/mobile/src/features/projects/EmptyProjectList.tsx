import { useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { translate } from '@/i18n/translate';
import { useTeams } from '@/queries/teams';

import { TeamFormSheet } from '../teams/TeamFormSheet';

interface EmptyProjectListProps {
  isShared: boolean;
  onCreate: (teamId: string | null) => void;
}

export function EmptyProjectList({ isShared, onCreate }: EmptyProjectListProps) {
  if (isShared) return <EmptySharedList onCreate={onCreate} />;
  return (
    <EmptyState
      icon="folder-open-outline"
      title={translate('projects.empty.personalTitle')}
      message={translate('projects.empty.personalMessage')}
    >
      <Button
        size="small"
        icon="add"
        label={translate('projects.addProject')}
        onPress={() => onCreate(null)}
      />
    </EmptyState>
  );
}

function EmptySharedList({ onCreate }: Pick<EmptyProjectListProps, 'onCreate'>) {
  const { data: teams } = useTeams();
  const [isTeamFormOpen, setIsTeamFormOpen] = useState(false);
  if (!teams) return null;

  const [firstTeam] = teams;
  return (
    <EmptyState
      icon="people-outline"
      title={translate(firstTeam ? 'projects.empty.sharedTitle' : 'projects.empty.noTeamTitle')}
      message={translate(
        firstTeam ? 'projects.empty.sharedMessage' : 'projects.empty.noTeamMessage',
      )}
    >
      <Button
        size="small"
        icon="add"
        label={translate(firstTeam ? 'projects.addProject' : 'teams.startTeam')}
        onPress={() => (firstTeam ? onCreate(firstTeam.id) : setIsTeamFormOpen(true))}
      />
      {isTeamFormOpen && <TeamFormSheet onClose={() => setIsTeamFormOpen(false)} />}
    </EmptyState>
  );
}
