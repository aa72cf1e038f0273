import { View } from 'react-native';

import { Chip, ChipGroup } from '../Chip';
import { Section } from '../lists/Section';
import type { OptionListProps } from './OptionList';

interface ChipChoiceProps extends Omit<OptionListProps<string | null>, 'searchTerm'> {
  label: string;
  detail?: string;
}

export function ChipChoice({ label, detail, options, selectedValue, onSelect }: ChipChoiceProps) {
  return (
    <Section title={label} detail={detail}>
      <View role="radiogroup" aria-label={label}>
        <ChipGroup>
          {options.map((option) => (
            <Chip
              key={String(option.value)}
              role="radio"
              label={option.label}
              icon={option.icon}
              dotColor={option.dotColor}
              isSelected={option.value === selectedValue}
              onPress={() => onSelect(option.value)}
            />
          ))}
        </ChipGroup>
      </View>
    </Section>
  );
}
