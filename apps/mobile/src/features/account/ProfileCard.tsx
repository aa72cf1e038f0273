import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme/tokens';
import { Touchable } from '@/components/Touchable';
import { joinDetails } from '@/i18n/text';
import { translate } from '@/i18n/translate';
import { useProfile } from '@/queries/profile';

import { useLastSyncText } from '../sync/useSyncState';

const NO_BREAK_SPACE = '\u00A0';

export function ProfileCard() {
  const { displayName, email } = useProfile();
  const timeAgo = useLastSyncText();
  const syncText = timeAgo && translate('sync.syncedAgo', { timeAgo });
  // After a long address, the sync text wraps as a whole.
  const details = joinDetails([email, syncText?.replaceAll(' ', NO_BREAK_SPACE)]);
  return (
    <Touchable
      aria-label={[translate('settings.profile.title'), displayName, details].join(', ')}
      onPress={() => router.navigate('/settings/profile')}
    >
      <Card style={styles.card}>
        <Avatar name={displayName} size={46} />
        <View style={styles.labels}>
          <Text variant="headline" numberOfLines={1}>
            {displayName}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {details}
          </Text>
        </View>
        <Icon name="chevron-forward" size={16} color="outline" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingRight: 14 },
  labels: { flex: 1 },
});
