import { useState } from 'react';
import { useController } from 'react-hook-form';

import { FormError } from '@/components/forms/FormError';
import { FormTextField } from '@/components/forms/TextField';
import { ActionRow } from '@/components/lists/ActionRow';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { EditorScreen } from '@/components/screen/EditorScreen';
import type { SessionSummary } from '@/data/repositories/sessionSummaries';
import { translate } from '@/i18n/translate';
import { useDeleteSession } from '@/queries/sessions';

import { SessionLinkFields } from '../focus/SessionLinkFields';
import { NewSavedStartSheet } from '../presets/NewSavedStartSheet';
import { EnergySection } from './EnergySection';
import { PeriodFields } from './PeriodFields';
import { PeriodSummary } from './PeriodSummary';
import { useSessionForm } from './useSessionForm';

interface SessionEditorProps {
  /** Null adds a past session. */
  session: SessionSummary | null;
  initialGoalId?: string;
}

export function SessionEditor({ session, initialGoalId }: SessionEditorProps) {
  const { form, submitForm, closeEditor } = useSessionForm(session, initialGoalId ?? null);
  const { control, formState } = form;
  const periodField = useController({ control, name: 'period' }).field;
  const linksField = useController({ control, name: 'links' }).field;
  const energyField = useController({ control, name: 'energy' }).field;

  return (
    <EditorScreen
      title={translate(session ? 'history.editor.title' : 'history.editor.newTitle')}
      onSave={submitForm}
      isSaving={formState.isSubmitting}
    >
      <FormError control={control} />
      <PeriodSummary period={periodField.value} session={session} onChange={periodField.onChange} />
      <PeriodFields
        period={periodField.value}
        error={formState.errors.period?.message}
        hasPauses={Boolean(session?.pausedTotalSec)}
        onChange={periodField.onChange}
      />
      <SessionLinkFields links={linksField.value} onChange={linksField.onChange} />
      <EnergySection
        title={translate('history.editor.energy')}
        value={energyField.value}
        onChange={energyField.onChange}
      />
      <FormTextField control={control} name="note" label={translate('history.note')} multiline />
      {session && <SessionActions session={session} onDelete={closeEditor} />}
    </EditorScreen>
  );
}

function SessionActions({ session, onDelete }: { session: SessionSummary; onDelete: () => void }) {
  const deleteSession = useDeleteSession(translate('history.deleted'));
  const [isSavedStartFormOpen, setIsSavedStartFormOpen] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          icon="bookmark-outline"
          title={translate('history.editor.saveAsStart')}
          onPress={() => setIsSavedStartFormOpen(true)}
        />
        <ActionRow
          icon="trash-outline"
          title={translate('history.editor.delete')}
          isDestructive
          onPress={() => {
            deleteSession.mutate(session.id);
            onDelete();
          }}
        />
      </ListGroup>
      {isSavedStartFormOpen && (
        <NewSavedStartSheet selection={session} onClose={() => setIsSavedStartFormOpen(false)} />
      )}
    </>
  );
}
