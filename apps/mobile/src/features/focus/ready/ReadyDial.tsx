import { calculateProgressFraction } from '@longarc/core/goals/progress';
import { presetSchema } from '@longarc/core/rows/preset';
import { useState } from 'react';

import { DurationSheet } from '@/components/overlays/DurationSheet';
import type { SessionSetup } from '@/data/repositories/sessionCommands';
import { formatInstantTime } from '@/i18n/dates';
import { formatMinutes } from '@/i18n/numbers';
import { formatTimer } from '@/i18n/timer';
import { translate } from '@/i18n/translate';
import { useGoalProgress } from '@/queries/goalProgress';
import { useSessionLinkDetails } from '@/queries/sessionSetup';
import { useToday } from '@/state/TodayContext';

import { SUGGESTED_LENGTHS_MIN } from '../../presets/presetOptions';
import { TimerDial } from '../dial/TimerDial';
import { useCurrentMinuteMs } from '../useClockValue';

interface ReadyDialProps {
  setup: SessionSetup;
  onChangeLength: (minutes: number) => void;
}

/** Shows the planned length and the goal so far. A tap sets a one-off length. */
export function ReadyDial({ setup, onChangeLength }: ReadyDialProps) {
  const { timeZone } = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: details } = useSessionLinkDetails(setup);
  const { data: goal } = useGoalProgress(details?.resolvedGoalId ?? null);
  const endTime = new Date(useCurrentMinuteMs() + setup.plannedMin * 60_000);
  const fraction = goal ? calculateProgressFraction(goal.focusedSec, goal.targetMinutes) : 0;

  return (
    <>
      <TimerDial
        size="compact"
        digits={formatTimer(setup.plannedMin * 60)}
        caption={translate('focus.until', { time: formatInstantTime(endTime, timeZone) })}
        goal={goal && { earlierFraction: fraction, fraction, color: goal.color }}
        editAction={{
          label: translate('focus.changeLength', { length: formatMinutes(setup.plannedMin) }),
          onPress: () => setIsSheetOpen(true),
        }}
      />
      {isSheetOpen && (
        <DurationSheet
          title={translate('focus.lengthTitle')}
          valueMin={setup.plannedMin}
          suggestionsMin={SUGGESTED_LENGTHS_MIN}
          minutesSchema={presetSchema.shape.durationMin}
          onSelect={onChangeLength}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
