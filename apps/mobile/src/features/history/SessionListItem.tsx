import { getZonedDate } from '@longarc/core/dates/timeZone';
import { calculateOvertimeSec, hasLongOvertime } from '@longarc/core/sessions/overtime';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { ColorDot } from '@/components/ColorDot';
import { ENERGY_LEVEL_LABELS } from '@/components/forms/RatingPicker';
import { createDeleteAction, getAccessibilityActionProps } from '@/components/lists/rowActions';
import { SwipeableRow } from '@/components/lists/SwipeableRow';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme/tokens';
import { Touchable } from '@/components/Touchable';
import type { SessionSummary } from '@/data/repositories/sessionSummaries';
import { useScaledLineCount } from '@/hooks/useScaledLineCount';
import { formatRelativeDate } from '@/i18n/dates';
import { formatSeconds } from '@/i18n/numbers';
import { formatSessionLength, formatSessionTimes } from '@/i18n/sessionText';
import { joinDetails } from '@/i18n/text';
import { translate } from '@/i18n/translate';
import { useDeleteSession } from '@/queries/sessions';
import { useToday } from '@/state/TodayContext';

interface SessionListItemProps {
  session: SessionSummary;
  /** Shows the date in place of the goal, for a list that is not grouped by day. */
  showsDate?: boolean;
  isOverlapping?: boolean;
}

/** An ended session, which opens its editor. */
export const SessionListItem = memo(function SessionListItem({
  session,
  showsDate = false,
  isOverlapping = false,
}: SessionListItemProps) {
  const { today, timeZone } = useToday();
  const lineCount = useScaledLineCount();
  const deleteSession = useDeleteSession(translate('history.deleted'));
  const isCounted = session.state !== 'abandoned';
  const details = joinDetails([
    showsDate && formatRelativeDate(getZonedDate(session.startedAt, timeZone), today),
    formatSessionTimes(session, timeZone),
    !showsDate && session.goalTitle !== session.name && session.goalTitle,
  ]);
  const warnings = [
    isOverlapping && translate('history.overlaps'),
    session.autoFinished && translate('history.autoFinished'),
    hasLongOvertime(session) &&
      translate('history.overtime.title', { length: formatSeconds(calculateOvertimeSec(session)) }),
  ].filter((warning) => warning !== false);
  const energyLabel = session.energy === null ? null : ENERGY_LEVEL_LABELS[session.energy - 1];
  const resultLabel = isCounted ? energyLabel : translate('history.notCounted');

  const deleteAction = createDeleteAction(() => deleteSession.mutate(session.id));

  return (
    <SwipeableRow itemId={session.id} trailingActions={[deleteAction]}>
      <Touchable
        {...getAccessibilityActionProps([deleteAction])}
        onPress={() => router.navigate(`/session/${session.id}`)}
        style={styles.row}
      >
        <View style={styles.dot}>
          <ColorDot color={isCounted ? session.color : null} size={10} />
        </View>
        <View style={styles.labels}>
          <Text
            weight="semibold"
            color={isCounted ? 'text' : 'textSecondary'}
            numberOfLines={2 * lineCount}
          >
            {session.name}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={lineCount}>
            {details}
          </Text>
          {Boolean(session.note) && (
            <Text variant="caption" numberOfLines={2 * lineCount} style={styles.note}>
              {session.note}
            </Text>
          )}
          {warnings.length > 0 && (
            <View style={styles.badges}>
              {warnings.map((warning) => (
                <Badge key={warning} tone="warning" label={warning} />
              ))}
            </View>
          )}
        </View>
        <View style={styles.result}>
          <Text variant="subhead" weight="bold" color={isCounted ? 'text' : 'textSecondary'}>
            {formatSessionLength(session.focusedSec)}
          </Text>
          {resultLabel && (
            <Text variant="small" color="textSecondary">
              {resultLabel}
            </Text>
          )}
        </View>
      </Touchable>
    </SwipeableRow>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 61,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
  },
  dot: { width: 24, alignItems: 'center' },
  labels: { flex: 1, gap: 1 },
  note: { marginTop: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, marginTop: SPACE.xs },
  result: { alignItems: 'flex-end', gap: 1 },
});
