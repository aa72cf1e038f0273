import { isSessionActive } from '@longarc/core/sessions/timing';
import { Redirect, useLocalSearchParams } from 'expo-router';

import { MissingState } from '@/components/screen/MissingState';
import { UnloadedEditorScreen } from '@/components/screen/UnloadedEditorScreen';
import { ListSkeleton } from '@/components/Skeleton';
import { translate } from '@/i18n/translate';
import { useSessionSummary } from '@/queries/sessions';

import { SessionEditor } from './SessionEditor';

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
