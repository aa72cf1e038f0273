import type { InboxInvitation } from '@longarc/core/api/inbox';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { playHaptic } from '@/components/haptics';
import { showToast } from '@/components/overlays/toasts';
import { SPACE } from '@/components/theme/tokens';
import { translate } from '@/i18n/translate';
import { useAnswerInvitation } from '@/queries/inbox';

import { useInvitationExpiry } from '../teams/useInvitationExpiry';
import { InvitationCard } from './InvitationCard';

export function ReceivedInvitation({
  invitation,
  isRead,
}: {
  invitation: InboxInvitation;
  isRead: boolean;
}) {
  const teamName = invitation.teamName ?? '';
  const senderName = invitation.senderName ?? '';
  const { status, remainingDayCount } = useInvitationExpiry(invitation);
  const isExpired = status === 'expired';
  const acceptInvitation = useAnswerInvitation('accept', () => {
    playHaptic('success');
    showToast(translate('inbox.invitations.joined', { teamName }));
  });
  const declineInvitation = useAnswerInvitation('decline', () => {
    if (!isExpired) showToast(translate('inbox.invitations.declined'));
  });

  function getMessage() {
    if (isExpired) return translate('inbox.invitations.expired', { senderName });
    if (remainingDayCount === 0) return translate('inbox.invitations.expiresToday', { senderName });
    return translate('inbox.invitations.expiresIn', { senderName, count: remainingDayCount });
  }

  return (
    <InvitationCard teamName={teamName} message={getMessage()} isRead={isRead}>
      <View style={styles.buttons}>
        <Button
          size="small"
          variant="secondary"
          label={translate(isExpired ? 'common.actions.dismiss' : 'inbox.invitations.decline')}
          isBusy={declineInvitation.isPending}
          disabled={acceptInvitation.isPending}
          onPress={() => declineInvitation.mutate(invitation.refId)}
          style={styles.button}
        />
        {!isExpired && (
          <Button
            size="small"
            label={translate('inbox.invitations.accept')}
            isBusy={acceptInvitation.isPending}
            disabled={declineInvitation.isPending}
            onPress={() => acceptInvitation.mutate(invitation.refId)}
            style={styles.button}
          />
        )}
      </View>
    </InvitationCard>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1 },
});
