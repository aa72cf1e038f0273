import type { CalendarDate } from '@longarc/core/dates/calendarDate';

import { showToast, showUndoToast } from '@/components/overlays/toasts';
import { listHabitDays } from '@/data/repositories/habitDays';
import {
  createHabit,
  findHabit,
  HABIT_TABLES,
  reorderHabits,
  updateHabit,
} from '@/data/repositories/habits';
import { unarchiveHabit } from '@/data/repositories/habitSkips';
import { findHabitHistory, readHabitOverview } from '@/data/repositories/habitSummaries';
import { updateRow } from '@/data/repositories/rows';
import { translate } from '@/i18n/translate';
import { useToday } from '@/state/TodayContext';

import { useLocalMutation, useLocalQuery } from './localStore';
import { useDeleteRow } from './rows';

export function useHabit(habitId: string) {
  return useLocalQuery({
    queryKey: ['habit', habitId],
    tables: HABIT_TABLES,
    read: (context) => findHabit(context, habitId),
  });
}

export function useTodayCheckIns() {
  const { today } = useToday();
  return useLocalQuery({
    queryKey: ['todayCheckIns', today],
    tables: HABIT_TABLES,
    read: (context) => listHabitDays(context, today, today),
  });
}

export function useHabitOverview(date: CalendarDate) {
  const { today } = useToday();
  return useLocalQuery({
    queryKey: ['habitOverview', date, today],
    tables: HABIT_TABLES,
    read: (context) => readHabitOverview(context, date, today),
    keepsPreviousData: true,
  });
}

export function useHabitHistory(habitId: string) {
  const { today, timeZone } = useToday();
  return useLocalQuery({
    queryKey: ['habitHistory', habitId, today, timeZone],
    tables: HABIT_TABLES,
    read: (context) => findHabitHistory(context, habitId, today, timeZone),
  });
}

export function useCreateHabit() {
  return useLocalMutation(createHabit, { hasInlineError: true });
}

export function useUpdateHabit() {
  return useLocalMutation(updateHabit, { hasInlineError: true });
}

export function useReorderHabits() {
  return useLocalMutation(reorderHabits);
}

export function useUnarchiveHabit() {
  const { timeZone } = useToday();
  return useLocalMutation(
    (transaction, id: string) => unarchiveHabit(transaction, { id, timeZone }),
    {
      onSuccess: () => showToast(translate('habits.archive.restored')),
    },
  );
}

export function useArchiveHabit() {
  const { mutate: undoArchive } = useUnarchiveHabit();
  return useLocalMutation(
    (transaction, id: string) => updateRow(transaction, 'habit', id, { archived: true }),
    {
      onSuccess: ({ id }) =>
        showUndoToast(translate('habits.archive.archived'), () => undoArchive(id)),
    },
  );
}

export function useDeleteHabit(onSuccess: () => void) {
  return useDeleteRow('habit', translate('habits.deleted'), onSuccess);
}
