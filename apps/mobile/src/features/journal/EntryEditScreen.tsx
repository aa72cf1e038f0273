import { parsePastDate } from '@longarc/core/review/journal';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentProps } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { EditorScreen } from '@/components/screen/EditorScreen';
import { CardSkeleton } from '@/components/Skeleton';
import { translate } from '@/i18n/translate';
import { useJournalEntry, useStoredDraft } from '@/queries/journal';
import { useToday } from '@/state/TodayContext';

import { EntryEditor } from './EntryEditor';

/** Starts an entry for today, or for the `date` parameter, which has a draft of its own. */
export function EntryCreateScreen() {
  const { today } = useToday();
  const requestedDate = parsePastDate(useLocalSearchParams().date, today);
  const draftKey = requestedDate ? `day.${requestedDate}` : 'new';
  const draftQuery = useStoredDraft(draftKey);

  const title = translate('journal.newEntry');
  if (!draftQuery.data) return <UnloadedEditor title={title} query={draftQuery} />;
  return (
    <EntryEditor
      key={draftKey}
      title={title}
      entry={{ type: 'daily', date: requestedDate ?? today }}
      draftKey={draftKey}
      storedDraft={draftQuery.data}
    />
  );
}

export function EntryEditScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entryQuery = useJournalEntry(id);
  const draftQuery = useStoredDraft(id);

  const title = translate('journal.editor.title');
  if (!draftQuery.data) return <UnloadedEditor title={title} query={draftQuery} />;
  if (!entryQuery.data) return <UnloadedEditor title={title} query={entryQuery} />;
  return (
    <EntryEditor
      key={id}
      title={title}
      entry={entryQuery.data}
      draftKey={id}
      storedDraft={draftQuery.data}
    />
  );
}

/** Shows that `query` is loading, has failed or has found no entry. */
function UnloadedEditor({
  title,
  query,
}: {
  title: string;
  query: ComponentProps<typeof QueryView>['query'];
}) {
  return (
    <EditorScreen title={title}>
      <QueryView query={query} skeleton={<CardSkeleton height={320} />}>
        {() => <EmptyState icon="book-outline" title={translate('common.errors.rowMissing')} />}
      </QueryView>
    </EditorScreen>
  );
}
