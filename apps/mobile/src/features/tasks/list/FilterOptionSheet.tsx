import { EmptyState } from '@/components/EmptyState';
import type { Option } from '@/components/forms/OptionList';
import { OptionSheet } from '@/components/overlays/OptionSheet';
import { Sheet } from '@/components/overlays/Sheet';
import { translate } from '@/i18n/translate';
import { useRecentTags } from '@/queries/tasks';

import { TASK_FIELD_ICONS } from '../taskFieldIcons';

interface FilterSheetProps {
  onSelect: (value: string) => void;
  onClose: () => void;
}

interface FilterOptionSheetProps extends FilterSheetProps {
  title: string;
  options: Option<string>[];
  emptyMessage: string;
}

export function FilterOptionSheet({ emptyMessage, ...sheetProps }: FilterOptionSheetProps) {
  const { title, options, onClose } = sheetProps;
  if (options.length === 0) {
    return (
      <Sheet title={title} onClose={onClose}>
        <EmptyState icon="funnel-outline" title={emptyMessage} />
      </Sheet>
    );
  }
  return <OptionSheet {...sheetProps} selectedValue="" />;
}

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
