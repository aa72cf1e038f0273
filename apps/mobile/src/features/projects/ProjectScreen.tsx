import { useLocalSearchParams } from 'expo-router';

import { QueryView } from '@/components/QueryView';
import { MissingState } from '@/components/screen/MissingState';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { CardSkeleton, ListSkeleton } from '@/components/Skeleton';
import { translate } from '@/i18n/translate';
import { useProjectDetail } from '@/queries/projects';

import { OfflineBadge } from '../sync/OfflineBadge';
import { ProjectMenuButton } from './ProjectMenuButton';
import { ProjectTaskList } from './ProjectTaskList';

export function ProjectScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const projectQuery = useProjectDetail(id);
  return (
    <Screen>
      <NavigationBar>
        <OfflineBadge />
        {projectQuery.data && <ProjectMenuButton project={projectQuery.data} />}
      </NavigationBar>
      <QueryView
        query={projectQuery}
        skeleton={
          <ScrollContent>
            <CardSkeleton height={150} />
            <ListSkeleton />
          </ScrollContent>
        }
      >
        {(project) => (project ? <ProjectTaskList project={project} /> : <MissingProject />)}
      </QueryView>
    </Screen>
  );
}

function MissingProject() {
  return (
    <MissingState
      icon="folder-open-outline"
      title={translate('projects.detail.missingTitle')}
      message={translate('projects.detail.missingMessage')}
    />
  );
}
