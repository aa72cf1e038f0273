import type { HabitDay } from '@longarc/core/habits/habitDay';
import type { HabitLog } from '@longarc/core/rows/habitLog';

import { playHaptic } from '@/components/haptics';
import { showUndoToast } from '@/components/overlays/toasts';
import { editHabitDay, type HabitDayEdit } from '@/data/repositories/habitDayEdits';
import { restoreHabitLogs } from '@/data/repositories/habitLogs';
import { skipHabitRange, unskipHabitRange } from '@/data/repositories/habitSkips';
import { formatDayAndMonth } from '@/i18n/dates';
import { formatHabitProgress } from '@/i18n/habitText';
import { translate } from '@/i18n/translate';
import { useToday } from '@/state/TodayContext';

import { useLocalMutation } from './localStore';

export function useEditHabitDay({ habit, date }: HabitDay, { hasInlineError = false } = {}) {
  const { today } = useToday();
  const offerUndo = useUndoOffer();
  return useLocalMutation(
    (transaction, edit: HabitDayEdit) =>
      editHabitDay(transaction, { habitId: habit.id, date }, edit, today),
    {
      hasInlineError,
      onSuccess({ day, previousLogs }) {
        playHaptic(day.status === 'met' && habit.kind === 'build' ? 'success' : 'selection');
        const progress = formatHabitProgress(day);
        offerUndo(translate('habits.checkIn.saved', { name: habit.name, progress }), previousLogs);
      },
    },
  );
}

export function useSkipHabitRange() {
  const offerUndo = useUndoOffer();
  return useLocalMutation(skipHabitRange, {
    hasInlineError: true,
    onSuccess(previousLogs, { startDate, endDate, today }) {
      const from = formatDayAndMonth(startDate, today);
      const until = formatDayAndMonth(endDate, today);
      offerUndo(translate('habits.skip.saved', { from, until }), previousLogs);
    },
  });
}

export function useUnskipHabitRange() {
  const offerUndo = useUndoOffer();
  return useLocalMutation(unskipHabitRange, {
    onSuccess: (previousLogs) => offerUndo(translate('habits.skip.cancelled'), previousLogs),
  });
}

function useUndoOffer() {
  const { mutate: restoreLogs } = useLocalMutation(restoreHabitLogs);
  return (message: string, previousLogs: HabitLog[]) =>
    showUndoToast(message, () => restoreLogs(previousLogs));
}
