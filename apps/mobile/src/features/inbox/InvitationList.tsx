import type { InboxItem } from '@longarc/core/rows/inboxItem';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { CardSkeleton } from '@/components/Skeleton';
import { SPACE } from '@/components/theme/tokens';
import { translate } from '@/i18n/translate';
import { useInboxInvitations } from '@/queries/inbox';
import { useProfile } from '@/queries/profile';
import { useSyncStatus } from '@/state/AccountContext';

import { ConfirmEmailSheet } from '../account/ConfirmEmailSheet';
import { InvitationCard } from './InvitationCard';
import { ReceivedInvitation } from './ReceivedInvitation';

export function InvitationList({ items }: { items: InboxItem[] }) {
  const { emailVerified } = useProfile();
  const isOffline = useSyncStatus((status) => status.isOffline);
  const { data: invitations, isFetching, refetch } = useInboxInvitations();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);

  function renderItem({ refId, read }: InboxItem) {
    if (!emailVerified) {
      return (
        <InvitationCard message={translate('inbox.invitations.confirmMessage')} isRead={read}>
          <Button
            size="small"
            label={translate('inbox.invitations.confirm')}
            onPress={() => setIsConfirmationOpen(true)}
          />
        </InvitationCard>
      );
    }
    const invitation = invitations?.find((candidate) => candidate.refId === refId);
    if (invitation) return <ReceivedInvitation invitation={invitation} isRead={read} />;
    if (isOffline)
      return (
        <InvitationCard message={translate('inbox.invitations.offlineMessage')} isRead={read} />
      );
    if (isFetching) return <CardSkeleton height={136} />;
    return (
      <InvitationCard message={translate('inbox.invitations.loadFailedMessage')} isRead={read}>
        <Button
          size="small"
          variant="secondary"
          label={translate('common.actions.retry')}
          onPress={refetch}
        />
      </InvitationCard>
    );
  }

  return (
    <View style={styles.list}>
      {items.map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {isConfirmationOpen && <ConfirmEmailSheet onClose={() => setIsConfirmationOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.md } });
