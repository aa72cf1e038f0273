import type { Invitation } from '@longarc/core/rows/team';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/lists/ListRow';
import { MenuSheet } from '@/components/overlays/MenuSheet';
import { showToast } from '@/components/overlays/toasts';
import { createStyleHook } from '@/components/theme/ThemeProvider';
import { translate } from '@/i18n/translate';
import { useSendInvitation, useWithdrawInvitation } from '@/queries/teams';

import { RequestSpinner } from './RequestSpinner';
import { showInvitationResult } from './showInvitationResult';
import { useInvitationExpiry } from './useInvitationExpiry';

export function SentInvitationItem({ invitation }: { invitation: Invitation }) {
  const styles = useStyles();
  const { status, remainingDayCount } = useInvitationExpiry(invitation);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const sendInvitation = useSendInvitation({ onSuccess: showInvitationResult });
  const withdrawInvitation = useWithdrawInvitation(() =>
    showToast(translate('teams.invitations.withdrawn')),
  );
  const { id, email } = invitation;
  const resendAction = {
    label: translate('teams.invitations.resend'),
    onPress: () => sendInvitation.mutate(invitation),
  };

  return (
    <View style={styles.item}>
      <ListRow
        title={email}
        subtitle={formatStatus(status, remainingDayCount)}
        leading={
          <View style={styles.icon}>
            <Icon name="mail-outline" size={17} color="textSecondary" />
          </View>
        }
        trailing={null}
        onPress={() => setIsMenuOpen(true)}
        style={styles.row}
      />
      {sendInvitation.isPending || withdrawInvitation.isPending ? (
        <RequestSpinner />
      ) : (
        <Button
          variant="plain"
          size="small"
          aria-label={translate('teams.invitations.resendTo', { email })}
          {...resendAction}
        />
      )}
      {isMenuOpen && (
        <MenuSheet
          title={email}
          items={[
            { ...resendAction, icon: 'paper-plane-outline' },
            {
              label: translate(
                status === 'pending' ? 'teams.invitations.withdraw' : 'teams.invitations.clear',
              ),
              icon: 'close-circle-outline',
              isDestructive: true,
              onPress: () => withdrawInvitation.mutate(id),
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

function formatStatus(status: Invitation['status'], remainingDayCount: number): string {
  if (status === 'declined' || status === 'expired')
    return translate(`teams.invitations.${status}`);
  if (remainingDayCount === 0) return translate('teams.invitations.expiresToday');
  return translate('teams.invitations.expiresIn', { count: remainingDayCount });
}

const useStyles = createStyleHook(({ colors }) => ({
  item: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1, paddingRight: 0 },
  icon: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.fill,
  },
}));
