import type { FocusSession } from '@longarc/core/rows/focusSession';
import { calculateFocusedSec } from '@longarc/core/sessions/timing';
import { useEffect, useState } from 'react';

import { Button } from '@/components/Button';
import { playHaptic } from '@/components/haptics';
import { translate } from '@/i18n/translate';
import { useSessionAction } from '@/queries/activeSession';
import { useDependencies } from '@/state/AppContext';

import { ButtonPair } from '../ButtonPair';
import { usePauseToggle } from '../usePauseToggle';

const DOUBLE_TAP_MS = 400;
const NEW_SESSION_SEC = 3;

export function SessionControls({ session }: { session: FocusSession }) {
  const pauseToggle = usePauseToggle(session);
  const sessionAction = useSessionAction();
  // These buttons appear where Start was, so the second tap of a double tap would land on them.
  const hasJustStarted = useHasJustStarted(session);

  return (
    <ButtonPair>
      <Button {...pauseToggle} disabled={hasJustStarted} />
      <Button
        variant="secondary"
        icon="checkmark"
        label={translate('focus.finish')}
        disabled={hasJustStarted}
        onPress={() => {
          playHaptic('success');
          sessionAction.mutate({ id: session.id, action: 'finish' });
        }}
      />
    </ButtonPair>
  );
}

function useHasJustStarted(session: FocusSession): boolean {
  const { clock } = useDependencies();
  const [hasJustStarted, setHasJustStarted] = useState(
    () => calculateFocusedSec(session, clock.now()) < NEW_SESSION_SEC,
  );
  useEffect(() => {
    if (!hasJustStarted) return;
    const timer = setTimeout(() => setHasJustStarted(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [hasJustStarted]);
  return hasJustStarted;
}
