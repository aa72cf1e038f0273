import { ListRow } from '@/components/lists/ListRow';
import { translate } from '@/i18n/translate';
import type { NotificationAccess } from '@/platform/notificationPermissions';
import { useRequestNotificationAccess } from '@/queries/notificationAccess';
import { useDependencies } from '@/state/AppContext';

/** Leads to the next permission to grant. Once `permission` is granted, that is the one for exact alarms. */
export function MissingAccessRow({ permission }: Pick<NotificationAccess, 'permission'>) {
  const { notificationPermissions } = useDependencies();
  const requestAccess = useRequestNotificationAccess();

  switch (permission) {
    case 'undetermined':
      return (
        <ListRow
          icon="notifications-outline"
          titleColor="primary"
          title={translate('notifications.settings.allow')}
          subtitle={translate('notifications.settings.allowReason')}
          onPress={() => requestAccess.mutate()}
        />
      );
    case 'denied':
      return (
        <ListRow
          icon="notifications-off-outline"
          titleColor="primary"
          title={translate('notifications.settings.openSystemSettings')}
          onPress={notificationPermissions.openSettings}
        />
      );
    case 'granted':
      return (
        <ListRow
          icon="alarm-outline"
          titleColor="primary"
          title={translate('notifications.settings.exactAlarm')}
          subtitle={translate('notifications.settings.exactAlarmReason')}
          onPress={notificationPermissions.openExactAlarmSettings}
        />
      );
  }
}
