import {
  getWeekEnd,
  getWeekStart,
  listDates,
  type CalendarDate,
} from '@longarc/core/dates/calendarDate';
import { isCheckInDue, type HabitDay } from '@longarc/core/habits/habitDay';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { CircularProgress } from '@/components/progress/CircularProgress';
import { Text } from '@/components/Text';
import { createStyleHook, useTheme } from '@/components/theme/ThemeProvider';
import { CORNER_RADIUS, SPACE } from '@/components/theme/tokens';
import { Touchable } from '@/components/Touchable';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { formatDate } from '@/i18n/dates';
import { translate } from '@/i18n/translate';
import { useToday } from '@/state/TodayContext';

const NARROW_WIDTH = 330;

interface WeekStripProps {
  selectedDate: CalendarDate;
  /** Every habit on every day of the week of `selectedDate`. */
  days: HabitDay[];
  onSelect: (date: CalendarDate) => void;
}

export function WeekStrip({ selectedDate, days, onSelect }: WeekStripProps) {
  const styles = useStyles();
  const { width, onLayout } = useMeasuredWidth();
  const weekStart = getWeekStart(selectedDate);
  return (
    <Card
      role="radiogroup"
      aria-label={translate('habits.list.week')}
      onLayout={onLayout}
      style={styles.card}
    >
      {listDates(weekStart, getWeekEnd(weekStart)).map((date) => (
        <DayButton
          key={date}
          date={date}
          dueDays={days.filter((day) => day.date === date && isCheckInDue(day))}
          ringSize={width > 0 && width < NARROW_WIDTH ? 35 : 41}
          isSelected={date === selectedDate}
          onPress={() => onSelect(date)}
        />
      ))}
    </Card>
  );
}

interface DayButtonProps {
  date: CalendarDate;
  dueDays: HabitDay[];
  ringSize: number;
  isSelected: boolean;
  onPress: () => void;
}

function DayButton({ date, dueDays, ringSize, isSelected, onPress }: DayButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { today } = useToday();
  const dueCount = dueDays.length;
  const metCount = dueDays.filter(({ status }) => status === 'met').length;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(date, 'full')}, ${translate('habits.tally.build', { metCount, dueCount })}`}
      disabled={date > today}
      onPress={onPress}
      style={styles.day}
    >
      <Text
        variant="caption"
        weight={date === today ? 'bold' : 'medium'}
        color={date === today ? 'primary' : 'textSecondary'}
        maxFontSizeMultiplier={1.3}
      >
        {formatDate(date, 'weekdayNarrow')}
      </Text>
      <View style={isSelected && styles.selectedRing}>
        <CircularProgress
          size={ringSize}
          strokeWidth={3.5}
          fraction={metCount / Math.max(1, dueCount)}
          tint={colors.primary}
        >
          <Text
            variant="subhead"
            weight={isSelected ? 'extrabold' : 'semibold'}
            maxFontSizeMultiplier={1.3}
          >
            {formatDate(date, 'day')}
          </Text>
        </CircularProgress>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { flexDirection: 'row', paddingHorizontal: 6, paddingVertical: SPACE.md },
  day: { flex: 1, alignItems: 'center', gap: SPACE.xs },
  selectedRing: { borderRadius: CORNER_RADIUS.pill, backgroundColor: colors.primaryContainer },
}));
