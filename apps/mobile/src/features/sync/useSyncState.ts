import { formatTimeAgo } from '@/i18n/dates';
import { useRejectedChangeCount } from '@/queries/unsyncedChanges';
import type { SyncStatus } from '@/services/sync/syncClient';
import { useSyncStatus } from '@/state/AccountContext';
import { useDependencies } from '@/state/AppContext';
import { useToday } from '@/state/TodayContext';

export type SyncState = 'synced' | 'partlySynced' | 'syncing' | 'offline' | 'failed';

export function useSyncState(): SyncState {
  const hasRejectedChanges = useRejectedChangeCount() > 0;
  const syncState = useSyncStatus(getSyncState);
  return syncState === 'synced' && hasRejectedChanges ? 'partlySynced' : syncState;
}

/** Returns a text such as "5 min ago", or null before the first run since the app started. */
export function useLastSyncText(): string | null {
  const { clock } = useDependencies();
  const { timeZone } = useToday();
  const lastSyncedAt = useSyncStatus((status) => status.lastSyncedAt);
  return lastSyncedAt && formatTimeAgo(lastSyncedAt, clock.now(), timeZone);
}

/** A failure outranks `isSyncing`, so that the state does not flicker with each retry. */
function getSyncState({ isOffline, errorMessage, isSyncing }: SyncStatus): SyncState {
  if (isOffline) return 'offline';
  if (errorMessage !== null) return 'failed';
  return isSyncing ? 'syncing' : 'synced';
}
