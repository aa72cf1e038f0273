import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/lists/ListGroup';
import { Section } from '@/components/lists/Section';
import { QueryView } from '@/components/QueryView';
import { ListSkeleton } from '@/components/Skeleton';
import { formatDate } from '@/i18n/dates';
import { translate } from '@/i18n/translate';
import { useTodayTasks } from '@/queries/today';
import { useToday } from '@/state/TodayContext';

import { TabScreen } from '../navigation/TabScreen';
import { TaskListItem } from '../tasks/TaskListItem';

export function TodayScreen() {
  const { today } = useToday();
  const tasksQuery = useTodayTasks();
  return (
    <TabScreen title={translate('common.tabs.today')} overline={formatDate(today, 'full')}>
      <QueryView query={tasksQuery} skeleton={<ListSkeleton />}>
        {({ planned }) =>
          planned.length === 0 ? (
            <EmptyState icon="sunny-outline" title={translate('today.empty')} />
          ) : (
            <Section title={translate('today.planned')}>
              <ListGroup>
                {planned.map((task) => (
                  <TaskListItem key={task.id} task={task} listKind="today" />
                ))}
              </ListGroup>
            </Section>
          )
        }
      </QueryView>
    </TabScreen>
  );
}
