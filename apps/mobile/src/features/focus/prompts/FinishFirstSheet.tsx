import { getZonedDate } from '@longarc/core/dates/timeZone';
import { hasLongOvertime, trimToPlannedLength } from '@longarc/core/sessions/overtime';
import { getSessionPeriod } from '@longarc/core/sessions/pastSessions';
import { calculateFocusedSec } from '@longarc/core/sessions/timing';
import { useEffect } from 'react';

import { Button } from '@/components/Button';
import { ColorDot } from '@/components/ColorDot';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { SheetDescription } from '@/components/overlays/SheetDescription';
import type { SessionSummary } from '@/data/repositories/sessionSummaries';
import { formatInstantTime } from '@/i18n/dates';
import { formatMinutes, formatSeconds } from '@/i18n/numbers';
import { formatInlineDate } from '@/i18n/taskText';
import { joinDetails } from '@/i18n/text';
import { translate } from '@/i18n/translate';
import { useUpdateSession } from '@/queries/sessions';
import { useDependencies } from '@/state/AppContext';
import {
  clearFinishFirstPrompt,
  resolveFinishFirstPrompt,
  useFinishFirstPrompt,
} from '@/state/finishFirstPrompt';
import { useToday } from '@/state/TodayContext';

const confirmFinish = () => resolveFinishFirstPrompt(true);
const declineFinish = () => resolveFinishFirstPrompt(false);

export function FinishFirstSheet() {
  const { clock } = useDependencies();
  const { prompt } = useFinishFirstPrompt();
  // The question of one account must not outlive its sign-out.
  useEffect(() => clearFinishFirstPrompt, []);
  if (!prompt) return null;

  const session = prompt.activeSession;
  const focusedSec = calculateFocusedSec(session, clock.now());
  // No finish sheet follows this one, so the offer to trim a forgotten timer is made here.
  const offersTrim = hasLongOvertime({ ...session, focusedSec });
  return (
    <Sheet title={translate('focus.finishFirst.title')} onClose={declineFinish}>
      <SheetDescription>
        {offersTrim
          ? translate('focus.finishFirst.overtimeMessage', { length: formatSeconds(focusedSec) })
          : translate('focus.finishFirst.message')}
      </SheetDescription>
      <ActiveSessionRow session={session} />
      {offersTrim && <TrimButton session={session} />}
      <Button
        variant={offersTrim ? 'secondary' : 'primary'}
        label={translate(offersTrim ? 'focus.finishFirst.keepAll' : 'focus.finishFirst.confirm')}
        onPress={confirmFinish}
      />
      <Button
        variant={offersTrim ? 'plain' : 'secondary'}
        label={translate('focus.finishFirst.cancel')}
        onPress={declineFinish}
      />
    </Sheet>
  );
}

function ActiveSessionRow({ session }: { session: SessionSummary }) {
  const { today, timeZone } = useToday();
  return (
    <ListGroup>
      <ListRow
        leading={<ColorDot color={session.color} size={10} />}
        title={session.name}
        subtitle={joinDetails([
          session.state === 'paused' && translate('focus.paused'),
          translate('focus.startedAt', {
            date: formatInlineDate(getZonedDate(session.startedAt, timeZone), today),
            time: formatInstantTime(session.startedAt, timeZone),
          }),
        ])}
      />
    </ListGroup>
  );
}

function TrimButton({ session }: { session: SessionSummary }) {
  const { id, plannedMin } = session;
  const updateSession = useUpdateSession();
  const period = trimToPlannedLength(getSessionPeriod(session), plannedMin);
  return (
    <Button
      label={translate('focus.finishFirst.trim', { length: formatMinutes(plannedMin) })}
      onPress={() => updateSession.mutate({ id, period }, { onSuccess: confirmFinish })}
    />
  );
}
