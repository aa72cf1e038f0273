import { useState, type ReactNode } from 'react';

import { Chip } from '@/components/Chip';
import { translate } from '@/i18n/translate';

interface FilterChipProps {
  label: string;
  /** Null while the filter is not set. */
  valueText: string | null;
  onClear: () => void;
  renderPicker: (closePicker: () => void) => ReactNode;
}

/** Opens a filter's picker, or clears the filter while it is set. */
export function FilterChip({ label, valueText, onClear, renderPicker }: FilterChipProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (valueText !== null) {
    return (
      <Chip
        isSelected
        label={valueText}
        aria-label={translate('tasks.filters.clear', { filter: label, value: valueText })}
        trailingIcon="close"
        onPress={onClear}
      />
    );
  }
  return (
    <>
      <Chip label={label} trailingIcon="chevron-down" onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && renderPicker(() => setIsPickerOpen(false))}
    </>
  );
}
