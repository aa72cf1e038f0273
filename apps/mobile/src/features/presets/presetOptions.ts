import type { Preset } from '@longarc/core/rows/preset';

import type { IconName } from '@/components/Icon';

export const PRESET_ICONS: Record<Preset['kind'], IconName> = {
  deep: 'layers-outline',
  creative: 'color-palette-outline',
  admin: 'flash-outline',
  custom: 'timer-outline',
};

export const SUGGESTED_LENGTHS_MIN = [10, 25, 45, 90];
