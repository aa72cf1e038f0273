import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme/tokens';
import { Touchable } from '@/components/Touchable';
import { translate } from '@/i18n/translate';
import { useProfile } from '@/queries/profile';

import { useLastSyncText } from '../sync/useLastSyncText';

export function ProfileCard() {
  const { displayName, email } = useProfile();
  const timeAgo = useLastSyncText();
  const detailLines = timeAgo ? [email, translate('sync.syncedAgo', { timeAgo })] : [email];
  return (
    <Touchable
      aria-label={[translate('settings.profile.title'), displayName, ...detailLines].join(', ')}
      onPress={() => router.navigate('/settings/profile')}
    >
      <Card style={styles.card}>
        <Avatar name={displayName} size={46} />
        <View style={styles.labels}>
          <Text variant="headline" numberOfLines={1}>
            {displayName}
          </Text>
          {detailLines.map((line) => (
            <Text key={line} variant="caption" color="textSecondary" numberOfLines={1}>
              {line}
            </Text>
          ))}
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
