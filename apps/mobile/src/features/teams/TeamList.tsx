import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { SectionHeader } from '@/components/lists/Section';
import { QueryView } from '@/components/QueryView';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { ListSkeleton } from '@/components/Skeleton';
import { SPACE } from '@/components/theme/tokens';
import type { TeamSummary } from '@/data/repositories/teams';
import { joinDetails } from '@/i18n/text';
import { translate } from '@/i18n/translate';
import { useTeams } from '@/queries/teams';
import { useAccount } from '@/state/AccountContext';

import { useSyncRefreshControl } from '../sync/useSyncRefreshControl';
import { TeamFormSheet } from './TeamFormSheet';
import { TeamIcon } from './TeamIcon';

const ICON_SIZE = 40;

export function TeamList() {
  const teamsQuery = useTeams();
  const refreshControl = useSyncRefreshControl();
  const [isFormOpen, setIsFormOpen] = useState(false);

  function renderTeams(teams: TeamSummary[]) {
    if (teams.length === 0) {
      return (
        <EmptyState
          icon="people-outline"
          title={translate('teams.emptyTitle')}
          message={translate('teams.emptyMessage')}
        >
          <Button
            size="small"
            icon="add"
            label={translate('teams.startTeam')}
            onPress={() => setIsFormOpen(true)}
          />
        </EmptyState>
      );
    }
    return (
      <View>
        <SectionHeader title={translate('teams.listTitle')} />
        <ListGroup separatorInset={SPACE.lg + ICON_SIZE + SPACE.md}>
          {teams.map((team) => (
            <TeamListItem key={team.id} team={team} />
          ))}
        </ListGroup>
      </View>
    );
  }

  return (
    <ScrollContent refreshControl={refreshControl}>
      <QueryView query={teamsQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {renderTeams}
      </QueryView>
      {isFormOpen && <TeamFormSheet onClose={() => setIsFormOpen(false)} />}
    </ScrollContent>
  );
}

function TeamListItem({ team }: { team: TeamSummary }) {
  const { userId } = useAccount();
  return (
    <ListRow
      title={team.name}
      subtitle={joinDetails([
        team.ownerId === userId && translate('teams.roles.owner'),
        translate('teams.memberCount', { count: team.memberCount }),
        team.projectCount > 0 && translate('teams.projectCount', { count: team.projectCount }),
      ])}
      leading={<TeamIcon size={ICON_SIZE} />}
      onPress={() => router.navigate(`/team/${team.id}`)}
    />
  );
}
