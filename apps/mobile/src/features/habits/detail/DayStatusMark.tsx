import type { HabitDayStatus } from '@longarc/core/habits/habitDay';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/Icon';
import { createStyleHook } from '@/components/theme/ThemeProvider';

interface DayStatusMarkProps {
  status: HabitDayStatus;
  iconSize: number;
  style: StyleProp<ViewStyle>;
}

/** The drawing of a day in the grid and its legend. Each status differs in shape as well as colour. */
export function DayStatusMark({ status, iconSize, style }: DayStatusMarkProps) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, status !== 'unscheduled' && styles[status], style]}>
      {status === 'met' && <Icon name="checkmark" size={iconSize} color="onPrimary" />}
      {status === 'skipped' && <Icon name="remove" size={iconSize} color="primary" />}
      {status === 'unscheduled' && <View style={styles.dot} />}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  mark: { alignItems: 'center', justifyContent: 'center', borderCurve: 'continuous' },
  met: { backgroundColor: colors.primary },
  missed: { backgroundColor: colors.fill },
  skipped: { backgroundColor: colors.primaryContainer },
  pending: { borderWidth: 2, borderColor: colors.primary },
  future: { borderWidth: 1, borderColor: colors.separator },
  dot: { width: 4, height: 4, borderRadius: 2, backgroundColor: colors.outline },
}));
