import { showUndoToast } from '@/components/overlays/toasts';
import {
  acknowledgeAutoFinish,
  findUnacknowledgedAutoFinish,
} from '@/data/repositories/autoFinishedSessions';
import { deleteRow } from '@/data/repositories/rows';
import { addPastSession, restoreSession, updateSession } from '@/data/repositories/sessionEdits';
import {
  countEarlierSessions,
  listSessionHistory,
  readHistoryTotals,
} from '@/data/repositories/sessionHistory';
import { findSessionSummary, SESSION_SUMMARY_TABLES } from '@/data/repositories/sessionSummaries';
import { useToday } from '@/state/TodayContext';

import { useLocalMutation, useLocalQuery, usePagedLocalQuery } from './localStore';

export function useSessionSummary(id: string) {
  return useLocalQuery({
    queryKey: ['session', id],
    tables: SESSION_SUMMARY_TABLES,
    read: (context) => findSessionSummary(context, id),
  });
}

export function useSessionHistory(goalId: string | null) {
  const { timeZone } = useToday();
  return usePagedLocalQuery({
    queryKey: ['sessionHistory', goalId, timeZone],
    tables: SESSION_SUMMARY_TABLES,
    read: (context, limit) => listSessionHistory(context, { goalId, timeZone }, limit),
  });
}

export function useHistoryTotals(goalId: string | null) {
  const { today, timeZone } = useToday();
  return useLocalQuery({
    queryKey: ['historyTotals', goalId, today, timeZone],
    tables: ['focusSession'],
    read: (context) => readHistoryTotals(context, { goalId, timeZone }, today),
    keepsPreviousData: true,
  });
}

export function useEarlierSessionCount(startedAt: string) {
  const { timeZone } = useToday();
  return useLocalQuery({
    queryKey: ['earlierSessionCount', startedAt, timeZone],
    tables: ['focusSession'],
    read: (context) => countEarlierSessions(context, startedAt, timeZone),
  });
}

export function useUnacknowledgedAutoFinish() {
  const { today } = useToday();
  return useLocalQuery({
    queryKey: ['unacknowledgedAutoFinish', today],
    tables: [...SESSION_SUMMARY_TABLES, 'setting'],
    read: (context) => findUnacknowledgedAutoFinish(context, today),
  });
}

export function useAcknowledgeAutoFinish() {
  return useLocalMutation(acknowledgeAutoFinish);
}

export function useAddPastSession() {
  return useLocalMutation(addPastSession, { hasInlineError: true });
}

export function useUpdateSession({ hasInlineError = false } = {}) {
  return useLocalMutation(updateSession, { hasInlineError });
}

/** Deletes a session, and shows `undoMessage` with Undo. */
export function useDeleteSession(undoMessage: string) {
  const undoDelete = useLocalMutation(restoreSession);
  return useLocalMutation((transaction, id: string) => deleteRow(transaction, 'focusSession', id), {
    onSuccess: (_result, id) => showUndoToast(undoMessage, () => undoDelete.mutate(id)),
  });
}
