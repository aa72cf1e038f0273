import { NavigationBar } from '@/components/screen/NavigationBar';
import { PageTitle } from '@/components/screen/PageTitle';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { translate } from '@/i18n/translate';

import { useSplashDismissal } from '../navigation/useSplashDismissal';
import { HealthTerms } from './HealthTerms';

/** The rationale that Health Connect links to. It opens with or without an account. */
export function HealthPrivacyScreen() {
  useSplashDismissal();
  return (
    <ScrollScreen header={<NavigationBar />}>
      <PageTitle
        title={translate('health.privacy.title')}
        description={translate('health.privacy.description')}
      />
      <HealthTerms />
    </ScrollScreen>
  );
}
