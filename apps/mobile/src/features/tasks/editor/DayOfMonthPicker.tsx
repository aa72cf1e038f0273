import { StyleSheet, View } from 'react-native';

import { ChoiceTile } from '@/components/forms/ChoiceTile';
import { Text } from '@/components/Text';
import { MIN_TARGET_SIZE } from '@/components/theme/tokens';
import { translate } from '@/i18n/translate';

const DAYS_OF_MONTH = Array.from({ length: 31 }, (_, index) => index + 1);
const COLUMN_COUNT = 7;
const CELL_PADDING = 2;

interface DayOfMonthPickerProps {
  value: number;
  onChange: (dayOfMonth: number) => void;
}

export function DayOfMonthPicker({ value, onChange }: DayOfMonthPickerProps) {
  return (
    <View role="radiogroup" aria-label={translate('tasks.repeat.monthly')} style={styles.grid}>
      {DAYS_OF_MONTH.map((dayOfMonth) => (
        <View key={dayOfMonth} style={styles.cell}>
          <ChoiceTile
            aria-label={translate('tasks.repeat.dayOfMonth', { dayOfMonth })}
            isSelected={dayOfMonth === value}
            hitSlop={CELL_PADDING}
            onPress={() => onChange(dayOfMonth)}
            style={styles.tile}
          >
            <Text
              variant="subhead"
              weight="bold"
              color={dayOfMonth === value ? 'primary' : 'textSecondary'}
              maxFontSizeMultiplier={1.5}
            >
              {dayOfMonth}
            </Text>
          </ChoiceTile>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  // Rounded down, so that rounding to pixels never wraps the last column.
  cell: { width: `${Math.floor(1_000 / COLUMN_COUNT) / 10}%`, padding: CELL_PADDING },
  tile: { minHeight: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
