import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { navigateBack } from '@/components/screen/navigateBack';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { ListSkeleton } from '@/components/Skeleton';
import { translate } from '@/i18n/translate';
import { useAssignmentNotices, useInvitationItems } from '@/queries/inbox';

import { TabHeader } from '../navigation/TabHeader';
import { InboxList } from './InboxList';

export function InboxScreen() {
  const invitationsQuery = useInvitationItems();
  const noticesQuery = useAssignmentNotices();
  const skeleton = (
    <ScrollContent>
      <ListSkeleton />
    </ScrollContent>
  );

  return (
    <Screen>
      <TabHeader title={translate('inbox.title')}>
        <IconButton icon="close" label={translate('common.actions.close')} onPress={navigateBack} />
      </TabHeader>
      <QueryView query={invitationsQuery} skeleton={skeleton}>
        {(invitationItems) => (
          <QueryView query={noticesQuery} skeleton={skeleton}>
            {(notices) => (
              <InboxList
                invitationItems={invitationItems}
                notices={notices}
                onEndReached={noticesQuery.loadMore}
              />
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
