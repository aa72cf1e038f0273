import type { FocusSession } from '@longarc/core/rows/focusSession';

import { playHaptic } from '@/components/haptics';
import { translate } from '@/i18n/translate';
import { useSessionAction } from '@/queries/activeSession';

/** Returns the props of a button that pauses a running session and resumes a paused one. */
export function usePauseToggle({ id, state }: FocusSession) {
  const sessionAction = useSessionAction();
  const action = state === 'paused' ? 'resume' : 'pause';
  return {
    icon: state === 'paused' ? 'play' : 'pause',
    label: translate(`focus.${action}`),
    onPress() {
      playHaptic('impact');
      sessionAction.mutate({ id, action });
    },
  } as const;
}
