import { listTimeZoneChoices, searchTimeZoneChoices } from '@longarc/core/dates/timeZoneChoices';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/forms/SearchField';
import { ListGroupCell } from '@/components/lists/ListGroup';
import { ScreenList } from '@/components/lists/ScreenList';
import { navigateBack } from '@/components/screen/navigateBack';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { Screen } from '@/components/screen/Screen';
import { SPACE } from '@/components/theme/tokens';
import { translate } from '@/i18n/translate';
import { useProfile } from '@/queries/profile';
import { useChooseTimeZone, useDeviceTimeZone } from '@/queries/timeZone';

import { TimeZoneOption } from './TimeZoneOption';

export function TimeZoneScreen() {
  const { timezone } = useProfile();
  const deviceTimeZone = useDeviceTimeZone();
  const chooseTimeZone = useChooseTimeZone();
  const [searchTerm, setSearchTerm] = useState('');
  // The order is fixed while the screen is open, so that a choice does not move the rows.
  const [allChoices] = useState(() => listTimeZoneChoices([timezone, deviceTimeZone]));
  const choices = useMemo(
    () => searchTimeZoneChoices(allChoices, searchTerm),
    [allChoices, searchTerm],
  );

  function selectTimeZone(timeZone: string) {
    if (!chooseTimeZone.isSuccess) chooseTimeZone.mutate(timeZone, { onSuccess: navigateBack });
  }

  return (
    <Screen>
      <NavigationBar title={translate('settings.timeZone.title')} />
      <View style={styles.search}>
        <SearchField
          label={translate('settings.timeZone.search')}
          value={searchTerm}
          onChangeText={setSearchTerm}
        />
      </View>
      <ScreenList
        data={choices}
        keyExtractor={({ timeZone }) => timeZone}
        renderItem={({ item: choice, index }) => (
          <ListGroupCell isFirst={index === 0} isLast={index === choices.length - 1}>
            <TimeZoneOption
              choice={choice}
              isSelected={choice.aliases.includes(timezone)}
              isDeviceZone={choice.aliases.includes(deviceTimeZone)}
              onSelect={selectTimeZone}
            />
          </ListGroupCell>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="globe-outline"
            title={translate('common.noMatches', { searchTerm })}
            message={translate('settings.timeZone.noMatchesHint')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
