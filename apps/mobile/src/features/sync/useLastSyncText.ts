import { formatTimeAgo } from '@/i18n/dates';
import { useSyncStatus } from '@/state/AccountContext';
import { useDependencies } from '@/state/AppContext';
import { useToday } from '@/state/TodayContext';

/** Returns a text such as "5 min ago", or null before the first run since the app started. */
export function useLastSyncText(): string | null {
  const { clock } = useDependencies();
  const { timeZone } = useToday();
  const lastSyncedAt = useSyncStatus((status) => status.lastSyncedAt);
  return lastSyncedAt && formatTimeAgo(lastSyncedAt, clock.now(), timeZone);
}
