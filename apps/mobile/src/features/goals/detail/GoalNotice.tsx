import { router } from 'expo-router';

import { Banner } from '@/components/Banner';
import type { GoalSummary } from '@/data/repositories/goalSummaries';
import { formatDayAndMonth } from '@/i18n/dates';
import { formatMinutes, formatSeconds } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';
import { useSetGoalStatus } from '@/queries/goals';
import { useToday } from '@/state/TodayContext';

import { GOAL_STATUS_ICONS } from '../statusIcons';

/** Says what can be done with a goal that is achieved, archived, reached or overdue. */
export function GoalNotice({ goal }: { goal: GoalSummary }) {
  const { today } = useToday();
  const setGoalStatus = useSetGoalStatus();
  const { status, pace } = goal;
  const openEditor = () => router.navigate(`/goal/edit/${goal.id}`);

  if (status !== 'active') {
    return (
      <Banner
        tone={status === 'achieved' ? 'primary' : 'neutral'}
        icon={GOAL_STATUS_ICONS[status]}
        message={translate(`goals.detail.${status}Message`, {
          focused: formatSeconds(goal.focusedSec),
        })}
        actions={[
          {
            label: translate('goals.actions.reopen'),
            onPress: () => setGoalStatus.mutate({ id: goal.id, status: 'active' }),
          },
        ]}
      />
    );
  }
  if (pace.status === 'reached') {
    return (
      <Banner
        tone="primary"
        icon={GOAL_STATUS_ICONS.achieved}
        title={translate('goals.detail.reachedTitle', {
          target: formatMinutes(goal.targetMinutes),
        })}
        message={translate('goals.detail.reachedMessage')}
        actions={[
          {
            label: translate('goals.actions.achieve'),
            onPress: () => setGoalStatus.mutate({ id: goal.id, status: 'achieved' }),
          },
          { label: translate('goals.actions.raiseTarget'), onPress: openEditor },
        ]}
      />
    );
  }
  if (pace.status === 'overdue') {
    return (
      <Banner
        icon="calendar-outline"
        message={translate('goals.detail.overdueMessage', {
          date: formatDayAndMonth(pace.dueDate, today),
          remaining: formatMinutes(pace.remainingMin),
        })}
        actions={[{ label: translate('goals.actions.moveDueDate'), onPress: openEditor }]}
      />
    );
  }
  return null;
}
