import { router } from 'expo-router';

import { ListRow } from '@/components/lists/ListRow';
import type { HealthLink } from '@/data/repositories/healthLinks';
import { translate } from '@/i18n/translate';
import { useHealthLinks } from '@/queries/health';

import { getMetricName } from './healthMetrics';

export function HealthSettingsRow() {
  const { data: links } = useHealthLinks();
  return (
    <ListRow
      icon="heart-outline"
      iconColor="primary"
      title={translate('health.title')}
      value={links && formatConsentSummary(links)}
      onPress={() => router.navigate('/settings/health')}
    />
  );
}

function formatConsentSummary(links: HealthLink[]): string {
  const consentedLinks = links.filter((link) => link.consentedAt);
  const [firstLink] = consentedLinks;
  if (!firstLink) return translate('health.settings.off');
  return translate('health.settings.metricCount', {
    count: consentedLinks.length,
    name: getMetricName(firstLink.metric),
  });
}
