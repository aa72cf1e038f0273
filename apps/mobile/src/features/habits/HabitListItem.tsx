import { calculateCompletion } from '@longarc/core/habits/completion';
import type { HabitDay } from '@longarc/core/habits/habitDay';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import type { ReorderActions } from '@/components/lists/SortableListGroup';
import { SwipeableRow } from '@/components/lists/SwipeableRow';
import { Text } from '@/components/Text';
import { MIN_TARGET_SIZE, SPACE } from '@/components/theme/tokens';
import { Touchable } from '@/components/Touchable';
import { formatWeekdays } from '@/i18n/dates';
import { formatHabitProgress } from '@/i18n/habitText';
import { formatNumber } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';
import { useHealthStatus } from '@/queries/health';

import { CheckInButton } from './checkIn/CheckInButton';
import { useHabitDayActions } from './checkIn/useHabitDayActions';
import { WeekSegments } from './WeekSegments';

export const HABIT_TEXT_INSET = SPACE.lg + MIN_TARGET_SIZE + SPACE.md;

/** The states that the user can fix, with the banner on the habit's screen. */
const BLOCKED_HEALTH_STATUSES = ['denied', 'undetermined', 'noData'];

interface HabitListItemProps {
  day: HabitDay;
  /** Adds a segment for each day of the week. */
  weekDays?: HabitDay[];
  currentStreak?: number;
  reorderActions?: ReorderActions;
}

export function HabitListItem({
  day,
  weekDays,
  currentStreak = 0,
  reorderActions,
}: HabitListItemProps) {
  const { habit } = day;
  const { swipeActions, accessibilityProps, sheet } = useHabitDayActions(day, reorderActions);
  const healthStatus = useHealthStatus(habit.healthMetric);
  const isHealthBlocked = BLOCKED_HEALTH_STATUSES.some((status) => status === healthStatus);
  const isMissed = day.status === 'missed';
  const hasStreak = !isMissed && currentStreak > 0;
  const progress =
    day.isScheduled || day.source ? formatHabitProgress(day) : formatWeekdays(habit.weekdays);
  const labelParts = [
    habit.name,
    progress,
    isHealthBlocked && translate('habits.progress.healthBlocked'),
    isMissed && translate('habits.status.missed'),
    hasStreak && translate('habits.streakLabel', { count: currentStreak }),
    weekDays && describeWeek(weekDays),
  ];

  return (
    <SwipeableRow itemId={`${habit.id}/${day.date}`} trailingActions={swipeActions}>
      <View style={styles.row}>
        <CheckInButton day={day} />
        <Touchable
          aria-label={labelParts.filter(Boolean).join(', ')}
          {...accessibilityProps}
          onPress={() => router.navigate(`/habit/${habit.id}`)}
          style={styles.content}
        >
          <View style={styles.labels}>
            <Text weight="semibold" numberOfLines={2}>
              {habit.name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {progress}
            </Text>
            {isHealthBlocked && (
              <Text variant="caption" color="warning">
                {translate('habits.progress.healthBlocked')}
              </Text>
            )}
            {weekDays && <WeekSegments days={weekDays} />}
          </View>
          {isMissed && <Badge tone="warning" label={translate('habits.status.missed')} />}
          {hasStreak && (
            <View style={styles.streak}>
              <Icon name="flame" size={16} color="highlight" />
              <Text variant="caption" weight="bold" color="textSecondary">
                {formatNumber(currentStreak)}
              </Text>
            </View>
          )}
        </Touchable>
      </View>
      {sheet}
    </SwipeableRow>
  );
}

function describeWeek(weekDays: HabitDay[]): string | false {
  const { metCount, scheduledCount } = calculateCompletion(weekDays);
  return scheduledCount > 0 && translate('habits.weekLabel', { metCount, scheduledCount });
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingLeft: SPACE.lg },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 64,
    paddingRight: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  labels: { flex: 1 },
  streak: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
