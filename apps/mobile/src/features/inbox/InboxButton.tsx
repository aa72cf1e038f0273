import { router } from 'expo-router';

import { IconButton } from '@/components/IconButton';
import { translate } from '@/i18n/translate';
import { useUnreadCount } from '@/queries/inbox';

export function InboxButton() {
  const { data: unreadCount = 0 } = useUnreadCount();
  return (
    <IconButton
      icon="file-tray-outline"
      label={
        unreadCount > 0 ? translate('inbox.unreadLabel', { unreadCount }) : translate('inbox.title')
      }
      badgeCount={unreadCount}
      onPress={() => router.navigate('/inbox')}
    />
  );
}
