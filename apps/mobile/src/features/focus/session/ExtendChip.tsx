import type { FocusSession } from '@longarc/core/rows/focusSession';
import { hasLongOvertime } from '@longarc/core/sessions/overtime';

import { Chip } from '@/components/Chip';
import { playHaptic } from '@/components/haptics';
import { translate } from '@/i18n/translate';
import { useExtendSession } from '@/queries/activeSession';

import { useFocusedSec } from '../useClockValue';

export function ExtendChip({ session }: { session: FocusSession }) {
  const extendSession = useExtendSession();
  const focusedSec = useFocusedSec(session, 60);
  // Extending adds the overtime to `plannedMin`, which would hide a forgotten timer.
  if (hasLongOvertime({ ...session, focusedSec })) return null;

  return (
    <Chip
      icon="add"
      label={translate('focus.extend')}
      aria-label={translate('focus.extendLabel')}
      onPress={() => {
        playHaptic('selection');
        extendSession.mutate(session.id);
      }}
    />
  );
}
