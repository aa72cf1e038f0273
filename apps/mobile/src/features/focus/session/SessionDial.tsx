import type { FocusSession } from '@longarc/core/rows/focusSession';
import { calculateGoalGain } from '@longarc/core/sessions/goalGain';
import { calculatePlannedEnd, isSessionActive } from '@longarc/core/sessions/timing';

import type { GoalProgress } from '@/data/repositories/goalProgress';
import { formatInstantTime } from '@/i18n/dates';
import { formatTimer } from '@/i18n/timer';
import { translate } from '@/i18n/translate';
import { useToday } from '@/state/TodayContext';

import { TimerDial } from '../dial/TimerDial';
import { useFocusedSec } from '../useClockValue';
import { useCompletionHaptic } from '../useCompletionHaptic';

interface SessionDialProps {
  session: FocusSession;
  goal: GoalProgress | null | undefined;
}

/** The only part of a session's screen that renders each second. */
export function SessionDial({ session, goal }: SessionDialProps) {
  const { timeZone } = useToday();
  const focusedSec = useFocusedSec(session);
  const plannedSec = session.plannedMin * 60;
  const isOvertime = focusedSec > plannedSec;
  useCompletionHaptic(focusedSec >= plannedSec);

  function getCaption(): string {
    if (!isSessionActive(session)) return translate('focus.ended');
    if (session.state === 'paused') return translate('focus.paused');
    if (isOvertime) return translate('focus.overtime');
    const time = formatInstantTime(calculatePlannedEnd(session), timeZone);
    return translate('focus.endsAt', { time });
  }

  return (
    <TimerDial
      size="large"
      digits={formatTimer(plannedSec - focusedSec)}
      digitColor={isOvertime ? 'highlight' : 'text'}
      caption={getCaption()}
      fraction={focusedSec / plannedSec}
      isPaused={session.state === 'paused'}
      goal={goal && { ...calculateGoalGain(goal, session, focusedSec), color: goal.color }}
    />
  );
}
