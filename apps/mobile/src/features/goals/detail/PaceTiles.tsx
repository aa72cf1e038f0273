import type { CalendarDate } from '@longarc/core/dates/calendarDate';
import { FORECAST_SESSION_COUNT } from '@longarc/core/goals/pace';
import { View } from 'react-native';

import { FieldMessage } from '@/components/forms/FieldMessage';
import { StatTiles } from '@/components/StatTiles';
import type { GoalSummary } from '@/data/repositories/goalSummaries';
import { formatDayAndMonth } from '@/i18n/dates';
import { formatMinutes } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';
import { useToday } from '@/state/TodayContext';

export function PaceTiles({ goal }: { goal: GoalSummary }) {
  const { today } = useToday();
  const { pace } = goal;
  if (goal.status !== 'active' || goal.sessionCount === 0 || pace.status === 'reached') return null;
  return (
    <View>
      <StatTiles
        stats={[
          { label: translate('goals.detail.likelyFinish'), value: formatLikelyFinish(goal, today) },
          pace.neededMinPerDay === null
            ? {
                label: translate('goals.detail.remaining'),
                value: formatMinutes(pace.remainingMin),
              }
            : {
                label: translate('goals.detail.neededPerDay'),
                value: formatMinutes(pace.neededMinPerDay),
              },
          { label: translate('goals.detail.average'), value: formatMinutes(pace.averageMinPerDay) },
        ]}
      />
      <FieldMessage hint={formatForecastRequirement(goal)} />
    </View>
  );
}

function formatLikelyFinish(goal: GoalSummary, today: CalendarDate): string {
  if (goal.pace.likelyFinishDate) return formatDayAndMonth(goal.pace.likelyFinishDate, today);
  return translate(
    formatForecastRequirement(goal) ? 'goals.detail.noForecast' : 'goals.detail.distantForecast',
  );
}

/** Says what a forecast still needs, or returns undefined when it needs nothing. */
function formatForecastRequirement({ sessionCount, pace }: GoalSummary): string | undefined {
  if (sessionCount < FORECAST_SESSION_COUNT)
    return translate('goals.detail.tooFewSessions', {
      count: FORECAST_SESSION_COUNT - sessionCount,
    });
  return pace.averageMinPerDay === 0 ? translate('goals.detail.zeroAverage') : undefined;
}
