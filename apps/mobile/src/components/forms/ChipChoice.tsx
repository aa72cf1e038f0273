import { View } from 'react-native';

import { ChipGroup } from '../Chip';
import { Section } from '../lists/Section';
import { OptionChips } from './OptionChips';
import type { OptionListProps } from './OptionList';

interface ChipChoiceProps extends Omit<OptionListProps<string | null>, 'searchTerm'> {
  label: string;
  detail?: string;
}

export function ChipChoice({ label, detail, ...chipProps }: ChipChoiceProps) {
  return (
    <Section title={label} detail={detail}>
      <View role="radiogroup" aria-label={label}>
        <ChipGroup>
          <OptionChips {...chipProps} />
        </ChipGroup>
      </View>
    </Section>
  );
}
