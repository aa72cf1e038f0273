import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/lists/Section';
import { SectionedList } from '@/components/lists/SectionedList';
import { QueryView } from '@/components/QueryView';
import { ListSkeleton } from '@/components/Skeleton';
import { SPACE } from '@/components/theme/tokens';
import {
  NO_DATE_GROUP_KEY,
  OVERDUE_GROUP_KEY,
  type GroupedTask,
} from '@/data/repositories/taskList';
import { formatRelativeDate } from '@/i18n/dates';
import { formatNumber } from '@/i18n/numbers';
import { formatInlineDate } from '@/i18n/taskText';
import { translate } from '@/i18n/translate';
import { useGroupedTasks } from '@/queries/tasks';
import { useToday } from '@/state/TodayContext';

import { useSyncRefreshControl } from '../../sync/useSyncRefreshControl';
import { TaskListItem } from '../TaskListItem';
import { EmptyTaskList, type EmptyTaskListProps } from './EmptyTaskList';

export function GroupedTaskList(props: EmptyTaskListProps) {
  const tasksQuery = useGroupedTasks(props.filter);
  const refreshControl = useSyncRefreshControl();
  const list = useRef<FlashListRef<GroupedTask>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [props.filter]);

  const skeleton = (
    <View style={styles.skeleton}>
      <ListSkeleton rowCount={5} />
    </View>
  );
  return (
    <QueryView query={tasksQuery} skeleton={skeleton}>
      {(rows) => (
        <SectionedList
          ref={list}
          items={rows}
          getSectionKey={({ groupKey }) => groupKey}
          renderSectionHeader={(row) => <GroupHeader row={row} />}
          renderRow={({ task }) => <TaskListItem task={task} listKind="all" />}
          ListEmptyComponent={<EmptyTaskList {...props} />}
          onEndReached={tasksQuery.loadMore}
          onEndReachedThreshold={2}
          refreshControl={refreshControl}
        />
      )}
    </QueryView>
  );
}

function GroupHeader({ row }: { row: GroupedTask }) {
  const { today } = useToday();
  return (
    <SectionHeader
      title={formatGroupTitle(row, today)}
      detail={row.groupTaskCount === undefined ? undefined : formatNumber(row.groupTaskCount)}
    />
  );
}

function formatGroupTitle({ groupKey, task }: GroupedTask, today: CalendarDate): string {
  if (groupKey === OVERDUE_GROUP_KEY) return translate('tasks.list.overdue');
  if (groupKey === NO_DATE_GROUP_KEY) return translate('common.dates.noDate');
  if (task.status === 'open') return formatRelativeDate(groupKey, today);
  return translate('tasks.list.completedOn', { date: formatInlineDate(groupKey, today) });
}

const styles = StyleSheet.create({ skeleton: { padding: SPACE.lg } });
