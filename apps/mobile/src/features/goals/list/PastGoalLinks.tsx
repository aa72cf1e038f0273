import { router } from 'expo-router';

import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { formatNumber } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';
import { useGoalCounter } from '@/queries/goals';

import { GOAL_STATUS_ICONS } from '../statusIcons';

const PAST_STATUSES = ['achieved', 'archived'] as const;

export function PastGoalLinks({ lifeAreaId }: { lifeAreaId: string | undefined }) {
  const countGoals = useGoalCounter();
  const statuses = PAST_STATUSES.filter((status) => countGoals({ status, lifeAreaId }) > 0);
  if (statuses.length === 0) return null;
  return (
    <ListGroup>
      {statuses.map((status) => (
        <ListRow
          key={status}
          icon={GOAL_STATUS_ICONS[status]}
          title={translate(`goals.badge.${status}`)}
          value={formatNumber(countGoals({ status, lifeAreaId }))}
          onPress={() =>
            router.navigate({ pathname: '/past-goals', params: { status, lifeAreaId } })
          }
        />
      ))}
    </ListGroup>
  );
}
