import { getWeekStart, type CalendarDate } from '@longarc/core/dates/calendarDate';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { MIN_TARGET_SIZE, SPACE } from '@/components/theme/tokens';
import type { WeeklyReview } from '@/data/repositories/weeklyReview';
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

/** The week's focus time. Choosing a bar shows that day under the chart. */
export function WeekFocusCard({
  review: { weekStart, focus, comparison },
  onSelectWeek,
}: WeekFocusCardProps) {
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  const selectedDay = focus.days.find(({ date }) => date === selectedDate);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <WeekPicker weekStart={weekStart} minutes={focus.minutes} onSelectWeek={onSelectWeek} />
        <WeekChangeBadge minutes={focus.minutes} comparison={comparison} />
      </View>
      <FocusBarChart
        focus={focus}
        selectedDate={selectedDay?.date ?? null}
        onSelectDate={setSelectedDate}
      />
      {selectedDay ? (
        <DayDetail day={selectedDay} onClose={() => setSelectedDate(null)} />
      ) : (
        <LifeAreaBreakdown lifeAreas={focus.lifeAreas} />
      )}
      {!selectedDay && focus.minutes === 0 && <EmptyWeekNote weekStart={weekStart} />}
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
