import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { ColorDot } from '@/components/ColorDot';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { SheetDescription } from '@/components/overlays/SheetDescription';
import { formatSessionLength, formatSessionTimes } from '@/i18n/sessionText';
import { translate } from '@/i18n/translate';
import { useAcknowledgeAutoFinish, useUnacknowledgedAutoFinish } from '@/queries/sessions';
import { useToday } from '@/state/TodayContext';

/** Tells the user, once on each device, that the server finished a session for a later one. */
export function AutoFinishSheet() {
  const { timeZone } = useToday();
  const { data: session } = useUnacknowledgedAutoFinish();
  const acknowledgeAutoFinish = useAcknowledgeAutoFinish();
  if (!session) return null;

  const closeSheet = () => acknowledgeAutoFinish.mutate(session.id);
  return (
    <Sheet key={session.id} title={translate('focus.autoFinish.title')} onClose={closeSheet}>
      <SheetDescription>{translate('focus.autoFinish.message')}</SheetDescription>
      <ListGroup>
        <ListRow
          leading={<ColorDot color={session.color} size={10} />}
          title={session.name}
          subtitle={formatSessionTimes(session, timeZone)}
          value={formatSessionLength(session.focusedSec)}
        />
      </ListGroup>
      <Button label={translate('focus.autoFinish.confirm')} onPress={closeSheet} />
      <Button
        variant="secondary"
        label={translate('focus.autoFinish.edit')}
        onPress={() => {
          closeSheet();
          router.navigate(`/session/${session.id}`);
        }}
      />
    </Sheet>
  );
}
