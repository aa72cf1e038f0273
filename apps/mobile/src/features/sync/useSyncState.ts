import { useRejectedChangeCount } from '@/queries/unsyncedChanges';
import type { SyncStatus } from '@/services/sync/syncClient';
import { useSyncStatus } from '@/state/AccountContext';

export type SyncState = 'synced' | 'partlySynced' | 'syncing' | 'offline' | 'failed';

export function useSyncState(): SyncState {
  const hasRejectedChanges = useRejectedChangeCount() > 0;
  const syncState = useSyncStatus(getSyncState);
  return syncState === 'synced' && hasRejectedChanges ? 'partlySynced' : syncState;
}

/** A failure outranks `isSyncing`, so that the state does not flicker with each retry. */
function getSyncState({ isOffline, errorMessage, isSyncing }: SyncStatus): SyncState {
  if (isOffline) return 'offline';
  if (errorMessage !== null) return 'failed';
  return isSyncing ? 'syncing' : 'synced';
}
