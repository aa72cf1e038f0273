import { Badge } from '@/components/Badge';
import { translate } from '@/i18n/translate';
import { useSyncStatus } from '@/state/AccountContext';

/** Shows in the header while edits cannot reach the server. */
export function OfflineBadge() {
  const isOffline = useSyncStatus((status) => status.isOffline);
  const hasFailed = useSyncStatus((status) => status.errorMessage !== null);
  if (!isOffline && !hasFailed) return null;
  return (
    <Badge
      tone="warning"
      icon="cloud-offline-outline"
      label={translate(isOffline ? 'common.offline' : 'common.notSynced')}
    />
  );
}
