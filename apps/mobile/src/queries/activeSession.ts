import { runSessionAction } from '@/data/repositories/sessionCommands';
import { extendSession } from '@/data/repositories/sessionEdits';
import {
  findActiveSession,
  findSessionSummary,
  SESSION_SUMMARY_TABLES,
} from '@/data/repositories/sessionSummaries';

import { useLocalMutation, useLocalQuery } from './localStore';

export function useActiveSession() {
  return useLocalQuery({
    queryKey: ['activeSession'],
    tables: SESSION_SUMMARY_TABLES,
    read: findActiveSession,
  });
}

/** Reads the active session, else the session `lastActiveId`, so that one stays on screen as it ends. */
export function useActiveOrEndedSession(lastActiveId: string | null) {
  return useLocalQuery({
    queryKey: ['activeOrEndedSession', lastActiveId],
    tables: SESSION_SUMMARY_TABLES,
    read: async (context) =>
      (await findActiveSession(context)) ??
      (lastActiveId ? findSessionSummary(context, lastActiveId) : null),
    keepsPreviousData: true,
  });
}

export function useSessionAction() {
  return useLocalMutation(runSessionAction);
}

export function useExtendSession() {
  return useLocalMutation(extendSession);
}
