import { buildCumulativeChart, type FocusHistory } from '@longarc/core/goals/chart';
import { StyleSheet, View, type TextProps } from 'react-native';

import { Text } from '@/components/Text';
import type { GoalSummary } from '@/data/repositories/goalSummaries';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { formatDayAndMonth } from '@/i18n/dates';
import { formatMinutes } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';
import { useToday } from '@/state/TodayContext';

import { formatGoalProgress } from '../goalText';
import { formatPace } from '../paceText';
import { getPlotY, GoalPlot, PLOT_HEIGHT } from './GoalPlot';

const LABEL_HEIGHT = 19;
const TODAY_LABEL_WIDTH = 56;

/** "Today" is left out when its centre is closer than this to an edge, where a date is shown. */
const TODAY_LABEL_MARGIN = 92;

/** The cumulative focus time of a goal, with its forecast. */
export function GoalChart({ goal, history }: { goal: GoalSummary; history: FocusHistory }) {
  const { today } = useToday();
  const { width, onLayout } = useMeasuredWidth();
  const { status, pace, targetMinutes } = goal;
  const isActive = status === 'active';
  const chart = buildCumulativeChart(history, targetMinutes, isActive ? pace : null);
  const todayX = chart.currentPoint.x * width;
  const startLabel = formatDayAndMonth(chart.startDate, today);
  const todayLabel = translate('common.dates.today');

  return (
    <View
      accessible
      role="img"
      aria-label={translate('goals.chart.summary', {
        progress: formatGoalProgress(goal),
        date: startLabel,
        pace: isActive ? formatPace(pace, today) : translate(`goals.badge.${status}`),
      })}
      onLayout={onLayout}
    >
      <View style={styles.plot}>
        {width > 0 && <GoalPlot chart={chart} width={width} color={goal.color} />}
        {[1, 0.5].map((fraction) => (
          <AxisLabel
            key={fraction}
            style={[styles.valueLabel, { top: getPlotY(chart.targetY * fraction) - LABEL_HEIGHT }]}
          >
            {formatMinutes(targetMinutes * fraction)}
          </AxisLabel>
        ))}
      </View>
      <View style={styles.dateAxis}>
        <AxisLabel>{startLabel}</AxisLabel>
        {Math.min(todayX, width - todayX) > TODAY_LABEL_MARGIN && (
          <AxisLabel style={[styles.todayLabel, { left: todayX - TODAY_LABEL_WIDTH / 2 }]}>
            {todayLabel}
          </AxisLabel>
        )}
        <AxisLabel>
          {chart.endDate === today ? todayLabel : formatDayAndMonth(chart.endDate, today)}
        </AxisLabel>
      </View>
    </View>
  );
}

function AxisLabel(props: TextProps) {
  return <Text variant="small" color="textSecondary" maxFontSizeMultiplier={1.1} {...props} />;
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT },
  valueLabel: { position: 'absolute', left: 0 },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between' },
  todayLabel: { position: 'absolute', width: TODAY_LABEL_WIDTH, textAlign: 'center' },
});
