import { useEffect } from 'react';

import { Button } from '@/components/Button';
import { ColorDot } from '@/components/ColorDot';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { SheetDescription } from '@/components/overlays/SheetDescription';
import { formatInstantTime } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';
import { translate } from '@/i18n/translate';
import {
  clearFinishFirstPrompt,
  resolveFinishFirstPrompt,
  useFinishFirstPrompt,
} from '@/state/finishFirstPrompt';
import { useToday } from '@/state/TodayContext';

export function FinishFirstSheet() {
  const { timeZone } = useToday();
  const { prompt } = useFinishFirstPrompt();
  // The question of one account must not outlive its sign-out.
  useEffect(() => clearFinishFirstPrompt, []);
  if (!prompt) return null;

  const { name, color, state, startedAt } = prompt.activeSession;
  return (
    <Sheet
      title={translate('focus.finishFirst.title')}
      onClose={() => resolveFinishFirstPrompt(false)}
    >
      <SheetDescription>{translate('focus.finishFirst.message')}</SheetDescription>
      <ListGroup>
        <ListRow
          leading={<ColorDot color={color} size={10} />}
          title={name}
          subtitle={joinDetails([
            translate(state === 'paused' ? 'focus.paused' : 'focus.running'),
            translate('focus.startedAt', { time: formatInstantTime(startedAt, timeZone) }),
          ])}
        />
      </ListGroup>
      <Button
        label={translate('focus.finishFirst.confirm')}
        onPress={() => resolveFinishFirstPrompt(true)}
      />
      <Button
        variant="secondary"
        label={translate('focus.finishFirst.cancel')}
        onPress={() => resolveFinishFirstPrompt(false)}
      />
    </Sheet>
  );
}
