import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import type { DayFocus, WeekFocus } from '@longarc/core/review/weekFocus';
import { StyleSheet, View } from 'react-native';

import { playHaptic } from '@/components/haptics';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme/tokens';
import { Touchable } from '@/components/Touchable';
import { formatDate } from '@/i18n/dates';
import { formatMinutes, formatNumber } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';
import { useToday } from '@/state/TodayContext';

import { getLifeAreaLabel } from './LifeAreaBreakdown';
import { StackedBar } from './StackedBar';

const MAX_BAR_HEIGHT = 112;
const LABELS_HEIGHT = 44;
/** The least time that a full-height bar stands for, so that one short session looks short. */
const MIN_SCALE_MINUTES = 60;
/** From this length of the longest day on, bars are labelled in hours. */
const HOUR_LABEL_MINUTES = 300;

interface FocusBarChartProps {
  focus: WeekFocus;
  selectedDate: CalendarDate | null;
  onSelectDate: (date: CalendarDate | null) => void;
}

export function FocusBarChart({ focus, selectedDate, onSelectDate }: FocusBarChartProps) {
  const { today } = useToday();
  const maxMinutes = Math.max(...focus.days.map(({ minutes }) => minutes));
  const heightPerMinute = MAX_BAR_HEIGHT / Math.max(MIN_SCALE_MINUTES, maxMinutes);

  return (
    <View
      role="group"
      aria-label={translate('review.focus.chartSummary', { total: formatMinutes(focus.minutes) })}
      style={[styles.chart, { minHeight: maxMinutes * heightPerMinute + LABELS_HEIGHT }]}
    >
      {focus.days.map((day, weekdayIndex) => {
        const isSelected = day.date === selectedDate;
        const isEmphasized = day.date === (selectedDate ?? today);
        const labelProps = {
          variant: 'small',
          color: isEmphasized ? 'text' : 'textSecondary',
          weight: isEmphasized ? 'bold' : 'medium',
          numberOfLines: 1,
          adjustsFontSizeToFit: true,
          maxFontSizeMultiplier: 1.3,
        } as const;
        return (
          <Touchable
            // Keyed by weekday, so that a bar eases from one week's height to the next.
            key={weekdayIndex}
            aria-label={describeDay(day)}
            disabled={day.date > today}
            onPress={() => {
              playHaptic('selection');
              onSelectDate(isSelected ? null : day.date);
            }}
            style={styles.column}
          >
            {day.minutes > 0 && (
              <Text {...labelProps}>{formatBarLabel(day.minutes, maxMinutes)}</Text>
            )}
            <StackedBar
              segments={day.lifeAreas}
              height={day.minutes * heightPerMinute}
              isDimmed={selectedDate !== null && !isSelected}
            />
            <Text {...labelProps}>{formatDate(day.date, 'weekdayShort')}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

function formatBarLabel(minutes: number, maxMinutes: number): string {
  if (maxMinutes < HOUR_LABEL_MINUTES) return formatNumber(minutes);
  if (minutes < 60) return formatMinutes(minutes);
  return translate('common.duration.hours', { hours: formatNumber(Math.floor(minutes / 6) / 10) });
}

/** Formats as "Monday, 1 h 40 min, Study 1 h, Health 40 min". */
function describeDay({ date, minutes, lifeAreas }: DayFocus): string {
  const parts = lifeAreas.map((part) => `${getLifeAreaLabel(part)} ${formatMinutes(part.minutes)}`);
  return [formatDate(date, 'weekday'), formatMinutes(minutes), ...parts].join(', ');
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginHorizontal: -SPACE.sm, marginVertical: SPACE.md },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 5 },
});
