import type { IconName } from '@/components/Icon';

export const TASK_FIELD_ICONS = {
  projectId: 'folder-outline',
  assigneeId: 'person-outline',
  dueDate: 'calendar-outline',
  plannedDate: 'sunny-outline',
  estimateMin: 'hourglass-outline',
  tags: 'pricetag-outline',
  repeat: 'repeat-outline',
  lifeAreaId: 'grid-outline',
  goalId: 'flag-outline',
} satisfies Record<string, IconName>;
