import { Badge } from '@/components/Badge';
import type { GoalSummary } from '@/data/repositories/goalSummaries';
import { formatMinutes } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';

interface GoalBadgeProps {
  goal: GoalSummary;
  /** Omits the minutes that a goal behind its pace needs, on a screen that shows them elsewhere. */
  isCompact?: boolean;
}

/** Shows the pace of an active goal, and the status of any other. */
export function GoalBadge({ goal: { status, pace }, isCompact }: GoalBadgeProps) {
  if (status === 'achieved')
    return <Badge icon="trophy" label={translate('goals.badge.achieved')} />;
  if (status === 'archived')
    return <Badge tone="neutral" label={translate('goals.badge.archived')} />;

  switch (pace.status) {
    case 'noDueDate':
      return null;
    case 'reached':
      return <Badge label={translate('goals.pace.reached')} />;
    case 'onPace':
      return <Badge label={translate('goals.badge.onPace')} />;
    case 'overdue':
      return <Badge tone="warning" label={translate('goals.badge.overdue')} />;
    case 'tooFewSessions':
      return (
        <Badge
          tone="neutral"
          label={translate('goals.badge.tooFewSessions', {
            needed: formatMinutes(pace.neededMinPerDay),
          })}
        />
      );
    case 'behind':
    case 'zeroAverage':
      if (isCompact) return <Badge tone="warning" label={translate('goals.badge.needsMore')} />;
      return (
        <Badge
          tone="warning"
          label={translate('goals.badge.behind', { needed: formatMinutes(pace.neededMinPerDay) })}
        />
      );
  }
}
