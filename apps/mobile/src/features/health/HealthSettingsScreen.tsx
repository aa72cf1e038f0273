import { getZonedDate } from '@longarc/core/dates/timeZone';
import type { HealthMetric } from '@longarc/core/rows/healthConsent';
import { useState } from 'react';

import { FieldMessage } from '@/components/forms/FieldMessage';
import { ListGroup } from '@/components/lists/ListGroup';
import { Section } from '@/components/lists/Section';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { showToast } from '@/components/overlays/toasts';
import { QueryView } from '@/components/QueryView';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { PageTitle } from '@/components/screen/PageTitle';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { ListSkeleton } from '@/components/Skeleton';
import type { HealthLink } from '@/data/repositories/healthLinks';
import { formatDayAndMonth } from '@/i18n/dates';
import { translate } from '@/i18n/translate';
import { useHealthLinks, useRevokeHealthConsent } from '@/queries/health';
import { useToday } from '@/state/TodayContext';

import { HealthBanner } from './HealthBanner';
import { HealthConsentSheet } from './HealthConsentSheet';
import { getMetricName, METRIC_ICONS } from './healthMetrics';
import { HealthTerms } from './HealthTerms';
import { useHealthProviderName } from './useHealthProviderName';

export function HealthSettingsScreen() {
  const linksQuery = useHealthLinks();
  const provider = useHealthProviderName();
  const [requestedMetric, setRequestedMetric] = useState<HealthMetric | null>(null);
  const consentedLinks = linksQuery.data?.filter((link) => link.consentedAt);

  return (
    <ScrollScreen header={<NavigationBar />}>
      <PageTitle
        title={translate('health.title')}
        description={translate('health.settings.description', { provider })}
      />
      {consentedLinks?.map(({ metric }) => (
        <HealthBanner key={metric} metric={metric} />
      ))}
      <Section title={translate('health.settings.consents')}>
        <QueryView query={linksQuery} skeleton={<ListSkeleton rowCount={4} />}>
          {(links) => (
            <ListGroup>
              {links.map((link) => (
                <ConsentRow key={link.metric} link={link} onTurnOn={setRequestedMetric} />
              ))}
            </ListGroup>
          )}
        </QueryView>
        <FieldMessage hint={translate('health.settings.revokeHint')} />
      </Section>
      <Section title={translate('health.settings.about')}>
        <HealthTerms />
      </Section>
      {requestedMetric && (
        <HealthConsentSheet
          initialMetrics={[requestedMetric]}
          onClose={() => setRequestedMetric(null)}
        />
      )}
    </ScrollScreen>
  );
}

interface ConsentRowProps {
  link: HealthLink;
  onTurnOn: (metric: HealthMetric) => void;
}

function ConsentRow({ link: { metric, consentedAt }, onTurnOn }: ConsentRowProps) {
  const { today, timeZone } = useToday();
  const revokeConsent = useRevokeHealthConsent(() =>
    showToast(translate('health.settings.revoked')),
  );
  const date = consentedAt && formatDayAndMonth(getZonedDate(consentedAt, timeZone), today);
  return (
    <SwitchRow
      icon={METRIC_ICONS[metric]}
      title={getMetricName(metric)}
      subtitle={
        date
          ? translate('health.settings.agreedOn', { date })
          : translate('health.settings.notRead')
      }
      isOn={consentedAt !== null}
      onChange={(isOn) => (isOn ? onTurnOn(metric) : revokeConsent.mutate(metric))}
    />
  );
}
