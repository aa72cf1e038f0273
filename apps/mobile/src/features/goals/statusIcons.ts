import type { Goal } from '@longarc/core/rows/goal';

import type { IconName } from '@/components/Icon';

export const GOAL_STATUS_ICONS: Record<Goal['status'], IconName> = {
  active: 'flag-outline',
  achieved: 'trophy-outline',
  archived: 'archive-outline',
};
