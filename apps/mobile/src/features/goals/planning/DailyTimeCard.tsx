import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import { calculateFinishDate, type DailyActionSchedule } from '@longarc/core/goals/dailyAction';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { GradientSurface } from '@/components/GradientSurface';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { CORNER_RADIUS, SPACE } from '@/components/theme/tokens';
import { formatDayAndMonth, formatWeekdays } from '@/i18n/dates';
import { formatMinutes } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';

interface DailyTimeCardProps {
  schedule: DailyActionSchedule;
  dailyMin: number;
  dueDate: CalendarDate | null;
  onChange: () => void;
}

/** Shows the time for each scheduled day, and when it reaches the target. */
export function DailyTimeCard({ schedule, dailyMin, dueDate, onChange }: DailyTimeCardProps) {
  const { message, isWarning } = describeFinish(
    calculateFinishDate(schedule, dailyMin),
    dueDate,
    schedule.today,
  );
  const color = isWarning ? 'warning' : 'primary';
  return (
    <GradientSurface gradient="summaryCard" aria-live="polite" style={styles.card}>
      <View style={styles.row}>
        <View style={styles.text}>
          <Text variant="largeTitle">{formatMinutes(dailyMin)}</Text>
          <Text variant="subhead" color="textSecondary">
            {formatWeekdays(schedule.weekdays)}
          </Text>
        </View>
        <Button
          size="small"
          variant="secondary"
          label={translate('goals.breakDown.change')}
          onPress={onChange}
        />
      </View>
      <View style={styles.row}>
        <Icon name={isWarning ? 'alert-circle' : 'flag'} size={16} color={color} />
        <Text variant="subhead" weight="semibold" color={color} style={styles.text}>
          {message}
        </Text>
      </View>
    </GradientSurface>
  );
}

function describeFinish(
  finishDate: CalendarDate | null,
  dueDate: CalendarDate | null,
  today: CalendarDate,
) {
  if (finishDate === null)
    return { message: translate('goals.breakDown.finishDistant'), isWarning: true };
  const isLate = dueDate !== null && finishDate > dueDate;
  const date = formatDayAndMonth(finishDate, today);
  return {
    message: translate(isLate ? 'goals.breakDown.finishLate' : 'goals.breakDown.finish', { date }),
    isWarning: isLate,
  };
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, padding: SPACE.lg, borderRadius: CORNER_RADIUS.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  text: { flex: 1 },
});
