import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { requestConfirmation } from '@/components/overlays/dialogs';
import { MenuSheet } from '@/components/overlays/MenuSheet';
import { showToast } from '@/components/overlays/toasts';
import { navigateBack } from '@/components/screen/navigateBack';
import type { TeamDetail } from '@/data/repositories/teams';
import { translate } from '@/i18n/translate';
import { useDeleteTeam, useLeaveTeam } from '@/queries/teams';
import { useAccount } from '@/state/AccountContext';

import { RequestSpinner } from './RequestSpinner';
import { TeamFormSheet } from './TeamFormSheet';

export function TeamMenuButton({ team }: { team: TeamDetail }) {
  const teamName = team.name;
  const { userId } = useAccount();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'form' | null>(null);

  function closeScreen(message: string) {
    // The user may have gone elsewhere during a slow request.
    if (navigation.isFocused()) navigateBack();
    showToast(message);
  }
  const leaveTeam = useLeaveTeam(() => closeScreen(translate('teams.leave.done', { teamName })));
  const deleteTeam = useDeleteTeam(() => closeScreen(translate('teams.delete.done')));

  function confirmLeaving() {
    requestConfirmation({
      title: translate('teams.leave.title', { teamName }),
      message: describeLeaving(team, userId),
      confirmLabel: translate('teams.menu.leave'),
      isDestructive: true,
      onConfirm: () => leaveTeam.mutate(team.id),
    });
  }

  function confirmDeletion() {
    requestConfirmation({
      title: translate('teams.delete.title', { teamName }),
      message: translate('teams.delete.message'),
      confirmLabel: translate('teams.menu.delete'),
      isDestructive: true,
      onConfirm: () => deleteTeam.mutate(team.id),
    });
  }

  if (leaveTeam.isPending || deleteTeam.isPending) return <RequestSpinner />;
  const isOwner = team.ownerId === userId;
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={translate('teams.menu.label')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'form' && <TeamFormSheet team={team} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'menu' && (
        <MenuSheet
          title={teamName}
          items={[
            isOwner && {
              label: translate('teams.menu.rename'),
              icon: 'create-outline',
              onPress: () => setOpenSheet('form'),
            },
            { label: translate('teams.menu.leave'), icon: 'exit-outline', onPress: confirmLeaving },
            isOwner && {
              label: translate('teams.menu.delete'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: confirmDeletion,
            },
          ]}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

function describeLeaving(team: TeamDetail, userId: string): string {
  const successor = team.members.find((member) => member.userId !== userId);
  if (!successor) return translate('teams.leave.lastMemberMessage');

  const message = translate('teams.leave.message');
  if (team.ownerId !== userId) return message;
  return `${translate('teams.leave.successorMessage', { name: successor.displayName })} ${message}`;
}
