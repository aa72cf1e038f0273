import { router } from 'expo-router';

import { MenuSheet } from '@/components/overlays/MenuSheet';
import { navigateBack } from '@/components/screen/navigateBack';
import type { GoalSummary } from '@/data/repositories/goalSummaries';
import { translate } from '@/i18n/translate';
import { useSetGoalStatus } from '@/queries/goals';

import { GOAL_STATUS_ICONS } from '../statusIcons';

interface GoalMenuSheetProps {
  goal: GoalSummary;
  onBreakDown: () => void;
  onClose: () => void;
}

export function GoalMenuSheet({ goal, onBreakDown, onClose }: GoalMenuSheetProps) {
  const setGoalStatus = useSetGoalStatus();
  const isActive = goal.status === 'active';
  return (
    <MenuSheet
      title={goal.title}
      onClose={onClose}
      items={[
        {
          label: translate('goals.actions.edit'),
          icon: 'create-outline',
          onPress: () => router.navigate(`/goal/edit/${goal.id}`),
        },
        isActive &&
          goal.pace.status !== 'reached' && {
            label: translate('goals.breakDown.title'),
            description: translate('goals.breakDown.description'),
            icon: 'repeat',
            onPress: onBreakDown,
          },
        isActive && {
          label: translate('goals.actions.achieve'),
          icon: GOAL_STATUS_ICONS.achieved,
          onPress: () => setGoalStatus.mutate({ id: goal.id, status: 'achieved' }),
        },
        !isActive && {
          label: translate('goals.actions.reopen'),
          icon: GOAL_STATUS_ICONS.active,
          onPress: () => setGoalStatus.mutate({ id: goal.id, status: 'active' }),
        },
        goal.status !== 'archived' && {
          label: translate('common.actions.archive'),
          description: translate('goals.actions.archiveDescription'),
          icon: GOAL_STATUS_ICONS.archived,
          onPress: () => setGoalStatus.mutate({ id: goal.id, status: 'archived' }),
        },
        {
          label: translate('goals.actions.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress() {
            navigateBack();
            setGoalStatus.mutate({ id: goal.id, status: 'deleted' });
          },
        },
      ]}
    />
  );
}
