import { toSessionTiming } from '@longarc/core/companion/sessionTiming';
import type {
  CompanionDay,
  CompanionSession,
  CompanionSnapshot,
} from '@longarc/core/companion/snapshot';
import { calculatePlannedEnd, calculateRemainingSec } from '@longarc/core/sessions/timing';

import { formatInstantTime } from '@/i18n/dates';
import { formatMinutes, formatSeconds } from '@/i18n/numbers';
import { joinDetails } from '@/i18n/text';
import { formatTimer } from '@/i18n/timer';
import { translate } from '@/i18n/translate';
import type { Clock } from '@/platform/clock';

import { buildForCurrentDay, type NoticeViewModel } from './notice';
import { createActionTap, createLinkTap, type WidgetTap } from './widgetTap';

export interface IdleViewModel {
  type: 'idle';
  caption: string;
  headline: string;
  setupText: string;
  startTap: WidgetTap;
}

export interface SessionViewModel {
  type: 'session';
  phase: 'running' | 'paused' | 'overtime';
  /** A widget cannot tick, so this text stays true without a redraw. */
  headline: string;
  detail: string;
  toggleLabel: string;
  toggleTap: WidgetTap;
  finishTap: WidgetTap;
}

export function buildFocusViewModel(
  snapshot: CompanionSnapshot | null,
  clock: Clock,
): IdleViewModel | SessionViewModel | NoticeViewModel {
  return snapshot?.session
    ? buildSession(snapshot, snapshot.session, clock)
    : buildForCurrentDay(snapshot, clock.now(), buildIdle);
}

function buildIdle(snapshot: CompanionSnapshot, { focusedSec }: CompanionDay): IdleViewModel {
  const setup = snapshot.defaultSetup;
  return {
    type: 'idle',
    caption: translate(focusedSec > 0 ? 'widgets.focus.focusedToday' : 'widgets.focus.ready'),
    headline: focusedSec > 0 ? formatSeconds(focusedSec) : translate('widgets.focus.timeToFocus'),
    setupText: setup ? joinDetails([setup.name, formatMinutes(setup.plannedMin)]) : '',
    startTap: setup
      ? createActionTap(snapshot, { type: 'startSession', setup })
      : createLinkTap('/focus'),
  };
}

function buildSession(
  snapshot: CompanionSnapshot,
  session: CompanionSession,
  clock: Clock,
): SessionViewModel {
  const sessionId = session.id;
  const toggleType = session.state === 'paused' ? 'resumeSession' : 'pauseSession';
  return {
    type: 'session',
    ...describePhase(session, clock),
    toggleLabel: translate(`companion.actions.${toggleType}`),
    toggleTap: createActionTap(snapshot, { type: toggleType, sessionId }),
    finishTap: createActionTap(snapshot, { type: 'finishSession', sessionId, energy: null }),
  };
}

function describePhase(
  session: CompanionSession,
  clock: Clock,
): Pick<SessionViewModel, 'phase' | 'headline' | 'detail'> {
  const { name } = session.setup;
  const timing = toSessionTiming(session);
  const remainingSec = calculateRemainingSec(timing, clock.now());
  if (session.state === 'paused') {
    const detail = joinDetails([translate('widgets.focus.paused'), name]);
    return { phase: 'paused', headline: formatTimer(remainingSec), detail };
  }
  if (remainingSec <= 0) {
    return { phase: 'overtime', headline: translate('widgets.focus.overtime'), detail: name };
  }
  const time = formatInstantTime(calculatePlannedEnd(timing), clock.getTimeZone());
  return { phase: 'running', headline: translate('widgets.focus.endsAt', { time }), detail: name };
}
