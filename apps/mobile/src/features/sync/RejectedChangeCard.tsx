import { listRowTexts } from '@longarc/core/sync/rowText';
import { setStringAsync } from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { showToast } from '@/components/overlays/toasts';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme/tokens';
import type { RejectedChange } from '@/data/repositories/rejectedChanges';
import { formatTimeAgo } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';
import { translate } from '@/i18n/translate';
import { useDismissRejectedChange } from '@/queries/unsyncedChanges';
import { useDependencies } from '@/state/AppContext';
import { useToday } from '@/state/TodayContext';

export function RejectedChangeCard({ change }: { change: RejectedChange }) {
  const { clock } = useDependencies();
  const { timeZone } = useToday();
  const dismissChange = useDismissRejectedChange();

  const kind = translate(`sync.rowKinds.${change.table}`);
  const texts = listRowTexts(change.row);
  const hasText = texts.length > 0;
  const [title = kind, body] = texts;

  async function copyText() {
    await setStringAsync(texts.join('\n\n'));
    showToast(translate('sync.rejected.copied'));
  }

  return (
    <Card style={styles.card}>
      <Text variant="caption" color="textSecondary">
        {joinDetails([hasText && kind, formatTimeAgo(change.rejectedAt, clock.now(), timeZone)])}
      </Text>
      <Text weight="bold" numberOfLines={3}>
        {title}
      </Text>
      {body !== undefined && (
        <Text variant="subhead" color="textSecondary" numberOfLines={3}>
          {body}
        </Text>
      )}
      <View style={styles.reason}>
        <Icon name="alert-circle" size={18} color="warning" />
        <Text variant="subhead" color="warning" style={styles.reasonText}>
          {change.message}
        </Text>
      </View>
      <View style={styles.buttons}>
        {hasText && (
          <Button
            variant="tonal"
            size="small"
            icon="copy-outline"
            label={translate('sync.rejected.copy')}
            aria-label={translate('sync.rejected.copyLabel', { title })}
            onPress={copyText}
          />
        )}
        <Button
          variant="secondary"
          size="small"
          label={translate('common.actions.dismiss')}
          aria-label={translate('sync.rejected.dismissLabel', { title })}
          onPress={() => dismissChange.mutate(change)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, marginBottom: SPACE.md },
  reason: { flexDirection: 'row', gap: 6, marginTop: SPACE.xs },
  reasonText: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, marginTop: SPACE.sm },
});
