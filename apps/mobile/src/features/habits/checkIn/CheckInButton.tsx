import { requiresNumberEntry } from '@longarc/core/habits/checkIn';
import { isTargetMet, type HabitDay } from '@longarc/core/habits/habitDay';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { useCheckSpringStyle } from '@/components/forms/useCheckSpringStyle';
import { Icon, type IconName } from '@/components/Icon';
import { CircularProgress } from '@/components/progress/CircularProgress';
import { useTheme } from '@/components/theme/ThemeProvider';
import { CORNER_RADIUS, MIN_TARGET_SIZE } from '@/components/theme/tokens';
import { Touchable } from '@/components/Touchable';
import { translate } from '@/i18n/translate';
import { useEditHabitDay } from '@/queries/habitLogs';
import { useToday } from '@/state/TodayContext';

import { HabitDaySheet } from './HabitDaySheet';

/** The ring that shows a day's progress. A tap ticks, adds one, or opens the number field. */
export function CheckInButton({ day }: { day: HabitDay }) {
  const { colors } = useTheme();
  const { today } = useToday();
  const { mutate: editDay } = useEditHabitDay(day);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCheck = day.habit.type === 'check';
  const isSkipped = day.status === 'skipped';
  const isBuild = day.habit.kind === 'build';
  // A limit can still be exceeded today, so it is shown as kept only once the day has ended.
  const isComplete = isBuild
    ? !isSkipped && isTargetMet(day)
    : day.status === 'met' && day.date < today;
  const isOverLimit = !isBuild && !isSkipped && !isTargetMet(day);
  const color = isOverLimit ? 'warning' : 'primary';
  const fraction = isCheck ? day.value : day.value / day.target;

  return (
    <>
      <Touchable
        role={isCheck ? 'checkbox' : 'button'}
        aria-checked={isCheck ? day.value > 0 : undefined}
        aria-label={getLabel(day)}
        hitSlop={10}
        onPress={() => (requiresNumberEntry(day) ? setIsSheetOpen(true) : editDay({ type: 'tap' }))}
      >
        <CircularProgress
          size={MIN_TARGET_SIZE}
          strokeWidth={4}
          fraction={isSkipped ? 0 : fraction}
          tint={colors[color]}
        >
          <Icon name={getIcon(day)} size={20} color={isCheck && isBuild ? 'outline' : color} />
          <CompletionMark
            icon={isBuild ? 'checkmark' : 'shield-checkmark-outline'}
            isVisible={isComplete}
          />
        </CircularProgress>
      </Touchable>
      {isSheetOpen && <HabitDaySheet day={day} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function CompletionMark({ icon, isVisible }: { icon: IconName; isVisible: boolean }) {
  const { colors } = useTheme();
  const springStyle = useCheckSpringStyle(isVisible);
  return (
    <Animated.View
      style={[styles.completionMark, { backgroundColor: colors.primary }, springStyle]}
    >
      <Icon name={icon} size={22} color="onPrimary" />
    </Animated.View>
  );
}

function getLabel(day: HabitDay): string {
  const { name, kind, type } = day.habit;
  if (type === 'check') return kind === 'build' ? name : translate('habits.checkIn.slip', { name });
  return translate(`habits.checkIn.${requiresNumberEntry(day) ? 'enterAmount' : 'addOne'}`, {
    name,
  });
}

function getIcon({ habit, status, source, value }: HabitDay): IconName {
  if (status === 'skipped') return 'remove';
  if (habit.type === 'numeric') return source === 'health' ? 'heart' : 'add';
  if (habit.kind === 'build') return 'checkmark';
  return value > 0 ? 'close' : 'shield-checkmark-outline';
}

const styles = StyleSheet.create({
  completionMark: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.pill,
  },
});
