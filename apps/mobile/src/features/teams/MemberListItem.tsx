import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/lists/ListRow';
import { requestConfirmation } from '@/components/overlays/dialogs';
import { showToast } from '@/components/overlays/toasts';
import { SPACE } from '@/components/theme/tokens';
import type { MemberSummary } from '@/data/repositories/teams';
import { joinDetails } from '@/i18n/text';
import { translate } from '@/i18n/translate';
import { useRemoveMember } from '@/queries/teams';
import { useAccount } from '@/state/AccountContext';

import { formatMemberName, formatWorkload } from './memberText';
import { RequestSpinner } from './RequestSpinner';

export function MemberListItem({
  member,
  teamOwnerId,
}: {
  member: MemberSummary;
  teamOwnerId: string;
}) {
  const { userId } = useAccount();
  const canRemove = userId === teamOwnerId && member.userId !== userId;
  return (
    <ListRow
      title={formatMemberName(member, userId)}
      subtitle={joinDetails([translate(`teams.roles.${member.role}`), formatWorkload(member)])}
      leading={<Avatar name={member.displayName} size={32} />}
      trailing={canRemove && <RemoveMemberButton member={member} />}
      style={styles.row}
    />
  );
}

function RemoveMemberButton({ member }: { member: MemberSummary }) {
  const name = member.displayName;
  const removeMember = useRemoveMember(() =>
    showToast(translate('teams.member.removed', { name })),
  );
  if (removeMember.isPending) return <RequestSpinner />;

  function confirmRemoval() {
    requestConfirmation({
      title: translate('teams.member.removeTitle', { name }),
      message: translate('teams.member.removeMessage'),
      confirmLabel: translate('teams.member.removeConfirm'),
      isDestructive: true,
      onConfirm: () => removeMember.mutate(member),
    });
  }

  return (
    <IconButton
      variant="plain"
      icon="remove-circle-outline"
      label={translate('teams.member.remove', { name })}
      onPress={confirmRemoval}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingVertical: SPACE.sm, paddingRight: SPACE.xs },
});
