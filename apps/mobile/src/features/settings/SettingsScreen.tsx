import Constants from 'expo-constants';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { Section } from '@/components/lists/Section';
import { LargeHeader } from '@/components/screen/LargeHeader';
import { navigateBack } from '@/components/screen/navigateBack';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme/tokens';
import { translate } from '@/i18n/translate';

import { ProfileCard } from '../account/ProfileCard';
import { SignOutRow } from '../account/SignOutRow';
import { HealthSettingsRow } from '../health/HealthSettingsRow';
import { ReminderSettingsSection } from '../notifications/ReminderSettingsSection';
import { OfflineBadge } from '../sync/OfflineBadge';
import { SyncSettingsRow } from '../sync/SyncSettingsRow';
import { AppearanceRow } from './AppearanceRow';
import { DailyTargetRow } from './DailyTargetRow';
import { LifeAreasRow } from './LifeAreasRow';
import { ModeSection } from './ModeSection';

export function SettingsScreen() {
  return (
    <ScrollScreen
      header={
        <LargeHeader title={translate('settings.title')} badge={<OfflineBadge />}>
          <IconButton
            icon="close"
            label={translate('common.actions.close')}
            onPress={navigateBack}
          />
        </LargeHeader>
      }
    >
      <ProfileCard />
      <ModeSection />
      <ReminderSettingsSection />
      <Section title={translate('settings.sections.app')}>
        <ListGroup>
          <LifeAreasRow />
          <DailyTargetRow />
          <ListRow
            icon="apps-outline"
            iconColor="primary"
            title={translate('widgets.help.title')}
            onPress={() => router.navigate('/settings/widgets')}
          />
          <HealthSettingsRow />
          <AppearanceRow />
        </ListGroup>
      </Section>
      <Section title={translate('settings.sections.data')}>
        <ListGroup>
          <SyncSettingsRow />
          <ListRow
            icon="share-outline"
            iconColor="primary"
            title={translate('settings.export.label')}
            onPress={() => router.navigate('/settings/export')}
          />
          <ListRow
            icon="lock-closed-outline"
            iconColor="primary"
            title={translate('settings.privacy.title')}
            onPress={() => router.navigate('/settings/privacy')}
          />
        </ListGroup>
      </Section>
      <Section title={translate('settings.sections.account')}>
        <ListGroup>
          <SignOutRow />
          <ListRow
            icon="trash-outline"
            titleColor="error"
            title={translate('settings.deleteAccount.label')}
            onPress={() => router.navigate('/settings/delete-account')}
          />
        </ListGroup>
      </Section>
      <Text variant="caption" color="textSecondary" align="center" style={styles.version}>
        {translate('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ version: { marginTop: SPACE.sm } });
