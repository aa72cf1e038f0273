import { isTimeZone } from '@longarc/core/dates/timeZone';
import type { TimeZoneChoice } from '@longarc/core/dates/timeZoneChoices';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/lists/ListRow';
import { Text } from '@/components/Text';
import { formatInstantTime } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';
import { translate } from '@/i18n/translate';
import { useDependencies } from '@/state/AppContext';

interface TimeZoneOptionProps {
  choice: TimeZoneChoice;
  isSelected: boolean;
  isDeviceZone: boolean;
  onSelect: (timeZone: string) => void;
}

export function TimeZoneOption({
  choice,
  isSelected,
  isDeviceZone,
  onSelect,
}: TimeZoneOptionProps) {
  const { clock } = useDependencies();
  // An older system knows a renamed zone only by its former name, such as Europe/Kiev.
  const timeZone = [choice.timeZone, ...choice.aliases].find(isTimeZone);
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      disabled={!timeZone}
      leading={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'primary' : 'outline'}
        />
      }
      title={choice.city}
      subtitle={joinDetails([
        choice.region,
        isDeviceZone && translate('settings.timeZone.thisPhone'),
      ])}
      trailing={
        <Text variant="subhead" color="textSecondary">
          {timeZone && formatInstantTime(clock.now(), timeZone)}
        </Text>
      }
      onPress={() => timeZone && onSelect(timeZone)}
    />
  );
}
