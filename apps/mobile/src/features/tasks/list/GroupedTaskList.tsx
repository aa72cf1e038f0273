import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroupCell } from '@/components/lists/ListGroup';
import { SectionHeader } from '@/components/lists/Section';
import { QueryView } from '@/components/QueryView';
import { useBottomInset } from '@/components/screen/bottomInset';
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
  const paddingBottom = useBottomInset();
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
        <FlashList
          ref={list}
          data={rows}
          keyExtractor={({ task }) => task.id}
          renderItem={({ item, index }) => (
            <GroupedTaskCell
              row={item}
              isFirst={rows[index - 1]?.groupKey !== item.groupKey}
              isLast={rows[index + 1]?.groupKey !== item.groupKey}
            />
          )}
          ListEmptyComponent={<EmptyTaskList {...props} />}
          // The default would scroll after a row that moves to another day.
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={tasksQuery.loadMore}
          onEndReachedThreshold={2}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingHorizontal: SPACE.lg, paddingBottom }}
        />
      )}
    </QueryView>
  );
}

function GroupedTaskCell({
  row,
  isFirst,
  isLast,
}: {
  row: GroupedTask;
  isFirst: boolean;
  isLast: boolean;
}) {
  const { today } = useToday();
  return (
    <>
      {isFirst && (
        <SectionHeader
          title={formatGroupTitle(row, today)}
          detail={row.groupTaskCount === undefined ? undefined : formatNumber(row.groupTaskCount)}
        />
      )}
      <ListGroupCell isFirst={isFirst} isLast={isLast}>
        <TaskListItem task={row.task} listKind="all" />
      </ListGroupCell>
    </>
  );
}

function formatGroupTitle({ groupKey, task }: GroupedTask, today: CalendarDate): string {
  if (groupKey === OVERDUE_GROUP_KEY) return translate('tasks.list.overdue');
  if (groupKey === NO_DATE_GROUP_KEY) return translate('common.dates.noDate');
  if (task.status === 'open') return formatRelativeDate(groupKey, today);
  return translate('tasks.list.completedOn', { date: formatInlineDate(groupKey, today) });
}

const styles = StyleSheet.create({ skeleton: { padding: SPACE.lg } });
