import type { HealthMetric } from '@longarc/core/rows/healthConsent';
import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { translate } from '@/i18n/translate';
import {
  useHealthStatus,
  useOpenHealthSettings,
  useRequestHealthPermission,
} from '@/queries/health';

import { HealthConsentSheet } from './HealthConsentSheet';
import { getMetricName } from './healthMetrics';
import { useHealthProviderName } from './useHealthProviderName';

/** Says why `metric` is not being read on this phone, and what to do. Shows nothing while it is. */
export function HealthBanner({ metric }: { metric: HealthMetric }) {
  const status = useHealthStatus(metric);
  const provider = useHealthProviderName();
  const { mutate: requestPermission } = useRequestHealthPermission();
  const { mutate: openSettings } = useOpenHealthSettings();
  const [isConsentSheetOpen, setIsConsentSheetOpen] = useState(false);

  const allowAction = { label: translate('health.banner.allow'), onPress: requestPermission };
  const settingsAction = { label: translate('common.actions.openSettings'), onPress: openSettings };
  const actionsByStatus = {
    denied: [settingsAction],
    noData: [settingsAction],
    undetermined: [allowAction],
    noConsent: [
      { label: translate('health.banner.turnOn'), onPress: () => setIsConsentSheetOpen(true) },
    ],
    unavailable: undefined,
  };
  const names = {
    provider,
    name: getMetricName(metric),
    noun: translate(`health.metrics.${metric}.noun`),
  };

  return (
    <>
      {status !== undefined && status !== 'granted' && (
        <Banner
          tone={status === 'noConsent' ? 'neutral' : 'warning'}
          icon="heart-dislike-outline"
          title={translate(`health.banner.${status}.title`, names)}
          message={translate(`health.banner.${status}.message`, names)}
          actions={actionsByStatus[status]}
        />
      )}
      {isConsentSheetOpen && (
        <HealthConsentSheet
          initialMetrics={[metric]}
          onClose={() => setIsConsentSheetOpen(false)}
        />
      )}
    </>
  );
}
