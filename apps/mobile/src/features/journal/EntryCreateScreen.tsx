import { parsePastDate } from '@longarc/core/review/journal';
import { useLocalSearchParams } from 'expo-router';

import { UnloadedEditorScreen } from '@/components/screen/UnloadedEditorScreen';
import { translate } from '@/i18n/translate';
import { useStoredDraft } from '@/queries/journal';
import { useToday } from '@/state/TodayContext';

import { EntryEditor } from './EntryEditor';
import { EntrySkeleton } from './EntrySkeleton';

/** Starts an entry for today, or for the `date` parameter, which has a draft of its own. */
export function EntryCreateScreen() {
  const { today } = useToday();
  const requestedDate = parsePastDate(useLocalSearchParams().date, today);
  const draftKey = requestedDate ? `day.${requestedDate}` : 'new';
  const draftQuery = useStoredDraft(draftKey);

  const title = translate('journal.newEntry');
  if (!draftQuery.data)
    return <UnloadedEditorScreen title={title} query={draftQuery} skeleton={<EntrySkeleton />} />;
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
