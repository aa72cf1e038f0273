import { findActiveSession, SESSION_SUMMARY_TABLES } from '@/data/repositories/sessionSummaries';

import { useLocalQuery } from './localStore';

export function useActiveSession() {
  return useLocalQuery({
    queryKey: ['activeSession'],
    tables: SESSION_SUMMARY_TABLES,
    read: findActiveSession,
  });
}
