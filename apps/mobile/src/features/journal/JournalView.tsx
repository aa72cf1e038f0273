import { router, useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/forms/SearchField';
import { IconButton } from '@/components/IconButton';
import { ScreenList } from '@/components/lists/ScreenList';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/screen/Screen';
import { CardSkeleton } from '@/components/Skeleton';
import { SPACE } from '@/components/theme/tokens';
import { useBackButton } from '@/hooks/useBackButton';
import { formatDate } from '@/i18n/dates';
import { translate } from '@/i18n/translate';
import { useDeleteJournalEntry, useJournalEntries } from '@/queries/journal';
import { useToday } from '@/state/TodayContext';

import { TabHeader } from '../navigation/TabHeader';
import { useSyncRefreshControl } from '../sync/useSyncRefreshControl';
import { JournalEntryCard } from './JournalEntryCard';
import { RatingTrendCard } from './RatingTrendCard';

const openNewEntry = () => router.navigate('/journal/new');

export function JournalView({ viewSwitcher }: { viewSwitcher: ReactNode }) {
  const { today } = useToday();
  /** Null while the search field is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const searchTerm = searchText?.trim() ?? '';
  const isSearching = searchText !== null;
  const entriesQuery = useJournalEntries(searchTerm);
  const { mutate: deleteEntry } = useDeleteJournalEntry();
  const refreshControl = useSyncRefreshControl();
  useBackButton(() => setSearchText(null), useIsFocused() && isSearching);

  return (
    <Screen>
      <TabHeader title={translate('common.tabs.review')} overline={formatDate(today, 'monthYear')}>
        <IconButton
          icon={isSearching ? 'close' : 'search'}
          label={translate(isSearching ? 'common.actions.closeSearch' : 'journal.search')}
          onPress={() => setSearchText(isSearching ? null : '')}
        />
        <IconButton
          icon="create-outline"
          label={translate('journal.newEntry')}
          onPress={openNewEntry}
        />
      </TabHeader>
      {isSearching && (
        <View style={styles.search}>
          <SearchField
            autoFocus
            label={translate('journal.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      <ScreenList
        data={entriesQuery.data}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => (
          <JournalEntryCard entry={item} searchTerm={searchTerm} onDelete={deleteEntry} />
        )}
        ListHeaderComponent={
          isSearching ? null : (
            <View>
              {viewSwitcher}
              <RatingTrendCard />
            </View>
          )
        }
        ListEmptyComponent={
          <QueryView query={entriesQuery} skeleton={<JournalSkeleton />}>
            {() => <EmptyJournal searchTerm={searchTerm} />}
          </QueryView>
        }
        onEndReached={entriesQuery.loadMore}
        refreshControl={refreshControl}
      />
    </Screen>
  );
}

function JournalSkeleton() {
  return (
    <View style={styles.skeleton}>
      <CardSkeleton height={166} />
      <CardSkeleton height={124} />
      <CardSkeleton height={124} />
    </View>
  );
}

function EmptyJournal({ searchTerm }: { searchTerm: string }) {
  if (searchTerm !== '') {
    return (
      <EmptyState
        icon="search-outline"
        title={translate('common.noMatches', { searchTerm })}
        message={translate('journal.noResults')}
      />
    );
  }
  return (
    <EmptyState
      icon="book-outline"
      title={translate('journal.empty.title')}
      message={translate('journal.empty.message')}
    >
      <Button size="small" label={translate('journal.empty.action')} onPress={openNewEntry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
  skeleton: { gap: SPACE.md, marginTop: SPACE.md },
});
