import { isSessionActive } from '@longarc/core/sessions/timing';
import { Redirect, useLocalSearchParams } from 'expo-router';

import { UnloadedEditorScreen } from '@/components/screen/UnloadedEditorScreen';
import { MissingState } from '@/components/screen/MissingState';
import { ListSkeleton } from '@/components/Skeleton';
import { translate } from '@/i18n/translate';
import { useSessionSummary } from '@/queries/sessions';

import { SessionEditor } from './SessionEditor';

export function SessionCreateScreen() {
  const { goalId } = useLocalSearchParams<{ goalId?: string }>();
  return <SessionEditor session={null} initialGoalId={goalId} />;
}

export function SessionEditScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const sessionQuery = useSessionSummary(id);
  const session = sessionQuery.data;

  if (session && isSessionActive(session)) return <Redirect href="/focus" />;
  if (session) return <SessionEditor key={id} session={session} />;
  return (
    <UnloadedEditorScreen
      title={translate('history.editor.title')}
      query={sessionQuery}
      skeleton={<ListSkeleton rowCount={5} />}
    >
      <MissingState
        icon="time-outline"
        title={translate('history.editor.missingTitle')}
        message={translate('history.editor.missingMessage')}
      />
    </UnloadedEditorScreen>
  );
}
