import { getZonedDate } from '@longarc/core/dates/timeZone';
import { getTimeZoneCity } from '@longarc/core/dates/timeZoneChoices';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { FieldMessage } from '@/components/forms/FieldMessage';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { Section } from '@/components/lists/Section';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme/tokens';
import { formatDate } from '@/i18n/dates';
import { translate } from '@/i18n/translate';
import { useProfile } from '@/queries/profile';

import { ConfirmEmailSheet } from './ConfirmEmailSheet';
import { DisplayNameSheet } from './DisplayNameSheet';

export function ProfileScreen() {
  const { displayName, email, emailVerified, timezone, createdAt } = useProfile();
  const [openSheet, setOpenSheet] = useState<'name' | 'email' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const month = formatDate(getZonedDate(createdAt, timezone), 'monthYear');

  return (
    <ScrollScreen header={<NavigationBar title={translate('settings.profile.title')} />}>
      <View style={styles.identity}>
        <Avatar name={displayName} size={56} />
        <Text variant="title" align="center" numberOfLines={2} style={styles.name}>
          {displayName}
        </Text>
        <Text variant="subhead" color="textSecondary">
          {translate('settings.profile.joined', { month })}
        </Text>
      </View>
      <View>
        <ListGroup>
          <ListRow
            icon="person-outline"
            iconColor="primary"
            title={translate('settings.profile.name')}
            value={displayName}
            onPress={() => setOpenSheet('name')}
          />
          <ListRow
            icon="globe-outline"
            iconColor="primary"
            title={translate('settings.timeZone.title')}
            value={getTimeZoneCity(timezone)}
            onPress={() => router.navigate('/settings/time-zone')}
          />
        </ListGroup>
        <FieldMessage hint={translate('settings.timeZone.hint')} />
      </View>
      <Section title={translate('settings.profile.signIn')}>
        <ListGroup>
          <ListRow
            icon="mail-outline"
            iconColor="primary"
            title={translate(
              emailVerified ? 'settings.profile.confirmedEmail' : 'auth.confirmEmail.title',
            )}
            subtitle={email}
            trailing={emailVerified ? <Icon name="checkmark-circle" color="primary" /> : undefined}
            onPress={emailVerified ? undefined : () => setOpenSheet('email')}
          />
          <ListRow
            icon="key-outline"
            iconColor="primary"
            title={translate('settings.password.title')}
            onPress={() => router.navigate('/settings/password')}
          />
        </ListGroup>
        {!emailVerified && <FieldMessage hint={translate('settings.profile.confirmHint')} />}
      </Section>
      {openSheet === 'name' && <DisplayNameSheet onClose={closeSheet} />}
      {openSheet === 'email' && <ConfirmEmailSheet onClose={closeSheet} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: SPACE.md },
  name: { marginTop: SPACE.sm },
});
