import { useState } from 'react';

import { SectionHeader } from '@/components/lists/Section';
import { SectionedList } from '@/components/lists/SectionedList';
import { QueryView } from '@/components/QueryView';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { ListSkeleton } from '@/components/Skeleton';
import type { ProjectProgress } from '@/data/repositories/projectSummaries';
import { translate } from '@/i18n/translate';
import { useProjectProgress } from '@/queries/projects';

import { useSyncRefreshControl } from '../sync/useSyncRefreshControl';
import { EmptyProjectList } from './EmptyProjectList';
import { ProjectFormSheet } from './ProjectFormSheet';
import { PROJECT_TEXT_INSET, ProjectListItem } from './ProjectListItem';

export function ProjectList({ isShared }: { isShared: boolean }) {
  const projectsQuery = useProjectProgress();
  const refreshControl = useSyncRefreshControl();
  const [newProject, setNewProject] = useState<{ teamId: string | null } | null>(null);
  const openForm = (teamId: string | null) => setNewProject({ teamId });

  function renderSectionHeader({ archived, teamId, teamName }: ProjectProgress) {
    if (archived) return <SectionHeader title={translate('projects.archived')} />;
    if (!teamName) return <SectionHeader title={translate('projects.active')} />;
    return (
      <SectionHeader
        title={teamName}
        action={{
          label: translate('projects.newProject'),
          accessibleLabel: translate('projects.newProjectInTeam', { teamName }),
          onPress: () => openForm(teamId),
        }}
      />
    );
  }

  function renderList(allProjects: ProjectProgress[]) {
    const projects = allProjects.filter(({ teamId }) => (teamId !== null) === isShared);
    const hasOnlyArchivedProjects =
      projects.length > 0 && projects.every(({ archived }) => archived);
    const emptyState = <EmptyProjectList isShared={isShared} onCreate={openForm} />;
    return (
      <SectionedList
        items={projects}
        header={hasOnlyArchivedProjects ? emptyState : undefined}
        ListEmptyComponent={emptyState}
        getSectionKey={({ archived, teamId }) => (archived ? 'archived' : (teamId ?? 'personal'))}
        renderSectionHeader={renderSectionHeader}
        renderRow={(project) => <ProjectListItem project={project} />}
        separatorInset={PROJECT_TEXT_INSET}
        refreshControl={refreshControl}
      />
    );
  }

  return (
    <>
      <QueryView
        query={projectsQuery}
        skeleton={
          <ScrollContent>
            <ListSkeleton />
          </ScrollContent>
        }
      >
        {renderList}
      </QueryView>
      {newProject && (
        <ProjectFormSheet teamId={newProject.teamId} onClose={() => setNewProject(null)} />
      )}
    </>
  );
}
