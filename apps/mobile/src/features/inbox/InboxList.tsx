import type { InboxItem } from '@longarc/core/rows/inboxItem';

import { EmptyState } from '@/components/EmptyState';
import { SectionHeader } from '@/components/lists/Section';
import { SectionedList } from '@/components/lists/SectionedList';
import { ScrollContent } from '@/components/screen/ScrollContent';
import type { AssignmentNotice } from '@/data/repositories/inbox';
import { translate } from '@/i18n/translate';
import { useMarkAllItemsRead, useUnreadCount } from '@/queries/inbox';

import { useSyncRefreshControl } from '../sync/useSyncRefreshControl';
import { AssignmentItem, NOTICE_TEXT_INSET } from './AssignmentItem';
import { InvitationList } from './InvitationList';

interface InboxListProps {
  invitationItems: InboxItem[];
  notices: AssignmentNotice[];
  onEndReached: () => void;
}

export function InboxList({ invitationItems, notices, onEndReached }: InboxListProps) {
  const refreshControl = useSyncRefreshControl();
  const { data: unreadCount } = useUnreadCount();
  const markAllItemsRead = useMarkAllItemsRead();

  if (invitationItems.length === 0 && notices.length === 0) {
    return (
      <ScrollContent refreshControl={refreshControl}>
        <EmptyState
          icon="file-tray-outline"
          title={translate('inbox.emptyTitle')}
          message={translate('inbox.emptyMessage')}
        />
      </ScrollContent>
    );
  }

  const markAllAction = unreadCount
    ? { label: translate('inbox.markAllRead'), onPress: () => markAllItemsRead.mutate() }
    : undefined;
  const invitationSection = (
    <>
      <SectionHeader
        title={translate('inbox.invitations.title')}
        action={notices.length === 0 ? markAllAction : undefined}
      />
      <InvitationList items={invitationItems} />
    </>
  );
  return (
    <SectionedList
      items={notices}
      header={invitationItems.length > 0 ? invitationSection : undefined}
      getSectionKey={({ kind }) => kind}
      renderSectionHeader={() => (
        <SectionHeader title={translate('inbox.assignments.title')} action={markAllAction} />
      )}
      renderRow={(notice) => <AssignmentItem key={notice.id} notice={notice} />}
      separatorInset={NOTICE_TEXT_INSET}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
    />
  );
}
