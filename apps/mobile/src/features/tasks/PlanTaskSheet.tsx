import { DateSheet } from '@/components/overlays/DateSheet';
import type { TaskSummary } from '@/data/repositories/taskSummaries';
import { translate } from '@/i18n/translate';
import { usePlanTasks } from '@/queries/tasks';
import { useToday } from '@/state/TodayContext';

export function PlanTaskSheet({ task, onClose }: { task: TaskSummary; onClose: () => void }) {
  const { today } = useToday();
  const planTasks = usePlanTasks();
  return (
    <DateSheet
      title={translate('tasks.actions.pickDay')}
      value={task.plannedDate}
      today={today}
      onSelect={(plannedDate) => planTasks.mutate({ ids: [task.id], plannedDate })}
      onClear={() => planTasks.mutate({ ids: [task.id], plannedDate: null })}
      onClose={onClose}
    />
  );
}
