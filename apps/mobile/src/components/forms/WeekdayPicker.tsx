import { WEEKDAYS } from '@longarc/core/dates/calendarDate';
import { StyleSheet, View } from 'react-native';

import { formatWeekday } from '@/i18n/dates';

import { Text } from '../Text';
import { MIN_TARGET_SIZE, SPACE } from '../theme/tokens';
import { ChoiceTile } from './ChoiceTile';

interface WeekdayPickerProps {
  /** ISO weekday numbers, 1 for Monday. */
  value: number[];
  onChange: (weekdays: number[]) => void;
  /** Makes a press replace the selection. */
  isSingleChoice?: boolean;
}

export function WeekdayPicker({ value, onChange, isSingleChoice }: WeekdayPickerProps) {
  function toggleWeekday(toggledWeekday: number) {
    const weekdays = value.includes(toggledWeekday)
      ? value.filter((weekday) => weekday !== toggledWeekday)
      : [...value, toggledWeekday].sort();
    onChange(weekdays);
  }

  return (
    <View style={styles.row}>
      {WEEKDAYS.map((weekday) => (
        <ChoiceTile
          key={weekday}
          role={isSingleChoice ? 'radio' : 'checkbox'}
          aria-label={formatWeekday(weekday, 'weekday')}
          isSelected={value.includes(weekday)}
          hitSlop={2}
          onPress={() => (isSingleChoice ? onChange([weekday]) : toggleWeekday(weekday))}
          style={styles.tile}
        >
          <Text
            variant="subhead"
            weight="bold"
            color={value.includes(weekday) ? 'primary' : 'textSecondary'}
          >
            {formatWeekday(weekday, 'weekdayNarrow')}
          </Text>
        </ChoiceTile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.xs },
  tile: { flex: 1, minHeight: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
