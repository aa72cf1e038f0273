import {
  addCalendarDays,
  countDaysBetween,
  getWeekStart,
  type CalendarDate,
} from '@longarc/core/dates/calendarDate';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { DateSheet } from '@/components/overlays/DateSheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatMinutes } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';
import { useToday } from '@/state/TodayContext';

interface WeekPickerProps {
  weekStart: CalendarDate;
  minutes: number;
  onSelectWeek: (date: CalendarDate) => void;
}

/** The week's name over its total. A press opens a calendar that leads to any earlier week. */
export function WeekPicker({ weekStart, minutes, onSelectWeek }: WeekPickerProps) {
  const { today } = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currentWeekStart = getWeekStart(today);

  function formatWeekName(date: CalendarDate) {
    const count = countDaysBetween(date, currentWeekStart) / 7;
    return count === 0 ? translate('review.thisWeek') : translate('review.weeksAgo', { count });
  }

  return (
    <>
      <Touchable
        accessibilityHint={translate('review.chooseWeek')}
        onPress={() => setIsSheetOpen(true)}
      >
        <View style={styles.name}>
          <Text variant="caption" color="textSecondary">
            {formatWeekName(weekStart)}
          </Text>
          <Icon name="chevron-down" size={13} color="textSecondary" />
        </View>
        <Text variant="title">{formatMinutes(minutes)}</Text>
      </Touchable>
      {isSheetOpen && (
        <DateSheet
          title={translate('review.chooseWeek')}
          value={weekStart}
          today={today}
          maximumDate={today}
          shortcuts={[currentWeekStart, addCalendarDays(currentWeekStart, -7)].map((date) => ({
            date,
            label: formatWeekName(date),
          }))}
          onSelect={onSelectWeek}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ name: { flexDirection: 'row', alignItems: 'center', gap: 3 } });
