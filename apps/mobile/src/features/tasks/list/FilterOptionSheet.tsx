import { EmptyState } from '@/components/EmptyState';
import type { Option } from '@/components/forms/OptionList';
import { OptionSheet } from '@/components/overlays/OptionSheet';
import { Sheet } from '@/components/overlays/Sheet';

export interface FilterSheetProps {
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
