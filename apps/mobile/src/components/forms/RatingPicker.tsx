import { StyleSheet, View } from 'react-native';

import { translate } from '@/i18n/translate';

import { Text } from '../Text';
import { SPACE } from '../theme/tokens';
import { ChoiceTile } from './ChoiceTile';

export const ENERGY_LEVEL_LABELS = (['drained', 'low', 'steady', 'good', 'charged'] as const).map(
  (level) => translate(`common.energyLevels.${level}`),
);

interface RatingPickerProps {
  label: string;
  /** A word for each rating from 1 to 5. */
  levelLabels: string[];
  value: number | null;
  /** Receives null when the selected rating is pressed again. */
  onChange: (rating: number | null) => void;
}

export function RatingPicker({ label, levelLabels, value, onChange }: RatingPickerProps) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {levelLabels.map((levelLabel, index) => {
        const rating = index + 1;
        const isSelected = rating === value;
        return (
          <ChoiceTile
            key={rating}
            aria-label={`${rating}, ${levelLabel}`}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? null : rating)}
            style={styles.tile}
          >
            <Text variant="headline" color={isSelected ? 'primary' : 'text'}>
              {rating}
            </Text>
            <Text variant="small" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
              {levelLabel}
            </Text>
          </ChoiceTile>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  tile: { flex: 1, alignItems: 'center', paddingVertical: SPACE.sm },
});
