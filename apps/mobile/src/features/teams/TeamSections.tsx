import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { ActionRow } from '@/components/lists/ActionRow';
import { ListGroup } from '@/components/lists/ListGroup';
import { Section } from '@/components/lists/Section';
import { PageTitle } from '@/components/screen/PageTitle';
import type { TeamDetail } from '@/data/repositories/teams';
import { joinDetails } from '@/i18n/text';
import { translate } from '@/i18n/translate';
import { useProfile } from '@/queries/profile';
import { useSyncStatus } from '@/state/AccountContext';

import { ProjectFormSheet } from '../projects/ProjectFormSheet';
import { PROJECT_TEXT_INSET, ProjectListItem } from '../projects/ProjectListItem';
import { MemberListItem } from './MemberListItem';
import { SentInvitationItem } from './SentInvitationItem';

export function TeamSections({ team }: { team: TeamDetail }) {
  const isOffline = useSyncStatus((status) => status.isOffline);
  return (
    <>
      <PageTitle
        title={team.name}
        overline={joinDetails([
          translate('teams.privateTeam'),
          translate('teams.memberCount', { count: team.members.length }),
        ])}
      />
      {isOffline && (
        <Banner icon="cloud-offline-outline" message={translate('teams.offlineMessage')} />
      )}
      <ProjectsSection team={team} />
      <Section title={translate('teams.members')}>
        <ListGroup separatorInset={PROJECT_TEXT_INSET}>
          {team.members.map((member) => (
            <MemberListItem key={member.id} member={member} teamOwnerId={team.ownerId} />
          ))}
        </ListGroup>
      </Section>
      {team.invitations.length > 0 && (
        <Section title={translate('teams.invitations.title')}>
          <ListGroup separatorInset={PROJECT_TEXT_INSET}>
            {team.invitations.map((invitation) => (
              <SentInvitationItem key={invitation.id} invitation={invitation} />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}

function ProjectsSection({ team }: { team: TeamDetail }) {
  const canCreate = useProfile().mode === 'advanced';
  const [isFormOpen, setIsFormOpen] = useState(false);
  const hasProjects = team.projects.length > 0;
  if (!hasProjects && !canCreate) return null;

  const openForm = () => setIsFormOpen(true);
  const createAction = { label: translate('projects.newProject'), onPress: openForm };
  return (
    <Section
      title={translate('teams.sharedProjects')}
      action={hasProjects && canCreate ? createAction : undefined}
    >
      <ListGroup separatorInset={PROJECT_TEXT_INSET}>
        {team.projects.map((project) => (
          <ProjectListItem key={project.id} project={project} />
        ))}
        {!hasProjects && (
          <ActionRow icon="add" title={translate('teams.firstProject')} onPress={openForm} />
        )}
      </ListGroup>
      {isFormOpen && <ProjectFormSheet teamId={team.id} onClose={() => setIsFormOpen(false)} />}
    </Section>
  );
}
