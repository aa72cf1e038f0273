import { StyleSheet, View } from 'react-native';

import { CircularProgress } from '@/components/progress/CircularProgress';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme/ThemeProvider';
import { SPACE } from '@/components/theme/tokens';
import type { SessionSummary } from '@/data/repositories/sessionSummaries';
import { joinDetails } from '@/i18n/text';
import { formatTimer } from '@/i18n/timer';
import { translate } from '@/i18n/translate';

import { useFocusedSec } from '../useClockValue';

const MAX_FONT_SCALE = 1.4;

/** The ring, name and remaining time of an active session, for a gradient surface. */
export function SessionStatus({ session }: { session: SessionSummary }) {
  const { colors } = useTheme();
  const focusedSec = useFocusedSec(session);
  const plannedSec = session.plannedMin * 60;
  const isOvertime = focusedSec > plannedSec;
  const time = formatTimer(plannedSec - focusedSec);

  return (
    <View style={styles.row}>
      <CircularProgress
        size={36}
        strokeWidth={4}
        fraction={focusedSec / plannedSec}
        tint={isOvertime ? colors.highlight : undefined}
      />
      <View style={styles.labels}>
        <Text weight="semibold" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {session.name}
        </Text>
        <Text
          variant="caption"
          color={isOvertime ? 'highlight' : 'text'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.time}
        >
          {joinDetails([
            session.state === 'paused' && translate('focus.paused'),
            translate(isOvertime ? 'focus.timeOver' : 'focus.timeLeft', { time }),
          ])}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  labels: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
});
