import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme/tokens';
import { translate } from '@/i18n/translate';

const TERMS = [
  { topic: 'what', icon: 'heart-outline' },
  { topic: 'why', icon: 'leaf-outline' },
  { topic: 'where', icon: 'cloud-outline' },
  { topic: 'control', icon: 'lock-closed-outline' },
] as const;

/** What is read, why, and where it goes. */
export function HealthTerms() {
  return (
    <Card style={styles.card}>
      {TERMS.map(({ topic, icon }) => (
        <View key={topic} accessible style={styles.term}>
          <Icon name={icon} size={22} color="primary" />
          <View style={styles.texts}>
            <Text variant="subhead" weight="bold">
              {translate(`health.terms.${topic}.title`)}
            </Text>
            <Text variant="subhead" color="textSecondary">
              {translate(`health.terms.${topic}.text`)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  term: { flexDirection: 'row', gap: 14 },
  texts: { flex: 1 },
});
