import { ScreenList } from '@/components/lists/ScreenList';
import { SectionHeader } from '@/components/lists/Section';
import { requestConfirmation } from '@/components/overlays/dialogs';
import { QueryView } from '@/components/QueryView';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { Screen } from '@/components/screen/Screen';
import { CardSkeleton } from '@/components/Skeleton';
import { translate } from '@/i18n/translate';
import {
  useClearRejectedChanges,
  useRejectedChangeCount,
  useRejectedChanges,
} from '@/queries/unsyncedChanges';

import { RejectedChangeCard } from './RejectedChangeCard';
import { SyncStatusCard } from './SyncStatusCard';

export function SyncScreen() {
  const changesQuery = useRejectedChanges();
  const rejectedCount = useRejectedChangeCount();
  return (
    <Screen>
      <NavigationBar title={translate('sync.title')} />
      <ScreenList
        data={changesQuery.data}
        keyExtractor={({ sequence }) => String(sequence)}
        renderItem={({ item }) => <RejectedChangeCard change={item} />}
        onEndReached={changesQuery.loadMore}
        ListHeaderComponent={
          <>
            <SyncStatusCard />
            {rejectedCount > 0 && <RejectedChangesHeader canDismissAll={rejectedCount > 1} />}
          </>
        }
        ListEmptyComponent={
          <QueryView
            query={changesQuery}
            skeleton={rejectedCount > 0 && <CardSkeleton height={150} />}
          >
            {() => null}
          </QueryView>
        }
      />
    </Screen>
  );
}

function RejectedChangesHeader({ canDismissAll }: { canDismissAll: boolean }) {
  const clearChanges = useClearRejectedChanges();
  const label = translate('sync.rejected.dismissAll');

  function confirmDismissal() {
    requestConfirmation({
      title: translate('sync.rejected.dismissAllTitle'),
      message: translate('sync.rejected.dismissAllMessage'),
      confirmLabel: label,
      isDestructive: true,
      onConfirm: () => clearChanges.mutate(),
    });
  }

  return (
    <SectionHeader
      title={translate('sync.rejected.title')}
      action={canDismissAll ? { label, onPress: confirmDismissal } : undefined}
    />
  );
}
