import { getWeekStart, type CalendarDate } from '@longarc/core/dates/calendarDate';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { MIN_TARGET_SIZE, SPACE } from '@/components/theme/tokens';
import type { WeeklyReview } from '@/data/repositories/weeklyReview';
import { formatDate } from '@/i18n/dates';
import { formatMinutes } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';
import { useToday } from '@/state/TodayContext';

import { DayDetail } from './DayDetail';
import { FocusBarChart } from './FocusBarChart';
import { LifeAreaBreakdown } from './LifeAreaBreakdown';
import { WeekChangeBadge } from './WeekChangeBadge';
import { WeekPicker } from './WeekPicker';

interface WeekFocusCardProps {
  review: WeeklyReview;
  onSelectWeek: (date: CalendarDate) => void;
}

/** The week's focus time. Choosing a bar narrows the whole card to that day. */
export function WeekFocusCard({
  review: { weekStart, focus, comparison },
  onSelectWeek,
}: WeekFocusCardProps) {
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  const selectedDay = focus.days.find(({ date }) => date === selectedDate);
  const { minutes, lifeAreas } = selectedDay ?? focus;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {selectedDay ? (
          <>
            <View accessible>
              <Text variant="caption" color="textSecondary">
                {formatDate(selectedDay.date, 'weekdayDayMonth')}
              </Text>
              <Text variant="title">{formatMinutes(minutes)}</Text>
            </View>
            <Chip
              isOnCard
              label={translate('review.focus.wholeWeek')}
              onPress={() => setSelectedDate(null)}
            />
          </>
        ) : (
          <>
            <WeekPicker weekStart={weekStart} minutes={minutes} onSelectWeek={onSelectWeek} />
            <WeekChangeBadge minutes={minutes} comparison={comparison} />
          </>
        )}
      </View>
      <FocusBarChart
        focus={focus}
        selectedDate={selectedDay?.date ?? null}
        onSelectDate={setSelectedDate}
      />
      <LifeAreaBreakdown lifeAreas={lifeAreas} />
      {selectedDay && <DayDetail date={selectedDay.date} />}
      {!selectedDay && minutes === 0 && <EmptyWeekNote weekStart={weekStart} />}
    </Card>
  );
}

function EmptyWeekNote({ weekStart }: { weekStart: CalendarDate }) {
  const isCurrentWeek = weekStart === getWeekStart(useToday().today);
  return (
    <View style={styles.emptyNote}>
      <Text variant="subhead" color="textSecondary" align="center">
        {translate(isCurrentWeek ? 'review.focus.noneThisWeek' : 'review.focus.noneInWeek')}
      </Text>
      {isCurrentWeek && (
        <Button
          size="small"
          variant="tonal"
          icon="play"
          label={translate('review.focus.start')}
          onPress={() => router.navigate('/focus')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 14, paddingBottom: SPACE.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.xs,
    minHeight: MIN_TARGET_SIZE,
  },
  emptyNote: { alignItems: 'center', gap: SPACE.md, padding: SPACE.md, paddingTop: SPACE.xs },
});
