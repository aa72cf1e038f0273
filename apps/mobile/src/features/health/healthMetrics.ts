import type { HealthMetric } from '@longarc/core/rows/healthConsent';

import type { IconName } from '@/components/Icon';
import { translate } from '@/i18n/translate';

export const METRIC_ICONS: Record<HealthMetric, IconName> = {
  steps: 'footsteps-outline',
  activeEnergy: 'flame-outline',
  mindfulMinutes: 'flower-outline',
  sleepHours: 'moon-outline',
};

export function getMetricName(metric: HealthMetric): string {
  return translate(`health.metrics.${metric}.name`);
}
