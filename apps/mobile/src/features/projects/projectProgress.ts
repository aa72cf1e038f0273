import type { ProjectProgress } from '@/data/repositories/projectSummaries';
import { formatNumber } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';

/** Rounds down, so that only a finished project shows 100. */
export function calculateDonePercent({ openTaskCount, doneTaskCount }: ProjectProgress): number {
  return doneTaskCount === 0
    ? 0
    : Math.floor((100 * doneTaskCount) / (openTaskCount + doneTaskCount));
}

export function formatDoneCount({ openTaskCount, doneTaskCount }: ProjectProgress): string {
  const taskCount = openTaskCount + doneTaskCount;
  if (taskCount === 0) return translate('projects.noTasks');
  return translate('projects.progress', {
    done: formatNumber(doneTaskCount),
    total: formatNumber(taskCount),
  });
}
