import { Badge } from '@/components/Badge';
import type { GoalSummary } from '@/data/repositories/goalSummaries';
import { formatMinutes } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';

/** Shows the pace of an active goal, and the status of any other. */
export function GoalBadge({ goal: { status, pace } }: { goal: GoalSummary }) {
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
      return (
        <Badge
          tone="warning"
          label={translate('goals.badge.behind', { needed: formatMinutes(pace.neededMinPerDay) })}
        />
      );
  }
}
