import type { FocusSession } from '@longarc/core/rows/focusSession';
import { router } from 'expo-router';

import { ActionRow } from '@/components/lists/ActionRow';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { Sheet } from '@/components/overlays/Sheet';
import { translate } from '@/i18n/translate';
import { useDeleteSession, useUpdateSession } from '@/queries/sessions';
import { useSetting, useWriteSetting } from '@/queries/settings';

import { SessionLinkFields } from '../SessionLinkFields';
import { KEEP_SCREEN_ON_SETTING } from './KeepScreenOn';

interface SessionOptionsSheetProps {
  session: FocusSession;
  onClose: () => void;
}

export function SessionOptionsSheet({ session, onClose }: SessionOptionsSheetProps) {
  const { data: keepsScreenOn = false } = useSetting(KEEP_SCREEN_ON_SETTING);
  const setKeepsScreenOn = useWriteSetting(KEEP_SCREEN_ON_SETTING);
  const updateSession = useUpdateSession();
  const discardSession = useDeleteSession(translate('focus.options.discarded'));

  return (
    <Sheet title={translate('focus.options.title')} onClose={onClose}>
      <SessionLinkFields
        links={session}
        onChange={(links) => updateSession.mutate({ id: session.id, ...links })}
      />
      <ListGroup>
        <SwitchRow
          icon="sunny-outline"
          title={translate('focus.options.keepScreenOn')}
          isOn={keepsScreenOn}
          onChange={setKeepsScreenOn.mutate}
        />
        <ListRow
          icon="time-outline"
          title={translate('history.title')}
          onPress={() => {
            onClose();
            router.navigate('/history');
          }}
        />
        <ActionRow
          icon="trash-outline"
          title={translate('focus.options.discard')}
          isDestructive
          onPress={() => discardSession.mutate(session.id)}
        />
      </ListGroup>
    </Sheet>
  );
}
