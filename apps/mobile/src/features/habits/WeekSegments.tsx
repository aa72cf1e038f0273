import type { HabitDay } from '@longarc/core/habits/habitDay';
import { View } from 'react-native';

import { createStyleHook } from '@/components/theme/ThemeProvider';
import { CORNER_RADIUS, SPACE } from '@/components/theme/tokens';

/** Monday to Sunday: filled when met, outlined when not, and a dot when the day does not count. */
export function WeekSegments({ days }: { days: HabitDay[] }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {days.map(({ date, status }) => (
        <View key={date} style={styles.slot}>
          <View style={[styles.segment, styles[status]]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACE.xs, maxWidth: 164, marginTop: 7 },
  slot: { flex: 1, alignItems: 'center' },
  segment: { width: '100%', height: 6, borderRadius: CORNER_RADIUS.pill },
  met: { backgroundColor: colors.primary },
  missed: { borderWidth: 1, borderColor: colors.outline },
  pending: { backgroundColor: colors.fill },
  future: { backgroundColor: colors.fill },
  skipped: { width: 6, opacity: 0.45, backgroundColor: colors.primary },
  unscheduled: { width: 6, backgroundColor: colors.fill },
}));
