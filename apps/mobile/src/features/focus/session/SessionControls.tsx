import type { FocusSession } from '@longarc/core/rows/focusSession';

import { Button } from '@/components/Button';
import { playHaptic } from '@/components/haptics';
import { translate } from '@/i18n/translate';
import { useSessionAction } from '@/queries/activeSession';

import { ButtonPair } from '../ButtonPair';
import { usePauseToggle } from '../usePauseToggle';

export function SessionControls({ session }: { session: FocusSession }) {
  const pauseToggle = usePauseToggle(session);
  const sessionAction = useSessionAction();
  return (
    <ButtonPair>
      <Button {...pauseToggle} />
      <Button
        variant="secondary"
        icon="checkmark"
        label={translate('focus.finish')}
        onPress={() => {
          playHaptic('success');
          sessionAction.mutate({ id: session.id, action: 'finish' });
        }}
      />
    </ButtonPair>
  );
}
