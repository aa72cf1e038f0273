import { useLocalSearchParams } from 'expo-router';

import { EmptyState } from '@/components/EmptyState';
import { UnloadedEditorScreen } from '@/components/screen/UnloadedEditorScreen';
import { translate } from '@/i18n/translate';
import { useJournalEntry, useStoredDraft } from '@/queries/journal';

import { EntryEditor } from './EntryEditor';
import { EntrySkeleton } from './EntrySkeleton';

export function EntryEditScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entryQuery = useJournalEntry(id);
  const draftQuery = useStoredDraft(id);

  const title = translate('journal.editor.title');
  if (!draftQuery.data)
    return <UnloadedEditorScreen title={title} query={draftQuery} skeleton={<EntrySkeleton />} />;
  if (!entryQuery.data) {
    return (
      <UnloadedEditorScreen title={title} query={entryQuery} skeleton={<EntrySkeleton />}>
        <EmptyState icon="book-outline" title={translate('common.errors.rowMissing')} />
      </UnloadedEditorScreen>
    );
  }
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
