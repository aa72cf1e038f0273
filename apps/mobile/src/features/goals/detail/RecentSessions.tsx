import { router } from 'expo-router';

import { ListGroup } from '@/components/lists/ListGroup';
import { Section } from '@/components/lists/Section';
import type { GoalDetail } from '@/data/repositories/goalDetail';
import { formatNumber } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';

import { SessionListItem } from '../../history/SessionListItem';

export function RecentSessions({ goal, recentSessions }: GoalDetail) {
  if (recentSessions.length === 0) return null;
  return (
    <Section
      title={translate('goals.detail.sessions')}
      action={{
        label: translate('goals.detail.seeAllSessions', {
          count: goal.sessionCount,
          sessionCount: formatNumber(goal.sessionCount),
        }),
        onPress: () => router.navigate({ pathname: '/history', params: { goalId: goal.id } }),
      }}
    >
      <ListGroup>
        {recentSessions.map((session) => (
          <SessionListItem key={session.id} session={session} showsDate />
        ))}
      </ListGroup>
    </Section>
  );
}
