import { translate } from '@/i18n/translate';
import { useRecentTags } from '@/queries/tasks';

import { TASK_FIELD_ICONS } from '../taskFieldIcons';
import { FilterOptionSheet, type FilterSheetProps } from './FilterOptionSheet';

export function TagFilterSheet(props: FilterSheetProps) {
  const { data: tags } = useRecentTags();
  if (!tags) return null;
  return (
    <FilterOptionSheet
      {...props}
      title={translate('tasks.filters.tag')}
      options={tags.map((tag) => ({ value: tag, label: tag, icon: TASK_FIELD_ICONS.tags }))}
      emptyMessage={translate('tasks.filters.noOptions.tag')}
    />
  );
}
