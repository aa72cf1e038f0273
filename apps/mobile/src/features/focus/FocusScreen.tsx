import { isSessionActive } from '@longarc/core/sessions/timing';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/screen/Screen';
import { useActiveOrEndedSession } from '@/queries/activeSession';
import { useBreak } from '@/queries/breaks';
import type { SetupSource } from '@/queries/sessionSetup';
import { useDependencies } from '@/state/AppContext';

import { BreakView } from './BreakView';
import { FinishSheet } from './finish/FinishSheet';
import { FocusHeader } from './FocusHeader';
import { FocusSkeleton } from './FocusSkeleton';
import { ReadyView } from './ready/ReadyView';
import { SessionView } from './session/SessionView';
import { useLinkedStartPrompt } from './useLinkedStartPrompt';

/** Opened later than this after a break ended, Focus shows the set-up instead of the break. */
const BREAK_EXPIRY_MS = 15 * 60_000;

type FocusParams = Partial<Record<'taskId' | 'goalId' | 'presetId' | 'savedStartId', string>>;

/** The link's parameters only preselect: opening Focus never changes data. */
export function FocusScreen() {
  const { taskId, goalId, presetId, savedStartId } = useLocalSearchParams<FocusParams>();
  const linkedSource = { taskId, goalId, presetId, savedStartId };
  useLinkedStartPrompt();
  return (
    <Screen appearance="gradient">
      <FocusContent key={JSON.stringify(linkedSource)} linkedSource={linkedSource} />
    </Screen>
  );
}

function FocusContent({ linkedSource }: { linkedSource: SetupSource }) {
  const { clock } = useDependencies();
  const [openedAtMs] = useState(() => clock.now().getTime());
  const [source, setSource] = useState(linkedSource);
  const [lastActiveId, setLastActiveId] = useState<string | null>(null);
  const sessionQuery = useActiveOrEndedSession(lastActiveId);
  const breakQuery = useBreak();

  const session = sessionQuery.data;
  if (session && isSessionActive(session) && session.id !== lastActiveId) {
    setLastActiveId(session.id);
  }

  function dismissEndedSession() {
    setSource({ repeatsLastSession: true });
    setLastActiveId(null);
  }

  if (session) {
    return (
      <>
        <SessionView key={session.id} session={session} />
        {!isSessionActive(session) && (
          <FinishSheet session={session} onDismiss={dismissEndedSession} />
        )}
      </>
    );
  }
  return (
    <>
      <FocusHeader />
      <QueryView query={sessionQuery} skeleton={<FocusSkeleton />}>
        {() => (
          <QueryView query={breakQuery} skeleton={<FocusSkeleton />}>
            {(currentBreak) =>
              currentBreak && Date.parse(currentBreak.endsAt) + BREAK_EXPIRY_MS > openedAtMs ? (
                <BreakView currentBreak={currentBreak} />
              ) : (
                <ReadyView source={source} onChange={setSource} />
              )
            }
          </QueryView>
        )}
      </QueryView>
    </>
  );
}
