import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { DEFAULT_TASK_FILTER } from '@/data/repositories/taskFilter';
import { translate } from '@/i18n/translate';

import type { TaskFilterProps } from './TaskFilterBar';

export interface EmptyTaskListProps extends TaskFilterProps {
  onAddTask: () => void;
}

export function EmptyTaskList({ filter, onFilterChange, onAddTask }: EmptyTaskListProps) {
  const { status, ...criteria } = filter;

  if (Object.values(criteria).some(Boolean)) {
    return (
      <EmptyState
        icon="search-outline"
        title={translate('tasks.list.noResultsTitle')}
        message={translate('tasks.list.noResultsMessage')}
      >
        <Button
          size="small"
          label={translate('tasks.list.clearFilters')}
          onPress={() => onFilterChange(DEFAULT_TASK_FILTER)}
        />
        {status === 'open' && (
          <Button
            size="small"
            variant="secondary"
            label={translate('tasks.list.searchCompleted')}
            onPress={() => onFilterChange({ status: 'done' })}
          />
        )}
      </EmptyState>
    );
  }
  if (status === 'done') {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title={translate('tasks.list.noCompletedTitle')}
        message={translate('tasks.list.noCompletedMessage')}
      >
        <Button
          size="small"
          label={translate('tasks.list.showOpen')}
          onPress={() => onFilterChange({ status: 'open' })}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="checkbox-outline"
      title={translate('tasks.list.emptyTitle')}
      message={translate('tasks.list.emptyMessage')}
    >
      <Button size="small" icon="add" label={translate('tasks.addTask')} onPress={onAddTask} />
    </EmptyState>
  );
}
