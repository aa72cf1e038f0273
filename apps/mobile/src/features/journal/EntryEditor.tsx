import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { PastDateSheet } from '@/components/overlays/PastDateSheet';
import { EditorScreen } from '@/components/screen/EditorScreen';
import { useDiscardGuard } from '@/components/screen/useDiscardGuard';
import { translate } from '@/i18n/translate';
import { useDeleteJournalEntry } from '@/queries/journal';
import { useToday } from '@/state/TodayContext';

import { DayActivitySection } from './DayActivitySection';
import { EntryFields } from './EntryFields';
import { formatEntryDate } from './journalText';
import { useEntryForm, type EntryFormOptions } from './useEntryForm';

export function EntryEditor({ title, ...options }: EntryFormOptions & { title: string }) {
  const { today } = useToday();
  // Leaving asks nothing, because the draft is kept.
  const closeEditor = useDiscardGuard(false);
  const form = useEntryForm(options, closeEditor);
  const deleteEntry = useDeleteJournalEntry();
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);

  const { id, type, deleted } = options.entry;
  const { date } = form.values;
  const isDaily = type === 'daily';
  return (
    <EditorScreen title={title} onSave={form.submitForm} isSaving={form.isSaving}>
      {deleted && deleteEntry.isIdle && (
        <Banner message={translate('journal.editor.deletedElsewhere')} />
      )}
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          title={translate(isDaily ? 'journal.editor.day' : 'journal.editor.week')}
          value={formatEntryDate({ type, date }, today)}
          onPress={isDaily ? () => setIsDateSheetOpen(true) : undefined}
        />
      </ListGroup>
      <EntryFields form={form} />
      {isDaily && <DayActivitySection date={date} />}
      {id !== undefined && (
        <Button
          variant="destructive"
          label={translate('journal.editor.delete')}
          onPress={() => deleteEntry.mutate(id, { onSuccess: closeEditor })}
        />
      )}
      {isDateSheetOpen && (
        <PastDateSheet
          title={translate('journal.editor.day')}
          value={date}
          today={today}
          onSelect={(selectedDate) => form.updateValues({ date: selectedDate })}
          onClose={() => setIsDateSheetOpen(false)}
        />
      )}
    </EditorScreen>
  );
}
