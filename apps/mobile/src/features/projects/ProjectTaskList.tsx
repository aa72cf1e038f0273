import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SectionHeader } from '@/components/lists/Section';
import { SectionedList } from '@/components/lists/SectionedList';
import { useBottomBarRegistration } from '@/components/overlays/bottomBars';
import { QueryView } from '@/components/QueryView';
import { useBottomInset } from '@/components/screen/bottomInset';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { ListSkeleton } from '@/components/Skeleton';
import { SPACE } from '@/components/theme/tokens';
import type { ProjectDetail } from '@/data/repositories/projectSummaries';
import { formatNumber } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';
import { useProjectTasks } from '@/queries/projects';

import { useSyncRefreshControl } from '../sync/useSyncRefreshControl';
import { QuickAddSheet } from '../tasks/QuickAddSheet';
import { TaskListItem } from '../tasks/TaskListItem';
import { ProjectOverview } from './ProjectOverview';

export function ProjectTaskList({ project }: { project: ProjectDetail }) {
  const tasksQuery = useProjectTasks(project.id);
  const refreshControl = useSyncRefreshControl();
  const bottomInset = useBottomInset();
  const [isQuickAddOpen, setIsQuickAddOpen] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  useBottomBarRegistration(footerHeight);
  const overview = <ProjectOverview project={project} />;

  return (
    <>
      <QueryView
        query={tasksQuery}
        skeleton={
          <ScrollContent>
            {overview}
            <ListSkeleton />
          </ScrollContent>
        }
      >
        {(tasks) => (
          <SectionedList
            items={tasks}
            header={overview}
            ListEmptyComponent={
              <EmptyState
                icon="checkbox-outline"
                title={translate('projects.noTasks')}
                message={translate(
                  project.teamId
                    ? 'projects.detail.emptySharedMessage'
                    : 'projects.detail.emptyMessage',
                )}
              />
            }
            getSectionKey={({ status }) => status}
            renderSectionHeader={({ status }) => (
              <SectionHeader
                title={translate(`projects.detail.${status}Tasks`)}
                detail={formatNumber(
                  status === 'open' ? project.openTaskCount : project.doneTaskCount,
                )}
              />
            )}
            renderRow={(task) => <TaskListItem task={task} listKind="project" />}
            paddingBottom={SPACE.lg}
            refreshControl={refreshControl}
            onEndReached={tasksQuery.loadMore}
          />
        )}
      </QueryView>
      <View
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: bottomInset - SPACE.xs }]}
      >
        <Button
          icon="add"
          label={translate('projects.detail.addTask')}
          onPress={() => setIsQuickAddOpen(true)}
        />
      </View>
      {isQuickAddOpen && (
        <QuickAddSheet
          defaults={{ projectId: project.id }}
          onClose={() => setIsQuickAddOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
});
