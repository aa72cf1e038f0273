import { Section } from '@/components/lists/Section';
import type { DayTasks } from '@/data/repositories/today';
import { translate } from '@/i18n/translate';
import { usePlanTasks } from '@/queries/tasks';
import { useToday } from '@/state/TodayContext';

import { DayTaskList, type DayListPaging } from './DayTaskList';

export function UnplannedSection({ dayTasks, ...paging }: DayListPaging & { dayTasks: DayTasks }) {
  const { today } = useToday();
  const planTasks = usePlanTasks();
  const { unplanned, unplannedCount, openUnplannedIds } = dayTasks;
  if (unplannedCount === 0) return null;

  const planAllAction = {
    label: translate('today.planAll'),
    onPress: () => planTasks.mutate({ ids: openUnplannedIds, plannedDate: today }),
  };
  return (
    <Section
      title={translate('today.unplanned')}
      action={openUnplannedIds.length > 0 && !planTasks.isPending ? planAllAction : undefined}
    >
      <DayTaskList tasks={unplanned} taskCount={unplannedCount} {...paging} />
    </Section>
  );
}
