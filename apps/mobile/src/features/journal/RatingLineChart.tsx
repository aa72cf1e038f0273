import { countDaysBetween, type CalendarDate } from '@longarc/core/dates/calendarDate';
import { RATING_FIELDS, type DayRatings, type RatingField } from '@longarc/core/review/journal';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Polyline, Rect, Text as SvgText } from 'react-native-svg';

import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme/ThemeProvider';
import { FONT_FAMILIES } from '@/components/theme/tokens';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { formatDate } from '@/i18n/dates';

import { RATING_COLORS } from './RatingDots';

const HEIGHT = 88;
const AXIS_WIDTH = 18;
const PADDING = 7;
const MARKER_SIZE = 6;
const GRID_RATINGS = [1, 3, 5];

/** Keeps both lines visible where the two ratings are equal. */
const Y_OFFSETS = { energy: -2, progress: 2 };

interface RatingLineChartProps {
  days: DayRatings[];
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export function RatingLineChart({ days, startDate, endDate }: RatingLineChartProps) {
  const { colors } = useTheme();
  const { width, onLayout } = useMeasuredWidth();
  const dayWidth = (width - AXIS_WIDTH - 2 * PADDING) / countDaysBetween(startDate, endDate);

  function listPoints(field: RatingField) {
    return days.flatMap(({ date, [field]: rating }) => {
      const x = AXIS_WIDTH + PADDING + countDaysBetween(startDate, date) * dayWidth;
      return rating === null ? [] : { x, y: getRatingY(rating) + Y_OFFSETS[field] };
    });
  }

  return (
    <View onLayout={onLayout}>
      <Svg width="100%" height={HEIGHT}>
        {GRID_RATINGS.map((rating) => (
          <G key={rating} transform={`translate(0 ${getRatingY(rating)})`}>
            <SvgText
              y={4}
              fontSize={12}
              fontFamily={FONT_FAMILIES.medium}
              fill={colors.textSecondary}
            >
              {rating}
            </SvgText>
            <Line x1={AXIS_WIDTH} x2="100%" stroke={colors.separator} />
          </G>
        ))}
        {width > 0 &&
          RATING_FIELDS.map((field) => (
            <RatingLine key={field} field={field} points={listPoints(field)} />
          ))}
      </Svg>
      <View style={styles.dates}>
        {[startDate, endDate].map((date) => (
          <Text key={date} variant="small" color="textSecondary">
            {formatDate(date, 'dayMonth')}
          </Text>
        ))}
      </View>
    </View>
  );
}

function RatingLine({ field, points }: { field: RatingField; points: { x: number; y: number }[] }) {
  const { colors } = useTheme();
  return (
    <G>
      {points.length > 1 && (
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors[RATING_COLORS[field]]}
          strokeWidth={2.25}
          strokeLinejoin="round"
        />
      )}
      {points.map((point) => (
        <RatingMarker key={point.x} field={field} {...point} />
      ))}
    </G>
  );
}

/** A circle for energy and a square for progress, so that colour alone does not tell them apart. */
export function RatingMarker({ field, x, y }: { field: RatingField; x: number; y: number }) {
  const { colors } = useTheme();
  return (
    <Rect
      x={x - MARKER_SIZE / 2}
      y={y - MARKER_SIZE / 2}
      width={MARKER_SIZE}
      height={MARKER_SIZE}
      rx={field === 'energy' ? MARKER_SIZE / 2 : 1}
      fill={colors[RATING_COLORS[field]]}
    />
  );
}

function getRatingY(rating: number): number {
  return PADDING + ((5 - rating) / 4) * (HEIGHT - 2 * PADDING);
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', justifyContent: 'space-between', paddingLeft: AXIS_WIDTH },
});
