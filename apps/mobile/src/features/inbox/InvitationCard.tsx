import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme/tokens';
import { translate } from '@/i18n/translate';

import { TeamIcon } from '../teams/TeamIcon';
import { UnreadDot } from './UnreadDot';

interface InvitationCardProps {
  teamName?: string;
  message: string;
  isRead: boolean;
  /** Buttons. */
  children?: ReactNode;
}

export function InvitationCard({ teamName, message, isRead, children }: InvitationCardProps) {
  return (
    <Card style={styles.card}>
      <View accessible style={styles.summary}>
        <TeamIcon size={46} />
        <View style={styles.labels}>
          <Text variant="headline" numberOfLines={3}>
            {teamName ?? translate('inbox.invitations.unnamedTitle')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        </View>
        {!isRead && <UnreadDot />}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  labels: { flex: 1 },
});
