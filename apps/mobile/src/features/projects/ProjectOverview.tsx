import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/progress/ProgressBar';
import { PageTitle } from '@/components/screen/PageTitle';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme/tokens';
import type { ProjectDetail } from '@/data/repositories/projectSummaries';
import { formatMinutes, formatPercent, formatSeconds } from '@/i18n/numbers';
import { joinDetails } from '@/i18n/text';
import { translate } from '@/i18n/translate';
import { useUpdateProject } from '@/queries/projects';

import { calculateDonePercent, formatDoneCount } from './projectProgress';
import { useProjectColor } from './useProjectColor';

export function ProjectOverview({ project }: { project: ProjectDetail }) {
  const updateProject = useUpdateProject();
  const { id, teamName } = project;
  const scope = teamName
    ? translate('projects.detail.shared', { teamName })
    : translate('projects.detail.personal');

  return (
    <View style={styles.overview}>
      <PageTitle
        title={project.name}
        overline={joinDetails([project.lifeAreaName, scope])}
        dotColor={project.color ?? undefined}
      />
      {project.archived && (
        <Banner
          tone="neutral"
          icon="archive-outline"
          message={translate('projects.detail.archivedMessage')}
          actions={[
            {
              label: translate('common.actions.restore'),
              onPress: () => updateProject.mutate({ id, archived: false }),
            },
          ]}
        />
      )}
      {project.openTaskCount + project.doneTaskCount > 0 && <ProgressCard project={project} />}
    </View>
  );
}

function ProgressCard({ project }: { project: ProjectDetail }) {
  const tint = useProjectColor(project);
  const percent = calculateDonePercent(project);
  const { focusedSec, remainingEstimateMin } = project;
  const details = joinDetails([
    focusedSec > 0 && translate('projects.detail.focused', { duration: formatSeconds(focusedSec) }),
    remainingEstimateMin > 0 &&
      translate('projects.detail.remainingEstimate', {
        duration: formatMinutes(remainingEstimateMin),
      }),
  ]);

  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <Text variant="title" style={styles.doneCount}>
          {formatDoneCount(project)}
        </Text>
        <Text variant="headline" color="textSecondary">
          {formatPercent(percent)}
        </Text>
      </View>
      <ProgressBar
        fraction={percent / 100}
        tint={tint}
        label={translate('projects.detail.progressLabel')}
      />
      {details !== '' && (
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACE.md },
  card: { gap: 10 },
  figures: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.md },
  doneCount: { flex: 1 },
});
