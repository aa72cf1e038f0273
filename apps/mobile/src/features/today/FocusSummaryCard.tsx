import { getZonedDate } from '@longarc/core/dates/timeZone';
import { calculateProgressFraction, calculateProgressPercent } from '@longarc/core/goals/progress';
import { sumFocusedSec } from '@longarc/core/sessions/totals';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { ColorDot } from '@/components/ColorDot';
import { GradientSurface } from '@/components/GradientSurface';
import { CircularProgress } from '@/components/progress/CircularProgress';
import { Text } from '@/components/Text';
import { CORNER_RADIUS, SPACE } from '@/components/theme/tokens';
import { Touchable } from '@/components/Touchable';
import type { GoalGain } from '@/data/repositories/today';
import { formatMinutes, formatPercent, formatSeconds } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';
import { useActiveSession } from '@/queries/activeSession';
import { useProfile } from '@/queries/profile';
import { useToday } from '@/state/TodayContext';
import { useScaledLineCount } from '@/hooks/useScaledLineCount';

export const SUMMARY_CARD_HEIGHT = 136;

const MAX_GAIN_LINE_COUNT = 3;

/** Today's focus against the daily target, and what each goal gained from it. */
export function FocusSummaryCard({ gains }: { gains: GoalGain[] }) {
  const { dailyTargetMin } = useProfile();
  const focusedSec = sumFocusedSec(gains);
  const duration = formatSeconds(focusedSec);
  const target = formatMinutes(dailyTargetMin);
  const percent = formatPercent(calculateProgressPercent(focusedSec, dailyTargetMin));
  const gainLines = listGainLines(gains);
  const hasLargeText = useScaledLineCount() > 1;
  const details =
    gainLines.length > 0 ? (
      gainLines.map((gain) => <GainLine key={gain.goalId} gain={gain} />)
    ) : (
      <NoGainHint hasFocusTime={focusedSec > 0} />
    );

  return (
    <Touchable
      aria-label={[
        translate('today.summary.label', { duration, percent, target }),
        ...gainLines.map((gain) => `${gain.goalTitle} ${formatGain(gain)}`),
      ].join('. ')}
      accessibilityHint={translate('today.summary.hint')}
      onPress={() => router.navigate('/history')}
    >
      <GradientSurface gradient="summaryCard" style={styles.card}>
        <View style={styles.row}>
          <View style={styles.totals}>
            <Text variant="subhead" color="textSecondary">
              {translate('today.summary.title')}
            </Text>
            <Text
              variant="largeTitle"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.duration}
            >
              {duration}
            </Text>
            {!hasLargeText && details}
          </View>
          <CircularProgress
            size={96}
            strokeWidth={10}
            fraction={calculateProgressFraction(focusedSec, dailyTargetMin)}
          >
            <Text variant="title" maxFontSizeMultiplier={1.1}>
              {percent}
            </Text>
            <Text
              variant="small"
              color="textSecondary"
              maxFontSizeMultiplier={1.1}
              style={styles.target}
            >
              {translate('today.summary.ofTarget', { target })}
            </Text>
          </CircularProgress>
        </View>
        {hasLargeText && details}
      </GradientSurface>
    </Touchable>
  );
}

function NoGainHint({ hasFocusTime }: { hasFocusTime: boolean }) {
  const { data: activeSession } = useActiveSession();
  const { today, timeZone } = useToday();
  const addsToToday = activeSession && getZonedDate(activeSession.startedAt, timeZone) === today;
  const idleHint = hasFocusTime ? 'noGoal' : 'noFocus';
  return (
    <Text variant="caption" color="textSecondary">
      {translate(`today.summary.${addsToToday ? 'inSession' : idleHint}`)}
    </Text>
  );
}

function GainLine({ gain }: { gain: GoalGain }) {
  return (
    <View style={styles.gain}>
      <ColorDot color={gain.color} />
      <Text variant="caption" numberOfLines={1} style={styles.goalTitle}>
        {gain.goalTitle}
      </Text>
      <Text variant="caption" weight="bold" color="highlight" style={styles.gainDuration}>
        {formatGain(gain)}
      </Text>
    </View>
  );
}

/** Returns a line for each goal. Goals beyond `MAX_GAIN_LINE_COUNT` share the last line. */
function listGainLines(gains: GoalGain[]): GoalGain[] {
  const goalGains = gains.filter(({ goalId }) => goalId !== null);
  if (goalGains.length <= MAX_GAIN_LINE_COUNT) return goalGains;
  const otherGains = goalGains.slice(MAX_GAIN_LINE_COUNT - 1);
  return [
    ...goalGains.slice(0, MAX_GAIN_LINE_COUNT - 1),
    {
      goalId: null,
      goalTitle: translate('today.summary.otherGoals', { count: otherGains.length }),
      color: null,
      focusedSec: sumFocusedSec(otherGains),
    },
  ];
}

function formatGain({ focusedSec }: GoalGain): string {
  return translate('today.summary.gain', { duration: formatSeconds(focusedSec) });
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'center',
    minHeight: SUMMARY_CARD_HEIGHT,
    paddingHorizontal: 20,
    paddingVertical: SPACE.lg,
    borderRadius: CORNER_RADIUS.sheet,
    borderCurve: 'continuous',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  totals: { flex: 1 },
  duration: { marginBottom: 6 },
  gain: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 3 },
  goalTitle: { flexShrink: 1 },
  gainDuration: { flexShrink: 0 },
  target: { marginTop: -3 },
});
