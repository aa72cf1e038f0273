import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useTheme } from '@/components/theme/ThemeProvider';
import { TONE_COLORS, type Tone } from '@/components/theme/themes';
import { CORNER_RADIUS, SPACE } from '@/components/theme/tokens';
import { translate } from '@/i18n/translate';
import { useSyncNow } from '@/queries/sync';
import { usePendingRowCount } from '@/queries/unsyncedChanges';
import { useSyncStatus } from '@/state/AccountContext';

import { useLastSyncText } from './useLastSyncText';
import { useSyncState, type SyncState } from './useSyncState';

const STATE_MARKS: Record<SyncState, { icon: IconName; tone: Tone }> = {
  synced: { icon: 'cloud-done-outline', tone: 'primary' },
  partlySynced: { icon: 'cloud-outline', tone: 'warning' },
  syncing: { icon: 'sync-outline', tone: 'primary' },
  offline: { icon: 'cloud-offline-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'warning' },
};

export function SyncStatusCard() {
  const { colors } = useTheme();
  const syncState = useSyncState();
  const lastSyncText = useLastSyncText();
  const errorMessage = useSyncStatus((status) => status.errorMessage);
  const pendingRowCount = usePendingRowCount();
  const syncNow = useSyncNow();

  const { icon, tone } = STATE_MARKS[syncState];
  const { background, foreground } = TONE_COLORS[tone];
  const sentences = [
    pendingRowCount > 0 && translate('sync.waiting', { count: pendingRowCount }),
    pendingRowCount === 0 && syncState === 'offline' && translate('sync.offlineMessage'),
    syncState === 'failed' && errorMessage,
  ].filter(Boolean);

  return (
    <Card style={styles.card}>
      <View style={[styles.iconCircle, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={30} color={foreground} />
      </View>
      <Text variant="title" align="center" aria-live="polite">
        {translate(`sync.states.${syncState}`)}
      </Text>
      {sentences.length > 0 && (
        <Text color="textSecondary" align="center">
          {sentences.join(' ')}
        </Text>
      )}
      {lastSyncText !== null && (
        <Text variant="subhead" color="textSecondary" align="center">
          {translate('sync.lastSynced', { timeAgo: lastSyncText })}
        </Text>
      )}
      <Button
        variant="tonal"
        size="small"
        icon="sync"
        label={translate('sync.syncNow')}
        isBusy={syncNow.isPending}
        onPress={() => syncNow.mutate()}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACE.xs, padding: SPACE.xl },
  iconCircle: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.sm,
    borderRadius: CORNER_RADIUS.pill,
  },
  button: { marginTop: SPACE.md },
});
