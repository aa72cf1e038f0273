import { router } from 'expo-router';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/lists/ListRow';
import { CircularProgress } from '@/components/progress/CircularProgress';
import { SPACE } from '@/components/theme/tokens';
import type { ProjectProgress } from '@/data/repositories/projectSummaries';
import { formatNumber } from '@/i18n/numbers';
import { joinDetails } from '@/i18n/text';
import { translate } from '@/i18n/translate';

import { calculateDonePercent, formatDoneCount } from './projectProgress';
import { useProjectColor } from './useProjectColor';

const RING_SIZE = 32;

export const PROJECT_TEXT_INSET = SPACE.lg + RING_SIZE + SPACE.md;

export function ProjectListItem({ project }: { project: ProjectProgress }) {
  const tint = useProjectColor(project);
  const percent = calculateDonePercent(project);
  const { ownTaskCount } = project;
  return (
    <ListRow
      title={project.name}
      subtitle={joinDetails([
        project.archived && project.teamName,
        project.teamId === null && project.lifeAreaName,
        formatDoneCount(project),
        ownTaskCount > 0 &&
          translate('projects.ownTaskCount', { taskCount: formatNumber(ownTaskCount) }),
      ])}
      leading={
        <CircularProgress size={RING_SIZE} strokeWidth={4.5} fraction={percent / 100} tint={tint}>
          <Icon name={percent === 100 ? 'checkmark' : 'folder'} size={13} tint={tint} />
        </CircularProgress>
      }
      onPress={() => router.navigate(`/project/${project.id}`)}
    />
  );
}
