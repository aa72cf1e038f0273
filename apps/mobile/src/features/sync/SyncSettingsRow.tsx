import { router } from 'expo-router';

import { ListRow } from '@/components/lists/ListRow';
import { translate } from '@/i18n/translate';
import { useRejectedChangeCount } from '@/queries/unsyncedChanges';

import { useSyncState } from './useSyncState';

export function SyncSettingsRow() {
  const syncState = useSyncState();
  const count = useRejectedChangeCount();
  return (
    <ListRow
      icon={count > 0 ? 'alert-circle-outline' : 'sync-outline'}
      iconColor={count > 0 ? 'warning' : 'primary'}
      title={translate('sync.title')}
      value={
        count > 0
          ? translate('sync.rejected.summary', { count })
          : translate(`sync.states.${syncState}`)
      }
      onPress={() => router.navigate('/settings/sync')}
    />
  );
}
