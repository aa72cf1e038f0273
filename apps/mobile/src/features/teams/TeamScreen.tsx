import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { MissingState } from '@/components/screen/MissingState';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { ListSkeleton } from '@/components/Skeleton';
import { translate } from '@/i18n/translate';
import { useTeamDetail } from '@/queries/teams';
import { useAccount } from '@/state/AccountContext';

import { OfflineBadge } from '../sync/OfflineBadge';
import { useSyncRefreshControl } from '../sync/useSyncRefreshControl';
import { InviteSheet } from './InviteSheet';
import { TeamMenuButton } from './TeamMenuButton';
import { TeamSections } from './TeamSections';

export function TeamScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { userId } = useAccount();
  const teamQuery = useTeamDetail(id);
  const refreshControl = useSyncRefreshControl();
  const [isInviteOpen, setIsInviteOpen] = useState(false);
  const isOwner = teamQuery.data?.ownerId === userId;

  return (
    <ScrollScreen
      refreshControl={refreshControl}
      header={
        <NavigationBar>
          <OfflineBadge />
          {teamQuery.data && <TeamMenuButton team={teamQuery.data} />}
        </NavigationBar>
      }
      footer={
        isOwner && (
          <Button
            icon="person-add-outline"
            label={translate('teams.invitations.invite')}
            onPress={() => setIsInviteOpen(true)}
          />
        )
      }
    >
      <QueryView
        query={teamQuery}
        skeleton={
          <>
            <ListSkeleton rowCount={2} />
            <ListSkeleton />
          </>
        }
      >
        {(team) => (team ? <TeamSections team={team} /> : <MissingTeam />)}
      </QueryView>
      {isInviteOpen && <InviteSheet teamId={id} onClose={() => setIsInviteOpen(false)} />}
    </ScrollScreen>
  );
}

function MissingTeam() {
  return (
    <MissingState
      icon="people-outline"
      title={translate('teams.missingTitle')}
      message={translate('teams.missingMessage')}
    />
  );
}
