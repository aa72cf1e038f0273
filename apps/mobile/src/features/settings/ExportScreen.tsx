import { ActivityIndicator } from 'react-native';

import { Banner } from '@/components/Banner';
import { Icon, type IconName } from '@/components/Icon';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { Section } from '@/components/lists/Section';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { PageTitle } from '@/components/screen/PageTitle';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { useTheme } from '@/components/theme/ThemeProvider';
import { FIRST_PULL_COMPLETE_SETTING } from '@/data/sync/syncSettings';
import { translate } from '@/i18n/translate';
import { useShareExport } from '@/queries/dataExport';
import { useSetting } from '@/queries/settings';
import type { ExportKind } from '@/services/export/shareExport';

export function ExportScreen() {
  const { colors } = useTheme();
  const { data: isFirstPullComplete = true } = useSetting(FIRST_PULL_COMPLETE_SETTING);
  const shareExport = useShareExport();

  function renderRow(kind: ExportKind, icon: IconName) {
    const isPreparing = shareExport.isPending && shareExport.variables === kind;
    return (
      <ListRow
        icon={icon}
        iconColor="primary"
        title={translate(`settings.export.kinds.${kind}.title`)}
        subtitle={translate(`settings.export.kinds.${kind}.description`)}
        aria-busy={isPreparing}
        disabled={shareExport.isPending}
        trailing={
          isPreparing ? (
            <ActivityIndicator
              color={colors.primary}
              aria-label={translate('settings.export.preparing')}
            />
          ) : (
            <Icon name="share-outline" color="textSecondary" />
          )
        }
        onPress={() => shareExport.mutate(kind)}
      />
    );
  }

  return (
    <ScrollScreen header={<NavigationBar />}>
      <PageTitle
        title={translate('settings.export.title')}
        description={translate('settings.export.description')}
      />
      {!isFirstPullComplete && <Banner message={translate('settings.export.incomplete')} />}
      <Section title={translate('settings.export.completeCopy')} detail="JSON">
        <ListGroup>{renderRow('everything', 'archive-outline')}</ListGroup>
      </Section>
      <Section title={translate('settings.export.spreadsheets')} detail="CSV">
        <ListGroup>
          {renderRow('sessions', 'timer-outline')}
          {renderRow('tasks', 'checkbox-outline')}
          {renderRow('habitLogs', 'leaf-outline')}
        </ListGroup>
      </Section>
    </ScrollScreen>
  );
}
