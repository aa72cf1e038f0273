import { ListRow } from '@/components/lists/ListRow';
import { requestConfirmation } from '@/components/overlays/dialogs';
import { translate } from '@/i18n/translate';
import { useSignOut } from '@/queries/signOut';
import { usePendingRowCount, useRejectedChangeCount } from '@/queries/unsyncedChanges';

export function SignOutRow() {
  const signOut = useSignOut();
  const unsyncedCount = usePendingRowCount() + useRejectedChangeCount();

  function confirmSignOut() {
    requestConfirmation({
      ...buildConfirmationText(unsyncedCount),
      cancelLabel: translate('settings.signOut.cancel'),
      onConfirm: () => signOut.mutate(),
    });
  }

  return (
    <ListRow
      icon="log-out-outline"
      iconColor="primary"
      title={translate('settings.signOut.label')}
      trailing={null}
      onPress={confirmSignOut}
    />
  );
}

function buildConfirmationText(count: number) {
  if (count === 0) {
    return {
      title: translate('settings.signOut.title'),
      message: translate('settings.signOut.message'),
      confirmLabel: translate('settings.signOut.label'),
    };
  }
  return {
    title: translate('settings.signOut.unsyncedTitle', { count }),
    message: translate('settings.signOut.unsyncedMessage', { count }),
    confirmLabel: translate('settings.signOut.confirmUnsynced'),
    isDestructive: true,
  };
}
