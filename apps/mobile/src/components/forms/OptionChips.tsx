import { Chip } from '../Chip';
import type { OptionListProps } from './OptionList';

/** A chip for each option, for a `ChipRow` or a `ChipGroup`. */
export function OptionChips<Value>({
  options,
  selectedValue,
  onSelect,
}: Omit<OptionListProps<Value>, 'searchTerm'>) {
  return options.map(({ value, label, icon, dotColor }) => (
    <Chip
      key={String(value)}
      role="radio"
      label={label}
      icon={icon}
      dotColor={dotColor}
      isSelected={value === selectedValue}
      onPress={() => onSelect(value)}
    />
  ));
}
