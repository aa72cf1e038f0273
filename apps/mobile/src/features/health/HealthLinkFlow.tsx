import type { HealthMetric } from '@longarc/core/rows/healthConsent';
import { useState } from 'react';

import { OptionList, type Option } from '@/components/forms/OptionList';
import { Sheet } from '@/components/overlays/Sheet';
import type { HealthLink } from '@/data/repositories/healthLinks';
import { translate } from '@/i18n/translate';

import { HealthConsentSheet } from './HealthConsentSheet';
import { getMetricName, METRIC_ICONS } from './healthMetrics';

interface HealthLinkFlowProps {
  links: HealthLink[];
  selectedMetric: HealthMetric | null;
  onSelect: (metric: HealthMetric | null) => void;
  onClose: () => void;
}

/** Leads from consent, through the system's permission, to the choice of a habit's metric. */
export function HealthLinkFlow({ links, selectedMetric, onSelect, onClose }: HealthLinkFlowProps) {
  const consentedMetrics = links.filter((link) => link.consentedAt).map(({ metric }) => metric);
  const [isConsentSheetOpen, setIsConsentSheetOpen] = useState(
    consentedMetrics.length === 0 && selectedMetric === null,
  );
  const [requestedMetric, setRequestedMetric] = useState<HealthMetric | null>(null);

  function finishFlow(metric: HealthMetric | null) {
    onClose();
    onSelect(metric);
  }

  function selectMetric(metric: HealthMetric | null) {
    if (metric === null || consentedMetrics.includes(metric)) return finishFlow(metric);
    setRequestedMetric(metric);
    setIsConsentSheetOpen(true);
  }

  function continueAfterConsent(metrics: HealthMetric[]) {
    if (requestedMetric && metrics.includes(requestedMetric)) finishFlow(requestedMetric);
    else setIsConsentSheetOpen(false);
  }

  if (isConsentSheetOpen) {
    return (
      <HealthConsentSheet
        initialMetrics={requestedMetric ? [requestedMetric] : []}
        onAgreed={continueAfterConsent}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={translate('health.picker.title')} onClose={onClose}>
      <OptionList
        options={listOptions(links)}
        selectedValue={selectedMetric}
        onSelect={selectMetric}
      />
    </Sheet>
  );
}

function listOptions(links: HealthLink[]): Option<HealthMetric | null>[] {
  return [
    ...links.map(({ metric, status }) => ({
      value: metric,
      label: getMetricName(metric),
      description: translate(`health.status.${status}`),
      icon: METRIC_ICONS[metric],
    })),
    {
      value: null,
      label: translate('health.picker.manual'),
      description: translate('health.picker.manualDescription'),
      icon: 'create-outline',
    },
  ];
}
