import { groupBy } from '@longarc/core/collections';
import { getWeekStart, WEEKDAYS, type CalendarDate } from '@longarc/core/dates/calendarDate';
import type { HabitDay } from '@longarc/core/habits/habitDay';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { MIN_TARGET_SIZE, SPACE } from '@/components/theme/tokens';
import { Touchable } from '@/components/Touchable';
import { formatDate, formatWeekday } from '@/i18n/dates';
import { formatHabitProgress } from '@/i18n/habitText';
import { translate } from '@/i18n/translate';

import { DayStatusMark } from './DayStatusMark';

const LEGEND_STATUSES = ['met', 'missed', 'skipped', 'unscheduled'] as const;

interface HabitGridProps {
  /** Whole weeks, oldest first. */
  days: HabitDay[];
  isDisabled: boolean;
  onSelect: (date: CalendarDate) => void;
}

export function HabitGrid({ days, isDisabled, onSelect }: HabitGridProps) {
  const weeks = [...groupBy(days, ({ date }) => getWeekStart(date))];
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.row}>
        <View style={styles.weekLabel} />
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.weekday}
          >
            {formatWeekday(weekday, 'weekdayNarrow')}
          </Text>
        ))}
      </View>
      {weeks.map(([weekStart, weekDays]) => (
        <View key={weekStart} style={styles.row}>
          <Text
            aria-hidden
            variant="small"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}
            style={styles.weekLabel}
          >
            {formatDate(weekStart, 'dayMonth')}
          </Text>
          {weekDays.map((day) => (
            <Touchable
              key={day.date}
              aria-label={describeDay(day)}
              disabled={isDisabled}
              onPress={() => onSelect(day.date)}
              style={styles.cell}
            >
              <DayStatusMark status={day.status} iconSize={16} style={styles.cellMark} />
            </Touchable>
          ))}
        </View>
      ))}
      <View aria-hidden style={styles.legend}>
        {LEGEND_STATUSES.map((status) => (
          <View key={status} style={styles.legendItem}>
            <DayStatusMark status={status} iconSize={10} style={styles.legendMark} />
            <Text variant="small" color="textSecondary">
              {translate(`habits.status.${status}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

function describeDay(day: HabitDay): string {
  const hasAmount = day.habit.type === 'numeric' && day.source !== null && day.status !== 'skipped';
  const parts = [formatDate(day.date, 'full'), translate(`habits.status.${day.status}`)];
  return (hasAmount ? [...parts, formatHabitProgress(day)] : parts).join(', ');
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.md, paddingLeft: SPACE.md, paddingRight: 10 },
  row: { flexDirection: 'row', alignItems: 'center' },
  weekLabel: { width: 46 },
  weekday: { flex: 1, marginBottom: 2 },
  cell: { flex: 1, height: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: 2.5 },
  cellMark: { width: '100%', maxHeight: MIN_TARGET_SIZE - 5, aspectRatio: 0.94, borderRadius: 11 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACE.md,
    rowGap: SPACE.xs,
    marginTop: SPACE.md,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  legendMark: { width: 14, height: 14, borderRadius: SPACE.xs },
});
