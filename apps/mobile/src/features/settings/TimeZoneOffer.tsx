import { getTimeZoneCity } from '@longarc/core/dates/timeZoneChoices';

import { Banner } from '@/components/Banner';
import { translate } from '@/i18n/translate';
import { useProfile } from '@/queries/profile';
import { useChooseTimeZone, useOfferedTimeZone } from '@/queries/timeZone';

/** Offers to move the profile to the device's zone. Either answer ends the offer for that zone. */
export function TimeZoneOffer() {
  const { timezone } = useProfile();
  const offeredTimeZone = useOfferedTimeZone();
  const chooseTimeZone = useChooseTimeZone();
  if (!offeredTimeZone) return null;

  const deviceCity = getTimeZoneCity(offeredTimeZone);
  const profileCity = getTimeZoneCity(timezone);
  return (
    <Banner
      tone="primary"
      icon="globe-outline"
      title={translate('settings.timeZone.offerTitle', { deviceCity })}
      message={translate('settings.timeZone.offerMessage', { profileCity })}
      actions={[
        {
          label: translate('settings.timeZone.switch', { deviceCity }),
          onPress: () => chooseTimeZone.mutate(offeredTimeZone),
        },
        {
          label: translate('settings.timeZone.keep', { profileCity }),
          onPress: () => chooseTimeZone.mutate(timezone),
        },
      ]}
    />
  );
}
