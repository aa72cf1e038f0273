import { addCalendarDays } from '@longarc/core/dates/calendarDate';
import { calculateAverageRatings, RATING_FIELDS } from '@longarc/core/review/journal';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme/tokens';
import { translate } from '@/i18n/translate';
import { useDayRatings } from '@/queries/journal';
import { useToday } from '@/state/TodayContext';

import { formatRatings } from './journalText';
import { RatingLineChart, RatingMarker } from './RatingLineChart';

const DAY_COUNT = 14;

export function RatingTrendCard() {
  const { today } = useToday();
  const startDate = addCalendarDays(today, 1 - DAY_COUNT);
  const { data: days = [] } = useDayRatings(startDate, today);
  const latestDay = days.at(-1);
  if (!latestDay) return null;

  const summary = translate('journal.trend.summary', {
    dayCount: DAY_COUNT,
    averages: formatRatings(calculateAverageRatings(days)),
    latest: formatRatings(latestDay),
  });
  return (
    <Card accessible role="img" aria-label={summary} style={styles.card}>
      <View style={styles.header}>
        <Text variant="headline" style={styles.title}>
          {translate('journal.trend.title', { dayCount: DAY_COUNT })}
        </Text>
        {RATING_FIELDS.map((field) => (
          <View key={field} style={styles.legendItem}>
            <Svg width={10} height={10} viewBox="-4 -4 8 8">
              <RatingMarker field={field} x={0} y={0} />
            </Svg>
            <Text variant="caption" color="textSecondary">
              {translate(`journal.ratings.${field}`)}
            </Text>
          </View>
        ))}
      </View>
      <RatingLineChart days={days} startDate={startDate} endDate={today} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, marginTop: SPACE.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.md },
  title: { marginRight: 'auto' },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
