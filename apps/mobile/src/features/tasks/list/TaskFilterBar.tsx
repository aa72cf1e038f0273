import { Chip, ChipRow } from '@/components/Chip';
import type { TaskFilter } from '@/data/repositories/taskFilter';
import { formatDateRange } from '@/i18n/dateRanges';
import { formatTag } from '@/i18n/taskText';
import { translate } from '@/i18n/translate';
import { useLifeAreas } from '@/queries/lifeAreas';
import { useProjects } from '@/queries/projects';
import { useToday } from '@/state/TodayContext';

import { DateRangeSheet } from './DateRangeSheet';
import { FilterChip } from './FilterChip';
import { FilterOptionSheet } from './FilterOptionSheet';
import { TagFilterSheet } from './TagFilterSheet';

export interface TaskFilterProps {
  filter: TaskFilter;
  onFilterChange: (patch: Partial<TaskFilter>) => void;
}

export function TaskFilterBar({ filter, onFilterChange }: TaskFilterProps) {
  const { today } = useToday();
  const { data: projects = [] } = useProjects();
  const { data: lifeAreas = [] } = useLifeAreas();
  const showsCompleted = filter.status === 'done';

  return (
    <ChipRow>
      <RowFilterChip
        field="projectId"
        rows={projects}
        filter={filter}
        onFilterChange={onFilterChange}
      />
      <FilterChip
        label={translate('tasks.filters.tag')}
        valueText={filter.tag && formatTag(filter.tag)}
        onClear={() => onFilterChange({ tag: null })}
        renderPicker={(closePicker) => (
          <TagFilterSheet onSelect={(tag) => onFilterChange({ tag })} onClose={closePicker} />
        )}
      />
      <FilterChip
        label={translate('tasks.filters.dates')}
        valueText={formatDateRange(filter, today)}
        onClear={() => onFilterChange({ startDate: null, endDate: null })}
        renderPicker={(closePicker) => (
          <DateRangeSheet onSelect={onFilterChange} onClose={closePicker} />
        )}
      />
      <RowFilterChip
        field="lifeAreaId"
        rows={lifeAreas}
        filter={filter}
        onFilterChange={onFilterChange}
      />
      <Chip
        role="checkbox"
        label={translate('tasks.list.completed')}
        icon="checkmark-done"
        isSelected={showsCompleted}
        onPress={() => onFilterChange({ status: showsCompleted ? 'open' : 'done' })}
      />
    </ChipRow>
  );
}

interface RowFilterChipProps extends TaskFilterProps {
  field: 'projectId' | 'lifeAreaId';
  rows: { id: string; name: string; color: string | null; archived: boolean }[];
}

/** Filters by one of the unarchived `rows`. */
function RowFilterChip({ field, rows, filter, onFilterChange }: RowFilterChipProps) {
  const label = translate(`tasks.fields.${field}`);
  const selectedId = filter[field];
  const options = rows
    .filter(({ archived }) => !archived)
    .map(({ id, name, color }) => ({ value: id, label: name, dotColor: color }));
  return (
    <FilterChip
      label={label}
      valueText={selectedId && (rows.find(({ id }) => id === selectedId)?.name ?? label)}
      onClear={() => onFilterChange({ [field]: null })}
      renderPicker={(closePicker) => (
        <FilterOptionSheet
          title={label}
          options={options}
          emptyMessage={translate(`tasks.filters.noOptions.${field}`)}
          onSelect={(id) => onFilterChange({ [field]: id })}
          onClose={closePicker}
        />
      )}
    />
  );
}
